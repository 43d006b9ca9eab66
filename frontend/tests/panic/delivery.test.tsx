import { screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  api,
  device,
  getUserServices,
  killApp,
  launchSignedIn,
  pressButton,
  raisePanic,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

beforeEach(() => launchSignedIn());

test('an offline panic says that it is not sent and offers a call', async () => {
  await setOnline(false);
  await raisePanic();
  expect(screen.getByText('NOT SENT YET')).toBeOnTheScreen();

  await pressButton('Call security now');

  expect(device.links.getOpenedLinks()).toMatchObject([{ kind: 'dialer', phone: '+441632960100' }]);
});

test('a queued panic is sent as soon as the network returns', async () => {
  await setOnline(false);
  await raisePanic();

  await setOnline(true);

  expect(screen.getByText('Security notified')).toBeOnTheScreen();
});

test('a queued panic is retried every 10 s', async () => {
  api.setFault('POST /panics', { kind: 'error', status: 503 });
  await raisePanic();

  await advanceSeconds(29);

  expect(api.listRequests('POST /panics')).toHaveLength(3);
});

test('a queued panic is retried after the phone’s clock is set back', async () => {
  api.setFault('POST /panics', { kind: 'error', status: 503 });
  await raisePanic();
  api.clearFault('POST /panics');
  jest.setSystemTime(Date.now() - 3_600_000);

  await advanceSeconds(1);

  expect(api.panics.events).toHaveLength(1);
});

test('a stalled request times out and is retried', async () => {
  api.setFault('POST /panics', { kind: 'stall' });
  await raisePanic();
  api.clearFault('POST /panics');

  await advanceSeconds(11);

  expect(api.panics.events).toHaveLength(1);
});

test('a panic is sent at once although the phone reports no connection', async () => {
  await runAction(() => device.network.setConnected(false));

  await raisePanic();

  expect(api.panics.events).toHaveLength(1);
});

test('a panic stays queued through a portal page and a 500, and keeps its start time', async () => {
  api.setFault('POST /panics', { kind: 'captivePortal' });
  await raisePanic();
  const startedAt = new Date().toISOString();
  expect(screen.getByText('NOT SENT YET')).toBeOnTheScreen();

  api.setFault('POST /panics', { kind: 'error', status: 500 });
  await advanceSeconds(10);
  expect(screen.getByText('NOT SENT YET')).toBeOnTheScreen();

  api.clearFault('POST /panics');
  await advanceSeconds(10);
  expect(api.panics.events).toMatchObject([{ startedAt }]);
});

test('a JSON 200 that is not a PanicEvent is not a delivery', async () => {
  api.setFault('POST /panics', { kind: 'captivePortal', body: { captive: true } });

  await raisePanic();

  expect(screen.getByText('NOT SENT YET')).toBeOnTheScreen();
});

test('a queued panic is sent at the next launch without any action', async () => {
  await setOnline(false);
  await raisePanic();
  await killApp();
  api.setReachable(true);

  await restartApp();

  expect(screen.getByText('Security notified')).toBeOnTheScreen();
});

test('a panic is sent although the phone’s storage is full', async () => {
  device.storage.setWritesFailing(true);

  await raisePanic();

  expect(screen.getByText('Security notified')).toBeOnTheScreen();
});

test('a socket event proves delivery when the response is lost', async () => {
  api.setFault('POST /panics', { kind: 'dropResponse' });
  await raisePanic();

  await runAction(() => api.emitEvent('panic:update', api.panics.events[0]));

  expect(screen.getByText('Security notified')).toBeOnTheScreen();
});

test('a refusal is shown and not retried', async () => {
  api.setFault('POST /panics', { kind: 'error', status: 403 });
  await raisePanic();

  await advanceSeconds(11);

  expect(screen.getByText('Alert not accepted')).toBeOnTheScreen();
  expect(api.listRequests('POST /panics')).toHaveLength(1);
});

test('a panic that is ended before delivery still reaches the server', async () => {
  await setOnline(false);
  await raisePanic();
  await pressButton('I’m safe');
  expect(screen.getByText('Telling security you’re safe')).toBeOnTheScreen();

  await setOnline(true);

  expect(api.panics.events).toMatchObject([{ state: 'cancelled' }]);
});

test('a new panic does not wait for an earlier, stalled “I’m safe”', async () => {
  await raisePanic();
  api.setFault(`POST /panics/${api.panics.events[0].id}/resolve`, { kind: 'stall' });
  await pressButton('I’m safe');

  await pressButton('I still need help');
  await advanceSeconds(3);

  expect(api.listRequests('POST /panics')).toHaveLength(2);
});

test('the app adopts the event that was already open', async () => {
  const openEvent = api.panics.addEvent('friend');

  await raisePanic();

  expect(getUserServices().panic.getStage()).toMatchObject({
    name: 'open',
    event: { id: openEvent.id },
  });
});

test('an open panic that the server has lost is raised again', async () => {
  await raisePanic();
  const [lostEvent] = api.panics.events.splice(0);

  await runAction(() => api.emitEvent('sync:required', {}));

  expect(api.panics.events).toMatchObject([{ id: lostEvent.id, state: 'sent' }]);
});
