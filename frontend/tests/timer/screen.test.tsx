import { fireEvent, screen } from '@testing-library/react-native';

import { advanceMinutes, expireTimer, startTimer } from './timerActions';
import { formatClockTime } from '../../src/utils/time';
import { api, device, launchSignedIn, pressButton, runAction, setOnline } from '../support/testApp';

const DEADLINE_TEXT = formatClockTime('2030-03-04T20:30Z').replace(/\s/g, ' ');

const selectDuration = (name: string) =>
  runAction(() => fireEvent.press(screen.getByRole('radio', { name })));
const fillField = (label: string, text: string) =>
  runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));

describe('the timer screen', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await pressButton('Safety Timer');
  });

  test('starts a preset duration with the note', async () => {
    await selectDuration('1 h');
    await fillField('Where will you be?', ' Roof ');

    await pressButton('Start timer');

    expect(screen.getByText('1:00:00')).toBeOnTheScreen();
    expect(api.timers.records).toMatchObject([{ note: 'Roof' }]);
  });

  test('offers no extension beyond 12 hours', async () => {
    await selectDuration('Custom');
    await fillField('Minutes', '700');

    await pressButton('Start timer');

    expect(screen.getByRole('button', { name: 'Extend by 15 min' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Extend by 30 min' })).toBeDisabled();
  });

  test.each(['0', '721', '1.5'])('refuses a duration of "%s"', async (minutes) => {
    await selectDuration('Custom');
    await fillField('Minutes', minutes);

    await pressButton('Start timer');

    expect(screen.getByText('Enter a whole number from 1 to 720.')).toBeOnTheScreen();
    expect(api.timers.records).toEqual([]);
  });

  test('does not reuse the note of a stopped timer', async () => {
    await fillField('Where will you be?', 'Roof');
    await pressButton('Start timer');
    await pressButton('I’m done');

    await pressButton('New timer');

    expect(screen.getByLabelText('Where will you be?')).toHaveDisplayValue('');
  });

  test('says that an offline start gives no protection', async () => {
    await setOnline(false);

    await pressButton('Start timer');

    expect(screen.getByText('Not protected yet')).toBeOnTheScreen();
  });

  test.each([
    ['Extend by 15 min', 'Not extended yet.'],
    ['I’m done', 'Not stopped yet.'],
  ])('says that "%s" offline leaves the deadline in force', async (buttonName, expectedTitle) => {
    await pressButton('Start timer');
    await setOnline(false);

    await pressButton(buttonName);

    const expectedText = `${expectedTitle} Security will still be alerted at ${DEADLINE_TEXT}`;
    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  test('shows the timer of another phone instead of starting a second one', async () => {
    api.timers.addTimer({ id: 'other-phone', durationMinutes: 10 });
    api.setFault('POST /safety-timers', {
      kind: 'error',
      status: 409,
      code: 'timer_already_running',
    });

    await pressButton('Start timer');

    expect(screen.getByText(/The new one wasn’t started/)).toBeOnTheScreen();
    expect(screen.getByText('10:00')).toBeOnTheScreen();
  });

  test('does not claim an alert that it cannot confirm', async () => {
    await pressButton('Start timer');
    await setOnline(false);

    await advanceMinutes(30);

    expect(screen.getByText(/The app can’t confirm it yet/)).toBeOnTheScreen();
  });

  test('opens the panic when a cancellation comes too late', async () => {
    await pressButton('Start timer');
    const { id } = expireTimer();
    api.setFault(`POST /safety-timers/${id}/cancel`, {
      kind: 'error',
      status: 409,
      code: 'timer_expired',
    });

    await pressButton('I’m done');

    expect(screen.getByText(/Sent by your safety timer/)).toBeOnTheScreen();
  });
});

test('says that there is no reminder while notifications are off', async () => {
  await launchSignedIn({ permissions: { notifications: 'blocked' } });

  await pressButton('Safety Timer');

  expect(screen.getByText(/You won’t be reminded/)).toBeOnTheScreen();
});

describe('Home', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await startTimer(30);
  });

  test('counts down', async () => {
    await advanceMinutes(10);

    expect(screen.getByText('Safety timer · 20:00')).toBeOnTheScreen();
  });

  test('opens the timer when its reminder is tapped', async () => {
    const [reminder] = device.localNotifications.getScheduledNotifications();

    await runAction(() => device.push.tapNotification(reminder!.message));

    expect(screen.getByRole('button', { name: 'I’m done' })).toBeOnTheScreen();
  });

  test('reports an expiry whose panic dispatch has already closed', async () => {
    expireTimer();
    api.panics.updateEvent({ state: 'resolved', resolvedAt: new Date().toISOString() });

    await advanceMinutes(40);

    expect(screen.getByText('Your safety timer ran out')).toBeOnTheScreen();
  });
});
