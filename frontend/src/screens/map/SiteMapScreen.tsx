import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { SiteMapBrowser } from './SiteMapBrowser';
import { ScreenLayout, StateMessage } from '../../components/common';
import { useContent } from '../../hooks/useContent';
import type { TabRoutes } from '../../types/navigation';
import { AppHeader } from '../shared/AppHeader';
import { ContentStates } from '../shared/ContentStates';

export function SiteMapScreen({ route }: BottomTabScreenProps<TabRoutes, 'Map'>): ReactElement {
  const pointContent = useContent('/map-points');
  const planContent = useContent('/site-plan');
  const points = pointContent.body?.items;
  const sitePlan = planContent.body;
  const isRefreshing = pointContent.isRefreshing || planContent.isRefreshing;

  async function refreshContent(): Promise<void> {
    await Promise.all([pointContent.refreshContent?.(), planContent.refreshContent?.()]);
  }

  if (points && (points.length > 0 || sitePlan?.features.length)) {
    const hasFailed = pointContent.hasFailed || planContent.hasFailed;
    const { hasWriteFailed } = pointContent;
    return (
      <SiteMapBrowser
        content={{ points, sitePlan, hasFailed, hasWriteFailed, isRefreshing, refreshContent }}
        params={route.params}
      />
    );
  }
  return (
    <ScreenLayout isTabScreen header={<AppHeader isRootScreen title="Map" />}>
      <ContentStates content={{ ...pointContent, refreshContent }} name="map">
        {() => (
          <StateMessage
            icon="map"
            title="No map yet"
            message="Your safety team hasn’t published the site map. Ask them where your nearest assembly point is."
            action={{ label: 'Check again', loading: isRefreshing, onPress: refreshContent }}
          />
        )}
      </ContentStates>
    </ScreenLayout>
  );
}
