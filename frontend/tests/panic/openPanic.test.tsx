import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  api,
  device,
  launchSignedIn,
  pressButton,
  raisePanic,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

function acknowledgePanic() {
  return api.panics.updateEvent({
    state: 'acknowledged',
    acknowledgedAt: new Date().toISOString(),
  });
}

describe('an open panic', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await raisePanic();
  });

  test('shows the acknowledgement', async () => {
    await runAction(() => api.emitEvent('panic:ack', acknowledgePanic()));

    expect(screen.getByText('Seen by a dispatcher')).toBeOnTheScreen();
  });

  test('learns of the acknowledgement from a ping response', async () => {
    acknowledgePanic();

    await advanceSeconds(6);

    expect(screen.getByText('Seen by a dispatcher')).toBeOnTheScreen();
  });

  test('ignores an outdated event', async () => {
    const sentEvent = { ...api.panics.events[0] };
    await runAction(() => api.emitEvent('panic:ack', acknowledgePanic()));

    await runAction(() => api.emitEvent('panic:update', sentEvent));

    expect(screen.getByText('Seen by a dispatcher')).toBeOnTheScreen();
  });

  test('prompts a call after 30 s without an answer', async () => {
    await advanceSeconds(29);
    expect(screen.queryByText(/No one has answered yet/)).toBeNull();

    await advanceSeconds(1);
    expect(screen.getByText(/No one has answered yet/)).toBeOnTheScreen();
  });

  test('says at once that no dispatcher is online', async () => {
    await runAction(() => api.dispatch.setOnline(false));

    expect(screen.getByText(/No dispatcher is online/)).toBeOnTheScreen();
  });

  test('does not claim to share the location while offline', async () => {
    expect(screen.getByText(/Your location is shared/)).toBeOnTheScreen();

    await setOnline(false);

    expect(screen.queryByText(/Your location is shared/)).toBeNull();
  });

  test('offers the public emergency number far from the site', async () => {
    device.location.setPosition({ lat: 51.5, lng: -0.12 });
    await advanceSeconds(1);

    await pressButton('Call 999');

    expect(device.links.getOpenedLinks()).toMatchObject([{ phone: '999' }]);
  });

  test('sends the details that the user adds', async () => {
    await pressButton(/Add details/);
    fireEvent.changeText(screen.getByLabelText('Room'), 'B12');
    fireEvent.press(screen.getByRole('switch', { name: /I can’t talk/ }));

    await pressButton('Send to security');

    expect(api.panics.events[0].details).toMatchObject({ room: 'B12', cannotTalk: true });
  });

  test('keeps unsent details when the user goes back', async () => {
    await pressButton(/Add details/);
    fireEvent.changeText(screen.getByLabelText('Room'), 'B12');
    await pressButton('Back');
    await advanceSeconds(1);

    await pressButton(/Add details/);

    expect(screen.getByDisplayValue('B12')).toBeOnTheScreen();
  });

  test('ends with “I’m safe”', async () => {
    await pressButton('I’m safe');

    expect(api.panics.events).toMatchObject([{ state: 'resolved' }]);
    expect(screen.getByText('Glad you’re safe')).toBeOnTheScreen();
  });

  test('says when dispatch closed it', async () => {
    const resolvedAt = new Date().toISOString();
    const event = api.panics.updateEvent({ state: 'resolved', resolvedBy: 'dispatch', resolvedAt });

    await runAction(() => api.emitEvent('panic:update', event));

    expect(screen.getByText('Security closed your alert')).toBeOnTheScreen();
  });

  test('opens again on a second press, without a second request', async () => {
    await pressButton('Back');

    await raisePanic();

    expect(screen.getByText('Security notified')).toBeOnTheScreen();
    expect(api.listRequests('POST /panics')).toHaveLength(1);
  });

  test('is shown after a restart without a connection', async () => {
    await setOnline(false);

    await restartApp();

    expect(screen.getByText('Security notified')).toBeOnTheScreen();
  });
});

test('without location permission the panic has no coordinates and prompts a call', async () => {
  await launchSignedIn({ permissions: { location: 'requestable' } });

  await raisePanic();

  expect(api.panics.events).toMatchObject([{ lastLat: null, lastLng: null }]);
  expect(screen.getByText(/Security can’t see where you are/)).toBeOnTheScreen();
});

test('a panic that a friend raised opens by itself', async () => {
  await launchSignedIn();

  await runAction(() => api.emitEvent('panic:update', api.panics.addEvent('friend')));

  expect(screen.getByText(/Sent by your friend/)).toBeOnTheScreen();
});

test('without a fix after 15 s, the screen says that security has no position', async () => {
  await launchSignedIn();
  device.location.setSignal(false);
  await raisePanic();

  await advanceSeconds(15);

  expect(screen.getByText(/Security can’t see where you are/)).toBeOnTheScreen();
});
