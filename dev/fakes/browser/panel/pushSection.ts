import { createButtonRow, createSection, createSelect, type Widget } from './elements';
import type { PushMessage } from '../../../../frontend/src/adapters/push';
import type { PushControls } from '../../push';

const SCRIPTED_ALERTS = {
  emergency: { title: 'Fire in the Warehouse', body: 'Leave by the nearest exit.' },
  warning: { title: 'Ice on the south car park', body: 'Keep to the gritted paths.' },
  info: { title: 'Alarm test at 10:00', body: 'You don’t need to leave the building.' },
};

type Severity = keyof typeof SCRIPTED_ALERTS;

export function createPushSection(push: PushControls): Widget {
  let severity: Severity = 'emergency';

  function createMessage(): PushMessage {
    return {
      ...SCRIPTED_ALERTS[severity],
      data: { kind: 'alert', id: crypto.randomUUID(), severity, sentAt: new Date().toISOString() },
    };
  }

  return createSection('Scripted push', [
    createSelect(
      'Severity',
      Object.keys(SCRIPTED_ALERTS) as Severity[],
      () => severity,
      (value) => {
        severity = value;
      },
    ),
    createButtonRow({
      Deliver: () => push.deliverMessage(createMessage()),
      'Open from a tap': () => push.tapNotification(createMessage()),
    }),
  ]);
}
