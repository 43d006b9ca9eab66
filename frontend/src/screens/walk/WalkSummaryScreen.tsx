import type { ReactElement } from 'react';

import { ActionButton, InfoRow, OutcomeLayout } from '../../components/common';
import { WALK_OUTCOMES } from '../../components/walk/walkOutcomes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUserServices } from '../../hooks/useServices';
import type { WalkDetails, WalkOutcome } from '../../types/walk';
import { formatRecipient } from '../../utils/recipients';
import { formatDuration } from '../../utils/time';
import { AppHeader } from '../shared/AppHeader';

interface WalkSummaryScreenProps extends WalkDetails {
  outcome: WalkOutcome;
}

export function WalkSummaryScreen({ walk, friend, outcome }: WalkSummaryScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const walkService = useUserServices().walk;
  const { destLabel, startedAt, endedAt, expiresAt } = walk;
  const canRetry = outcome === 'declined' || outcome === 'expired';
  return (
    <OutcomeLayout
      {...WALK_OUTCOMES[outcome]}
      header={<AppHeader title="Friend Walk" />}
      summary={
        <>
          <InfoRow icon="person" title="Friend" trailing={formatRecipient(friend)} />
          {destLabel !== null && <InfoRow icon="flag" title="Destination" trailing={destLabel} />}
          {startedAt !== null && (
            <InfoRow
              icon="schedule"
              title="Duration"
              trailing={formatDuration(
                (Date.parse(endedAt ?? expiresAt) - Date.parse(startedAt)) / 1000,
              )}
            />
          )}
        </>
      }
      footer={
        canRetry ? (
          <ActionButton
            icon="refresh"
            label="Retry"
            onPress={() => walkService.retryInvitation(friend)}
          />
        ) : (
          <ActionButton label="Done" onPress={navigation.goBack} />
        )
      }
    />
  );
}
