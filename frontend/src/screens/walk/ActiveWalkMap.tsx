import type { ReactElement } from 'react';

import type { EdgePadding } from '../../adapters/siteMap';
import { useTrackedFix } from '../../hooks/useTracking';
import { useWalkTrail } from '../../hooks/useWalk';
import type { Coordinates } from '../../types/geo';
import { StoredSiteMap } from '../shared/StoredSiteMap';

interface ActiveWalkMapProps {
  destination: Coordinates | null;
  edgePadding: EdgePadding;
}

export function ActiveWalkMap({ destination, edgePadding }: ActiveWalkMapProps): ReactElement {
  const fix = useTrackedFix();
  const trail = useWalkTrail();
  const positions = [fix, destination].filter((position) => position !== null);
  return (
    <StoredSiteMap
      userFix={fix}
      destination={destination}
      trail={fix ? [...trail, fix] : trail}
      cameraTarget={{ id: 'walk', positions }}
      edgePadding={edgePadding}
    />
  );
}
