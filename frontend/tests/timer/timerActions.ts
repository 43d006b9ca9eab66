import { advanceSeconds, api, getUserServices, runAction } from '../support/testApp';

export const getTimerService = () => getUserServices().timer;

export function startTimer(durationMinutes = 30) {
  return runAction(() => getTimerService().startTimer(durationMinutes, 'Plant room B'));
}

export function extendTimer(durationMinutes: number) {
  return runAction(() => getTimerService().extendTimer(durationMinutes));
}

export function cancelTimer() {
  return runAction(() => getTimerService().cancelTimer());
}

export async function advanceMinutes(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * 60_000 - 1000);
  await advanceSeconds(1);
}

/** Expires the latest timer on the server, without telling the app. */
export function expireTimer() {
  return api.timers.updateTimer({ state: 'expired', panicId: api.panics.addEvent('timer').id });
}
