import type { ReactElement } from 'react';

import { MapFrame } from './MapFrame';
import { PlanContent } from './plan/PlanContent';
import type { SiteMapProps } from '../../adapters/siteMap';

/** Draws the site plan with react-native-svg, so it needs neither a map key nor a network. */
export function SitePlanView(props: SiteMapProps): ReactElement {
  return <MapFrame {...props} Content={PlanContent} />;
}
