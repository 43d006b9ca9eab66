import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusPill } from '../../components/common';
import { MapCard } from '../../components/walk/MapCard';
import { useForegroundFix } from '../../hooks/useForegroundFix';
import { spacing } from '../../theme';
import { formatDistance } from '../../utils/geo';
import { StoredSiteMap } from '../shared/StoredSiteMap';

/** The current position on a small map. The fix that it shows is not sent. */
export function PositionPreview({ hasLocation }: { hasLocation: boolean }): ReactElement {
  const fix = useForegroundFix();
  return (
    <MapCard style={styles.card}>
      <StoredSiteMap
        interactive={false}
        userFix={fix}
        cameraTarget={{ id: fix ? 'position' : 'site', positions: fix ? [fix] : [] }}
      />
      {hasLocation && (
        <StatusPill
          tone="primary"
          variant="filled"
          icon={fix ? 'my-location' : 'location-searching'}
          label={fix ? `Within ${formatDistance(fix.accuracyM)}` : 'Finding you'}
          style={styles.accuracy}
        />
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 150, maxHeight: 320 },
  accuracy: { position: 'absolute', top: spacing.md, left: spacing.md },
});
