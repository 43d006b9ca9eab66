import { type ReactElement, useMemo } from 'react';

import type { SiteMapProps } from '../../adapters/siteMap';
import { useContent, useSite } from '../../hooks/useContent';
import { useAppServices } from '../../hooks/useServices';

/** The device's map, with the stored site plan and site centre. */
export function StoredSiteMap(props: Omit<SiteMapProps, 'sitePlan' | 'siteCenter'>): ReactElement {
  const { SiteMap } = useAppServices();
  const sitePlan = useContent('/site-plan').body;
  const { lat = null, lng = null } = useSite() ?? {};
  const siteCenter = useMemo(
    () => (lat === null || lng === null ? null : { lat, lng }),
    [lat, lng],
  );
  return <SiteMap {...props} sitePlan={sitePlan} siteCenter={siteCenter} />;
}
