import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SiteMapProps } from '../../adapters/siteMap';
import { InfoRow, SurfaceCard } from '../../components/common';
import { MapCard } from '../../components/walk/MapCard';
import { useContent } from '../../hooks/useContent';
import { useForegroundFix } from '../../hooks/useForegroundFix';
import { spacing } from '../../theme';
import type { MapPoint } from '../../types/generated';
import type { Destination } from '../../types/walk';
import { formatRelativePosition, omitLabelledBuildings } from '../../utils/mapPoints';
import { StoredSiteMap } from '../shared/StoredSiteMap';

interface DestinationMapProps extends Pick<SiteMapProps, 'onPointPress' | 'onMapPress'> {
  destination: Destination | null;
}

/** These would hide the gates and car parks in their clusters. The search still finds them. */
const EQUIPMENT_CATEGORIES: readonly MapPoint['category'][] = ['aed', 'firstAid', 'emergencyPhone'];

/** The map on which the destination is picked, and a card that names the choice. */
export function DestinationMap({ destination, ...handlers }: DestinationMapProps): ReactElement {
  const fix = useForegroundFix();
  const allPoints = useContent('/map-points').body?.items;
  const sitePlan = useContent('/site-plan').body;
  const points = useMemo(
    () =>
      omitLabelledBuildings(
        allPoints?.filter(({ category }) => !EQUIPMENT_CATEGORIES.includes(category)) ?? [],
        sitePlan,
        null,
      ),
    [allPoints, sitePlan],
  );
  const position = fix && destination && formatRelativePosition(fix, destination);
  // A pin is dropped where the user is already looking, so only a new point resets the camera.
  const [targetId, setTargetId] = useState('site');
  if (destination?.pointId && destination.pointId !== targetId) setTargetId(destination.pointId);
  const cameraTarget = {
    id: targetId,
    positions: destination ? [destination, fix ?? destination] : [],
  };
  return (
    <>
      <MapCard style={styles.map}>
        <StoredSiteMap
          {...handlers}
          points={points}
          userFix={fix}
          destination={destination}
          cameraTarget={cameraTarget}
        />
      </MapCard>
      <SurfaceCard style={styles.card}>
        {destination ? (
          <InfoRow
            icon="flag"
            title={destination.label}
            detail={position ? `${position.distance} · ${position.direction}` : 'Your destination'}
          />
        ) : (
          <InfoRow
            icon="touch-app"
            tone="neutral"
            title="Choose a destination"
            detail="Search, or tap the map to drop a pin"
          />
        )}
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 200 },
  card: { paddingVertical: spacing.sm },
});
