import type { ReactElement } from 'react';

import { MapFrame } from '../../components/map/MapFrame';
import type { SiteMapProps } from '../siteMap';
import { NativeMapContent } from './nativeMap/NativeMapContent';

/** The platform's map under the site plan. On Android it crashes without a Google Maps key. */
export function NativeSiteMap(props: SiteMapProps): ReactElement {
  return <MapFrame {...props} Content={NativeMapContent} />;
}
