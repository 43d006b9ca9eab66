import {
  advanceMinutes,
  cancelTimer,
  expireTimer,
  extendTimer,
  getTimerService,
  startTimer,
} from './timerActions';
import {
  advanceSeconds,
  api,
  device,
  getUserServices,
  launchSignedIn,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

const getStage = () => getTimerService().getStage();
const getFailure = () => getTimerService().store.getState().failure;
const getSignOutBlocker = () => getUserServices().scope.checkSignOut().blocker;

beforeEach(() => launchSignedIn({ isHeadless: true }));

describe('a start whose response is lost', () => {
  beforeEach(async () => {
    api.setFault('POST /safety-timers', { kind: 'dropResponse' });
    await startTimer();
    api.clearFault('POST /safety-timers');
  });

  test('is retried without creating a second timer', async () => {
    await advanceSeconds(10);

    expect(api.timers.records).toHaveLength(1);
    expect(getStage().name).toBe('running');
  });

  test('is found running after the retry window', async () => {
    await advanceMinutes(5);

    expect(getStage().name).toBe('running');
  });

  test('is cancelled on the server', async () => {
    await cancelTimer();

    expect(api.timers.records).toMatchObject([{ state: 'cancelled' }]);
  });

  test('blocks sign-out', () => {
    expect(getSignOutBlocker()).toMatch(/safety timer/);
  });
});

describe('an offline start', () => {
  beforeEach(async () => {
    await setOnline(false);
    await startTimer();
  });

  test('is sent when the connection returns within 2 minutes', async () => {
    await advanceMinutes(1);

    await setOnline(true);

    expect(getStage().name).toBe('running');
  });

  test('is reported as not started when the connection returns later', async () => {
    await advanceMinutes(2);

    await setOnline(true);

    expect(api.timers.records).toEqual([]);
    expect(getFailure()).toBe('notStarted');
  });

  test('gets a new retry window when the user tries again', async () => {
    await advanceMinutes(5);
    await runAction(() => getTimerService().retryOperation());

    await setOnline(true);

    expect(getStage().name).toBe('running');
  });

  test('is never sent once cancelled', async () => {
    await cancelTimer();

    await setOnline(true);

    expect(api.timers.records).toEqual([]);
    expect(getStage().name).toBe('idle');
  });
});

describe('a running timer', () => {
  beforeEach(() => startTimer());

  test('collects no location', async () => {
    await advanceSeconds(10);

    expect(device.location.isTracking()).toBe(false);
    expect(device.location.getWatcherCount()).toBe(0);
    expect(api.listRequests('POST /pings')).toEqual([]);
  });

  test('blocks sign-out until the server confirms the cancellation', async () => {
    await setOnline(false);
    await cancelTimer();
    expect(getSignOutBlocker()).toMatch(/safety timer/);

    await setOnline(true);

    expect(getSignOutBlocker()).toBeNull();
  });

  test('survives an offline restart', async () => {
    await setOnline(false);

    await restartApp({ isHeadless: true });

    expect(getStage()).toMatchObject({ name: 'running', endsAt: Date.parse('2030-03-04T20:30Z') });
  });

  test('is cancelled after a restart by a cancellation made offline', async () => {
    await setOnline(false);
    await cancelTimer();
    api.setReachable(true);

    await restartApp({ isHeadless: true });

    expect(api.timers.records).toMatchObject([{ state: 'cancelled' }]);
  });

  test('is extended once when the response is lost', async () => {
    api.setFault('*', { kind: 'dropResponse' });
    await extendTimer(15);
    api.clearFault('*');

    await advanceSeconds(10);

    expect(getStage()).toMatchObject({
      endsAt: Date.parse('2030-03-04T20:45Z'),
      operation: undefined,
    });
  });

  test.each([
    ['an extension', () => extendTimer(15)],
    ['a cancellation', cancelTimer],
  ])('ignores an event from before %s', async (_name, changeTimer) => {
    const outdatedTimer = { ...api.timers.records[0]! };
    await changeTimer();
    const expectedStage = getStage();

    await runAction(() => api.emitEvent('timer:update', outdatedTimer));

    expect(getStage()).toEqual(expectedStage);
  });

  test('syncs the panic on an expiry event', async () => {
    await runAction(() => api.emitEvent('timer:update', expireTimer()));

    expect(getUserServices().panic.isActive()).toBe(true);
  });

  test('syncs the panic at the deadline when no event arrives', async () => {
    expireTimer();

    await advanceMinutes(30);

    expect(getUserServices().panic.isActive()).toBe(true);
  });

  test('is reported as lost when the server has no record of it', async () => {
    api.timers.records.pop();

    await restartApp({ isHeadless: true });

    expect(getStage().name).toBe('idle');
    expect(getFailure()).toBe('lost');
  });
});

test.each([-3_600_000, 3_600_000])(
  'the countdown has its full duration with a clock offset of %d ms',
  async (offsetMs) => {
    api.timers.setClockOffset(offsetMs);

    await startTimer(30);

    expect(getStage()).toMatchObject({ endsAt: Date.parse('2030-03-04T20:30Z') });
  },
);

test('the countdown of a timer from another phone allows for the clock offset', async () => {
  api.timers.setClockOffset(3_600_000);
  const timer = api.timers.addTimer({ id: 'other-phone', durationMinutes: 30, note: '' });

  await runAction(() => api.emitEvent('timer:update', timer));

  expect(getStage()).toMatchObject({ endsAt: Date.parse('2030-03-04T20:30Z') });
});
