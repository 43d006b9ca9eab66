import type { ShareDuration } from '../../src/types/share';
import {
  advanceSeconds,
  api,
  device,
  getUserServices,
  launchSignedIn,
  runAction,
  setOnline,
} from '../support/testApp';
import { ALEX, emitWalkState, launchActiveWalk, skipMinutes } from '../walk/walkFlows';

const listShares = () => getUserServices().shares.store.getState().shares;
const endWalk = () => emitWalkState('arrived');

function startShare(durationMinutes: ShareDuration = 15) {
  return runAction(() => getUserServices().shares.startShare(ALEX, durationMinutes));
}

function stopShare() {
  return runAction(() => getUserServices().shares.stopShare(api.shares.shares[0].id));
}

async function loseStartResponse() {
  api.setFault('POST /shares', { kind: 'dropResponse' });
  await expect(getUserServices().shares.startShare(ALEX, 15)).rejects.toThrow();
  api.clearFault('POST /shares');
}

test.each([
  { order: 'the share, then the walk', endFirst: stopShare, endSecond: endWalk },
  { order: 'the walk, then the share', endFirst: endWalk, endSecond: stopShare },
])('ending $order stops tracking only after the second', async ({ endFirst, endSecond }) => {
  await launchActiveWalk();
  await startShare();

  await endFirst();
  expect(device.location.isTracking()).toBe(true);
  await endSecond();
  expect(device.location.isTracking()).toBe(false);
});

describe('without a walk', () => {
  beforeEach(() => launchSignedIn({ isHeadless: true }));

  test('a share that expires in the background stops at the next callback, with no ping', async () => {
    await startShare();
    await runAction(() => device.lifecycle.setForeground(false));
    jest.setSystemTime(Date.now() + 16 * 60_000);

    const fix = { lat: 52.3, lng: 0.2, accuracyM: 8, at: new Date().toISOString() };
    await runAction(() => device.location.deliverFixes([fix]));

    expect(device.location.isTracking()).toBe(false);
    expect(api.pings.listPings('share')).toEqual([]);
  });

  test.each([-3, 3])('a share lasts 15 min when the phone’s clock is %i h off', async (hours) => {
    api.shares.clockOffsetMs = hours * 3_600_000;
    await startShare();
    await setOnline(false);

    await skipMinutes(14);
    expect(device.location.isTracking()).toBe(true);
    await skipMinutes(1);
    expect(device.location.isTracking()).toBe(false);
  });

  test('retrying a start whose response was lost creates no second share', async () => {
    await loseStartResponse();
    await startShare();

    expect(api.shares.shares).toHaveLength(1);
    expect(listShares()).toMatchObject([{ recipient: ALEX }]);
  });

  test('a retry after the first attempt’s share expired creates a working link', async () => {
    await loseStartResponse();
    api.shares.shares[0].state = 'expired';
    await startShare();

    expect(listShares()).toMatchObject([{ url: api.shares.shares[1].url }]);
  });

  test('a retry with another duration leaves one active share', async () => {
    await loseStartResponse();
    await startShare(60);

    expect(api.shares.shares).toMatchObject([{ state: 'revoked' }, { state: 'active' }]);
  });

  test('an offline stop ends tracking at once and revokes the link on reconnect', async () => {
    await startShare();
    await setOnline(false);
    await stopShare();
    expect(device.location.isTracking()).toBe(false);

    await setOnline(true);

    expect(api.shares.shares).toMatchObject([{ revoked: true }]);
    expect(listShares()).toEqual([]);
  });

  test('a ping response with state revoked stops tracking', async () => {
    await startShare();
    api.shares.shares[0].state = 'revoked';
    await advanceSeconds(2);

    expect(device.location.isTracking()).toBe(false);
  });

  test('sign-out warns that it stops an open share', async () => {
    await startShare();

    expect(getUserServices().scope.checkSignOut()).toEqual({
      blocker: null,
      warnings: ['Signing out stops sharing your location.'],
    });
  });
});
