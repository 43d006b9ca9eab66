import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildTimestamp, publishAlert } from './alertActions';
import { formatDayAndTime } from '../../src/utils/time';
import {
  advanceSeconds,
  api,
  getUserServices,
  launchSignedIn,
  openTab,
  pressButton,
  runAction,
  setOnline,
} from '../support/testApp';

async function openHistory() {
  await launchSignedIn();
  await openTab('Alerts');
}

test('a row gives the unread state, drill label, title, severity, status, time and body', async () => {
  const { title, body, sentAt } = api.notifications.addNotification({
    severity: 'warning',
    drill: true,
  });

  await openHistory();

  const time = formatDayAndTime(sentAt, Date.now());
  const name = `Unread. DRILL: ${title}. Warning. Active. ${time}. ${body}`;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('opening a row marks it as read', async () => {
  api.notifications.addNotification({ severity: 'info', title: 'Gate closed' });
  await openHistory();

  await pressButton(/^Unread. Gate closed/);
  await pressButton('Back');
  await advanceSeconds(1);

  expect(screen.getByRole('button', { name: /^Gate closed/ })).toBeOnTheScreen();
});

test('pull to refresh downloads a missed alert', async () => {
  api.notifications.addNotification({ severity: 'info' });
  await openHistory();
  api.notifications.addNotification({ severity: 'info', title: 'Gate closed' });

  await runAction(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(screen.getByText('Gate closed')).toBeOnTheScreen();
});

test('the history shows a skeleton until the first response', async () => {
  api.setFault('GET /notifications', { kind: 'stall' });

  await openHistory();

  expect(screen.getByLabelText('Loading alerts')).toBeOnTheScreen();
});

test('a failed first download can be retried', async () => {
  api.setFault('GET /notifications', { kind: 'error', status: 500 });
  await openHistory();
  expect(screen.queryByText('No alerts yet')).toBeNull();
  api.clearFault('GET /notifications');

  await pressButton('Try again');

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});

test('offline, the history keeps its rows and says that it may be outdated', async () => {
  const { title } = api.notifications.addNotification({ severity: 'info' });
  await openHistory();

  await setOnline(false);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(/This list may be out of date/)).toBeOnTheScreen();
});

test('the detail of an unknown id says that the alert was not found', async () => {
  await launchSignedIn();

  await runAction(() =>
    getUserServices().scope.openScreen({
      name: 'NotificationDetail',
      params: { notificationId: 'unknown' },
    }),
  );

  expect(screen.getByText('Alert not found')).toBeOnTheScreen();
});

test('Home shows the latest active alert, and an active emergency beside it', async () => {
  api.notifications.addNotification({ title: 'Gas leak', sentAt: buildTimestamp(-3) });
  api.notifications.addNotification({
    title: 'Icy paths',
    severity: 'warning',
    sentAt: buildTimestamp(-2),
  });
  api.notifications.addNotification({ title: 'Gate closed', severity: 'info' });
  await launchSignedIn();

  await pressButton('Close');

  expect(screen.getByText('Gas leak')).toBeOnTheScreen();
  expect(screen.getByText('Gate closed')).toBeOnTheScreen();
  expect(screen.queryByText('Icy paths')).toBeNull();
});

test('a Home banner disappears at expiry without any event', async () => {
  await launchSignedIn();
  const expiresAt = new Date(Date.now() + 3000).toISOString();
  const { title } = await publishAlert({ severity: 'warning', expiresAt });
  await advanceSeconds(2);
  expect(screen.getByText(title)).toBeOnTheScreen();

  await advanceSeconds(1);

  expect(screen.queryByText(title)).toBeNull();
});
