import type { ReactElement } from 'react';

import { InfoRow, SurfaceCard } from '../common';

export function TimerExplanation({ hasReminder }: { hasReminder: boolean }): ReactElement {
  return (
    <SurfaceCard>
      {hasReminder && (
        <InfoRow
          icon="notifications-active"
          title="You get a reminder first"
          detail="Add more time, or tap “I’m done”."
        />
      )}
      <InfoRow
        icon="crisis-alert"
        tone="danger"
        title="At zero, security is alerted"
        detail="They get a panic alert with your note, even if your phone is off."
      />
      <InfoRow
        icon="location-off"
        tone="neutral"
        title="The timer doesn’t track you"
        detail="Your location is shared only if it becomes a panic alert."
      />
    </SurfaceCard>
  );
}
