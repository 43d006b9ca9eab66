import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { InfoRow, SurfaceCard } from '../../components/common';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContent } from '../../hooks/useContent';
import { useForegroundFix } from '../../hooks/useForegroundFix';
import { useAlertTime } from '../../hooks/useNotifications';
import { useIsPlanSaved, usePlan } from '../../hooks/usePlans';
import { spacing } from '../../theme';
import type { MapPoint, Notification } from '../../types/generated';
import type { LocationFix } from '../../types/geo';
import { formatRelativePosition } from '../../utils/mapPoints';
import { isActiveNotification } from '../../utils/notifications';

const MISSING_DETAIL = 'Not available on this phone';

function describePosition(point: MapPoint, fix: LocationFix | null): string {
  if (!fix) return point.description ?? 'Show on the map';
  const { distance, direction } = formatRelativePosition(fix, point);
  return `${distance} ${direction}`;
}

/** The alert's assembly point and plan. Either may be deleted, or not downloaded yet. */
export function AlertLinks({ notification }: { notification: Notification }): ReactElement | null {
  const { planId, assemblyPointId } = notification;
  const navigation = useAppNavigation();
  const isActive = isActiveNotification(notification, useAlertTime());
  const plan = usePlan(planId);
  const isPlanSaved = useIsPlanSaved(plan);
  const point = useContent('/map-points').body?.items.find(({ id }) => id === assemblyPointId);
  const fix = useForegroundFix(isActive && point !== undefined);

  if (planId === null && assemblyPointId === null) return null;
  return (
    <SurfaceCard style={styles.card}>
      {point && (
        <InfoRow
          icon="groups"
          tone="success"
          title={point.name}
          detail={describePosition(point, fix)}
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Map', params: { pointId: point.id } },
              { pop: true },
            )
          }
        />
      )}
      {!point && assemblyPointId !== null && (
        <InfoRow icon="groups" tone="neutral" title="Assembly point" detail={MISSING_DETAIL} />
      )}
      {plan && (
        <InfoRow
          icon="menu-book"
          title={plan.title}
          detail={isPlanSaved ? 'Saved on this phone' : 'Open the plan'}
          onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        />
      )}
      {!plan && planId !== null && (
        <InfoRow icon="menu-book" tone="neutral" title="Emergency plan" detail={MISSING_DETAIL} />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
