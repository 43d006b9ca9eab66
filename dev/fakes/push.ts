import { createDurableValue } from './disk';
import type { Fake, FakeProcess } from './FakeProcess';
import type { LifecycleControls } from './lifecycle';
import type { PushChannel, PushMessage } from '../../frontend/src/adapters/push';

export interface PushControls {
  getToken(): string;
  /** Reaches the app only in the foreground: elsewhere a visible push runs no JavaScript. */
  deliverMessage(message: PushMessage): void;
  /** Foregrounds the app. Without a listener, as after `dispose`, the tap launches the next run. */
  tapNotification(message: PushMessage): void;
  /** Simulates a build without push credentials. */
  setRegistrationFailing(isFailing: boolean): void;
}

export function createFakePush(
  process: FakeProcess,
  lifecycle: LifecycleControls,
): Fake<PushChannel, PushControls> {
  const { disk } = process;
  const messages = process.createEmitter<PushMessage>();
  const taps = process.createEmitter<PushMessage>();
  const launchMessage = createDurableValue<PushMessage | null>(disk, 'launchNotification', null);
  const registrationFailing = createDurableValue(disk, 'pushRegistrationFailing', false);
  const token = createDurableValue(
    disk,
    'pushToken',
    `fake-${Math.random().toString(16).slice(2)}`,
  );
  // Storing the generated token keeps it the same after a restart.
  token.set(token.get());

  return {
    adapter: {
      async register() {
        if (registrationFailing.get()) throw new Error('The build has no push credentials.');
        return token.get();
      },
      onMessage: messages.subscribe,
      onOpen(listener) {
        const message = launchMessage.get();
        launchMessage.set(null);
        if (message) listener(message);
        return taps.subscribe(listener);
      },
    },
    controls: {
      getToken: token.get,
      deliverMessage(message) {
        if (lifecycle.isForeground()) messages.emit(message);
      },
      tapNotification(message) {
        lifecycle.setForeground(true);
        if (taps.getListenerCount() > 0) taps.emit(message);
        else launchMessage.set(message);
      },
      setRegistrationFailing: registrationFailing.set,
    },
  };
}
