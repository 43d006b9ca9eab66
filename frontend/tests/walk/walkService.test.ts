import {
  ALEX,
  emitWalkState,
  getWalkId,
  launchAcceptedWalk,
  launchActiveWalk,
  launchInvitedWalk,
  skipMinutes,
} from './walkFlows';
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

const getStage = () => getUserServices().walk.getStage();
const listTrailLatitudes = () =>
  getUserServices()
    .walk.trail.store.getState()
    .positions.map(({ lat }) => lat);

function finishWalk(finish: 'arrive' | 'end') {
  return runAction(() => getUserServices().walk.finishWalk(getWalkId(), finish));
}

async function moveToLatitude(lat: number, accuracyM = 8) {
  device.location.setPosition({ lat, lng: 0.1218, accuracyM });
  await advanceSeconds(1);
}

test('retrying an invitation whose response was lost creates no second walk', async () => {
  await launchSignedIn({ isHeadless: true });
  api.setFault('POST /walks', { kind: 'dropResponse' });
  await expect(getUserServices().walk.inviteFriend(ALEX)).rejects.toThrow();
  api.clearFault('POST /walks');

  await runAction(() => getUserServices().walk.inviteFriend(ALEX));

  expect(api.walks.walks).toHaveLength(1);
  expect(getStage()).toMatchObject({ name: 'waiting', friend: ALEX });
});

test('an acceptance is found without a socket event', async () => {
  await launchInvitedWalk();
  api.walks.setState('accepted');
  await skipMinutes(0.5);

  expect(getStage().name).toBe('destination');
});

test('nothing is tracked before Start', async () => {
  await launchAcceptedWalk();
  await advanceSeconds(2);

  expect(device.location.isTracking()).toBe(false);
});

test('a late event does not reopen a finished walk', async () => {
  await launchActiveWalk();
  const lateEvent = { ...api.walks.walks[0] };
  await emitWalkState('arrived');
  await runAction(() => api.emitEvent('walk:update', lateEvent));

  expect(getStage()).toMatchObject({ outcome: 'arrived' });
});

test('a walker who stands still for 10 min, with no new fix, sends a ping every minute', async () => {
  await launchActiveWalk();
  device.location.setSignal(false);
  const initialCount = api.pings.listPings('walk').length;

  for (let minute = 1; minute <= 10; minute += 1) {
    await skipMinutes(1);
    expect(api.pings.listPings('walk')).toHaveLength(initialCount + minute);
  }
});

test.each([
  { finish: 'arrive', state: 'arrived' },
  { finish: 'end', state: 'ended' },
] as const)(
  'an offline $finish stops tracking and is sent after a restart',
  async ({ finish, state }) => {
    await launchActiveWalk();
    await setOnline(false);
    await finishWalk(finish);
    expect(device.location.isTracking()).toBe(false);

    await restartApp({ isHeadless: true });
    await setOnline(true);
    await skipMinutes(1);

    expect(api.walks.walks).toMatchObject([{ state }]);
  },
);

test('an arrival refused because the friend alerted security resumes tracking', async () => {
  await launchActiveWalk();
  api.walks.setState('alerted');
  api.setFault(`POST /walks/${getWalkId()}/arrive`, { kind: 'error', status: 409 });
  await finishWalk('arrive');
  await advanceSeconds(1);

  expect(getStage()).toMatchObject({ name: 'active', walk: { state: 'alerted' } });
  expect(device.location.isTracking()).toBe(true);
});

test('an alerted event opens the panic screen without a sound', async () => {
  await launchActiveWalk();
  api.panics.addEvent('friend');
  await emitWalkState('alerted');

  expect(getUserServices().scope.navigation.getState().requests).toEqual([{ name: 'Panic' }]);
  expect(device.alarm.getStartCount()).toBe(0);
});

test('an alerted walk keeps sending pings', async () => {
  await launchActiveWalk();
  await emitWalkState('alerted');
  await moveToLatitude(52.205);
  await advanceSeconds(5);

  expect(api.pings.listPings('walk').at(-1)).toMatchObject({ lat: 52.205 });
});

test('pings resume after a restart', async () => {
  await launchActiveWalk();
  await restartApp({ isHeadless: true });
  await moveToLatitude(52.205);

  expect(api.pings.listPings('walk').at(-1)).toMatchObject({ lat: 52.205 });
});

test('tracking stops after 4 h without the server', async () => {
  await launchActiveWalk();
  await setOnline(false);
  await skipMinutes(240);

  expect(getStage()).toMatchObject({ outcome: 'timedOut' });
  expect(device.location.isTracking()).toBe(false);
});

test('a walk that the server has lost is shown as ended', async () => {
  await launchActiveWalk();
  api.walks.walks.pop();
  await skipMinutes(1);

  expect(getStage()).toMatchObject({ outcome: 'ended' });
});

test('the trail omits inaccurate fixes and small steps', async () => {
  await launchActiveWalk();
  await moveToLatitude(52.20529);
  await moveToLatitude(52.21, 500);
  await moveToLatitude(52.205);

  expect(listTrailLatitudes()).toEqual([52.2053, 52.205]);
});

test('the trail is deleted when the walk closes', async () => {
  await launchActiveWalk();
  await emitWalkState('arrived');

  expect(listTrailLatitudes()).toEqual([]);
});

test('sign-out is blocked until the walk is over', async () => {
  await launchActiveWalk();
  expect(getUserServices().scope.checkSignOut().blocker).toMatch(/Friend Walk/);

  await finishWalk('arrive');

  expect(getUserServices().scope.checkSignOut().blocker).toBeNull();
});
