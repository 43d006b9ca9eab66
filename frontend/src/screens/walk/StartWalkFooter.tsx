import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { canMeasurePosition } from '../../adapters/location';
import { ActionButton, NoticeBanner } from '../../components/common';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { useForegroundFix } from '../../hooks/useForegroundFix';
import { useUserServices } from '../../hooks/useServices';
import type { Destination } from '../../types/walk';
import { ARRIVAL_RADIUS_M, computeDistanceM } from '../../utils/geo';

interface StartWalkFooterProps {
  walkId: string;
  destination: Destination | null;
}

export function StartWalkFooter({ walkId, destination }: StartWalkFooterProps): ReactElement {
  const walkService = useUserServices().walk;
  const hasLocation = canMeasurePosition(useDevicePermissions().locationAvailability);
  const fix = useForegroundFix(destination !== null);
  const isNear = fix && destination && computeDistanceM(fix, destination) <= ARRIVAL_RADIUS_M;
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (target: Destination) => walkService.startWalk(walkId, target),
  });
  return (
    <>
      {isError && (
        <NoticeBanner
          tone="danger"
          title="Couldn’t start."
          message="Your friend can’t see you. Check your connection."
        />
      )}
      {isNear && !isError && (
        <NoticeBanner
          tone="warning"
          message={`You’re already within ${ARRIVAL_RADIUS_M} m, so the walk may end at once.`}
        />
      )}
      <ActionButton
        icon="directions-walk"
        label={isNear ? 'Start anyway' : 'Start walk'}
        disabled={!destination || !hasLocation}
        loading={isPending}
        onPress={() => destination && mutate(destination)}
      />
    </>
  );
}
