import { deliverTip, skipSeconds, TIP_TEXT } from './tipActions';
import { NEW_TIP_DRAFT_KEY } from '../../src/store/tipStore';
import {
  advanceSeconds,
  api,
  device,
  getUserServices,
  launchSignedIn,
  restartApp,
  runAction,
  services,
} from '../support/testApp';

const HOUR_MS = 3_600_000;
const MAX_LOOKUP_DELAY_SECONDS = 30;

function listLookupTokens() {
  return api.listRequests('POST /tips/lookup').map(({ body }) => body.lookupToken);
}

async function restartAfterOneHour() {
  jest.setSystemTime(Date.now() + HOUR_MS);
  await restartApp({ isHeadless: true });
}

beforeEach(() => launchSignedIn({ isHeadless: true }));

describe('lookup tokens', () => {
  test('each anonymous tip has its own token in its own secure storage value', async () => {
    const tipIds = [await deliverTip({ anonymous: true }), await deliverTip({ anonymous: true })];

    const tokens = tipIds.map(api.tips.getLookupToken);

    expect(new Set(tokens).size).toBe(2);
    expect(Object.values(device.secureStorage.getEntries())).toEqual(
      expect.arrayContaining(tokens),
    );
  });

  test('a token is written to no other storage', async () => {
    const setItem = jest.spyOn(services.adapters.storage, 'setItem');
    const writeFile = jest.spyOn(services.adapters.files, 'writeFile');

    const tipId = await deliverTip({ anonymous: true });

    const writtenText = JSON.stringify([setItem.mock.calls, writeFile.mock.calls]);
    expect(writtenText).toContain(tipId);
    expect(writtenText).not.toContain(api.tips.getLookupToken(tipId));
  });

  test('a tip whose token cannot be stored is not sent', async () => {
    device.secureStorage.setWritesFailing(true);
    const content = { category: 'other', text: TIP_TEXT, position: null, anonymous: true } as const;

    await expect(getUserServices().tips.submitTip(NEW_TIP_DRAFT_KEY, content)).rejects.toThrow(
      'neither stored nor delivered',
    );

    await skipSeconds(10);
    expect(api.listRequests('POST /tips')).toEqual([]);
  });
});

describe('lookups', () => {
  let tipId: string;

  beforeEach(async () => {
    tipId = await deliverTip({ anonymous: true });
  });

  test('no lookup accompanies the sync at launch', async () => {
    await restartAfterOneHour();

    await advanceSeconds(4);

    expect(listLookupTokens()).toEqual([]);
  });

  test('no lookup accompanies the sync on foreground', async () => {
    await runAction(() => device.lifecycle.setForeground(false));
    await skipSeconds(HOUR_MS / 1000);

    await runAction(() => device.lifecycle.setForeground(true));
    await advanceSeconds(4);

    expect(listLookupTokens()).toEqual([]);
  });

  test('an outdated tip is looked up after a delay', async () => {
    api.tips.updateTip(tipId, { state: 'inReview' });
    await restartAfterOneHour();

    await skipSeconds(MAX_LOOKUP_DELAY_SECONDS);

    expect(getUserServices().tips.records.findTip(tipId)?.state).toBe('inReview');
  });

  test('a recently checked tip is not looked up after a restart', async () => {
    await restartApp({ isHeadless: true });

    await skipSeconds(MAX_LOOKUP_DELAY_SECONDS);

    expect(listLookupTokens()).toEqual([]);
  });

  test('a delay separates the automatic lookups of two tips', async () => {
    const secondTipId = await deliverTip({ anonymous: true });
    await restartAfterOneHour();
    await skipSeconds(MAX_LOOKUP_DELAY_SECONDS);
    await advanceSeconds(4);
    expect(listLookupTokens()).toHaveLength(1);

    await skipSeconds(MAX_LOOKUP_DELAY_SECONDS);

    expect(listLookupTokens()).toEqual([tipId, secondTipId].map(api.tips.getLookupToken));
  });

  test('a refused lookup is not repeated automatically', async () => {
    api.setFault('POST /tips/lookup', { kind: 'error', status: 404, code: 'not_found' });
    await restartAfterOneHour();

    await skipSeconds(MAX_LOOKUP_DELAY_SECONDS);
    await skipSeconds(MAX_LOOKUP_DELAY_SECONDS);

    expect(listLookupTokens()).toHaveLength(1);
  });

  test('a closed tip is not looked up automatically', async () => {
    api.tips.updateTip(tipId, { state: 'closed' });
    await runAction(() => getUserServices().tips.refreshTip(tipId));
    await restartAfterOneHour();

    await skipSeconds(MAX_LOOKUP_DELAY_SECONDS);

    expect(listLookupTokens()).toHaveLength(1);
  });

  test('a refresh sends one lookup at a time', async () => {
    await deliverTip({ anonymous: true });
    api.setFault('POST /tips/lookup', { kind: 'delay', delayMs: 1000 });

    await runAction(() => getUserServices().tips.refreshAllTips());
    expect(listLookupTokens()).toHaveLength(1);

    await advanceSeconds(2);
    expect(listLookupTokens()).toHaveLength(2);
  });
});
