import type { ReactElement } from 'react';

import { ActivityCard, type ActivityCardProps } from '../../components/home/ActivityCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type PanicStage, usePanicStage } from '../../hooks/usePanic';

function describeStage(stage: PanicStage): Omit<ActivityCardProps, 'onPress'> | null {
  switch (stage.name) {
    case 'queued':
      return {
        tone: 'warning',
        icon: 'cloud-off',
        title: 'Panic alert not sent yet',
        detail: 'Call security if you can',
      };
    case 'open': {
      const detail =
        stage.event.state === 'acknowledged'
          ? 'A dispatcher has seen it'
          : 'No dispatcher has answered yet';
      return { tone: 'danger', icon: 'crisis-alert', title: 'Your panic alert is active', detail };
    }
    case 'ending':
      return {
        tone: 'warning',
        icon: 'sync',
        title: '“I’m safe” not sent yet',
        detail: 'We’ll keep trying',
      };
    case 'ended': {
      const detail =
        stage.event.resolvedBy === 'dispatch' ? 'Closed by security' : 'You said you’re safe';
      return { tone: 'success', icon: 'check', title: 'Your panic alert has ended', detail };
    }
    default:
      return null;
  }
}

/** The panic's card on Home. */
export function ActivePanicCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const card = describeStage(usePanicStage());
  return card && <ActivityCard {...card} onPress={() => navigation.navigate('Panic')} />;
}
