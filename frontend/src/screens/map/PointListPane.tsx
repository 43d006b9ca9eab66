import type { ReactElement } from 'react';

import type { PaneProps } from './paneProps';
import { StateMessage } from '../../components/common';
import { PointList } from '../../components/map/PointList';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { getPreciseFix } from '../../utils/mapPoints';

export function PointListPane({ content, search, fix }: PaneProps): ReactElement {
  useHardwareBack(search.closeList);
  const widenAction = { label: 'Search all places', onPress: () => search.changeCategory('all') };
  return (
    <PointList
      points={search.matchingPoints}
      origin={getPreciseFix(fix)}
      refreshing={content.isRefreshing}
      onRefresh={content.refreshContent}
      onPointPress={search.selectPoint}
      emptyState={
        <StateMessage
          icon="search-off"
          title="No places found"
          message={
            content.points.length > 0
              ? 'Check the spelling, or try a word such as “AED” or “gate”.'
              : 'Your safety team hasn’t added any places yet. Pull down to check again.'
          }
          action={search.category === 'all' ? undefined : widenAction}
        />
      }
    />
  );
}
