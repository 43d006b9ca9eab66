import { advanceMinutes, cancelTimer, extendTimer, startTimer } from './timerActions';
import { api, device, launchSignedIn, raisePanic, services, setOnline } from '../support/testApp';

const listReminders = () => device.localNotifications.getScheduledNotifications();

beforeEach(() => launchSignedIn({ isHeadless: true }));

describe.each([
  [30, '2030-03-04T20:25:00.000Z'],
  [2, '2030-03-04T20:01:00.000Z'],
])('a timer of %d minutes has a reminder at %s', (durationMinutes, expectedTime) => {
  test('once it is confirmed', async () => {
    await startTimer(durationMinutes);

    expect(listReminders()).toMatchObject([{ at: expectedTime }]);
  });

  test('when the response to its start is lost', async () => {
    api.setFault('POST /safety-timers', { kind: 'dropResponse' });

    await startTimer(durationMinutes);

    expect(listReminders()).toMatchObject([{ at: expectedTime }]);
  });
});

describe('the reminder of a running timer', () => {
  beforeEach(() => startTimer(30));

  test('moves only when the server confirms an extension', async () => {
    await setOnline(false);
    await extendTimer(15);
    expect(listReminders()).toMatchObject([{ at: '2030-03-04T20:25:00.000Z' }]);

    await setOnline(true);

    expect(listReminders()).toMatchObject([{ at: '2030-03-04T20:40:00.000Z' }]);
  });

  test('is removed only when the server confirms a cancellation', async () => {
    await setOnline(false);
    await cancelTimer();
    expect(listReminders()).toHaveLength(1);

    await setOnline(true);

    expect(listReminders()).toEqual([]);
  });

  test('is not scheduled again after its time', async () => {
    await advanceMinutes(26);
    const scheduleNotification = jest.spyOn(
      services.adapters.localNotifications,
      'scheduleNotification',
    );
    await setOnline(false);

    await extendTimer(15);

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  test('is silent during a panic', async () => {
    await raisePanic();

    expect(listReminders()).toMatchObject([{ message: { data: { silent: true } } }]);
  });
});
