import { screen } from '@testing-library/react-native';

import { advanceMinutes, buildTimestamp, publishAlert, requestSync } from './alertActions';
import {
  api,
  getUserServices,
  launchSignedIn,
  pressButton,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

async function startRollCall({ isHeadless = false } = {}) {
  await launchSignedIn({ isHeadless });
  const { id } = await publishAlert({ checkInRequested: true });
  return { id, route: `PUT /notifications/${id}/check-in` };
}

function storeSafeAnswer(notificationId: string, recordedBy: string | null) {
  api.notifications.checkIns.set(notificationId, {
    notificationId,
    status: 'safe',
    answeredAt: buildTimestamp(0),
    recordedBy,
  });
}

test('an answer can be changed', async () => {
  const { id } = await startRollCall();
  await pressButton('I’m safe');

  await pressButton('Change my answer');
  await pressButton('I’m not on site');

  expect(api.notifications.checkIns.get(id)?.status).toBe('offSite');
  expect(screen.getByText('You’re marked off site')).toBeOnTheScreen();
});

test('an answer is not shown as delivered before the response', async () => {
  const { route } = await startRollCall();
  api.setFault(route, { kind: 'stall' });

  await pressButton('I’m safe');

  expect(screen.getByText('Sending “I’m safe”')).toBeOnTheScreen();
});

test('an offline answer is shown as unsent until the connection returns', async () => {
  await startRollCall();
  await setOnline(false);
  await pressButton('I’m safe');
  expect(screen.getByText('“I’m safe” not sent yet')).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.getByText(/Delivered to security/)).toBeOnTheScreen();
});

test('a queued answer keeps its answeredAt across a restart', async () => {
  const { id } = await startRollCall({ isHeadless: true });
  await setOnline(false);
  const answeredAt = buildTimestamp(0);
  await runAction(() => getUserServices().checkIns.submitAnswer(id, 'needHelp'));
  await advanceMinutes(5);
  await restartApp({ isHeadless: true, beforeStart: ({ network }) => network.setConnected(false) });

  await setOnline(true);

  expect(api.notifications.checkIns.get(id)).toMatchObject({ status: 'needHelp', answeredAt });
});

test('a refused answer is shown as refused', async () => {
  const { route } = await startRollCall();
  api.setFault(route, { kind: 'error', status: 404, code: 'not_found' });

  await pressButton('I’m safe');

  expect(screen.getByText('“I’m safe” wasn’t accepted')).toBeOnTheScreen();
});

test('“I need help” offers Panic', async () => {
  await startRollCall();
  await pressButton('I need help');

  await pressButton('Start Panic');

  expect(screen.getByText('Alerting security')).toBeOnTheScreen();
});

test('sign-out warns about an unsent answer', async () => {
  const { id } = await startRollCall({ isHeadless: true });
  await setOnline(false);

  await runAction(() => getUserServices().checkIns.submitAnswer(id, 'safe'));

  expect(getUserServices().scope.checkSignOut().warnings).toEqual([
    'Your check-in hasn’t reached security yet.',
  ]);
});

test('sign-in restores an earlier answer', async () => {
  storeSafeAnswer(api.notifications.addNotification({ checkInRequested: true }).id, null);

  await launchSignedIn();

  expect(screen.getByText('You’re marked safe')).toBeOnTheScreen();
});

test('reopening an alert shows the answer that dispatch recorded', async () => {
  const { id } = await startRollCall();
  await pressButton('Close');
  storeSafeAnswer(id, 'Dana Okafor');
  await advanceMinutes(2);

  await pressButton(/Fire in the Warehouse/);

  expect(screen.getByText(/Recorded by Dana Okafor/)).toBeOnTheScreen();
});

test('a new roll call, a sync and a restart do not download the answers again', async () => {
  await startRollCall();
  await requestSync();
  await restartApp({ isHeadless: true });

  expect(api.listRequests('GET /me/check-ins')).toHaveLength(1);
});
