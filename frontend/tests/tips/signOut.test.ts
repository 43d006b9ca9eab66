import { deliverTip, submitTip } from './tipActions';
import { NEW_TIP_DRAFT_KEY } from '../../src/store/tipStore';
import {
  device,
  getUserServices,
  launchSignedIn,
  runAction,
  services,
  setOnline,
} from '../support/testApp';

function listWarnings() {
  return getUserServices().scope.checkSignOut().warnings;
}

function listTipStorageKeys() {
  return [
    ...device.files.listPaths(),
    ...Object.keys(device.storage.getEntries()),
    ...Object.keys(device.secureStorage.getEntries()),
  ].filter((key) => /tip/i.test(key));
}

beforeEach(() => launchSignedIn({ isHeadless: true }));

test('a delivered named tip causes no warning', async () => {
  await deliverTip();

  expect(listWarnings()).toEqual([]);
});

test('sign-out warns about an unsent tip', async () => {
  await setOnline(false);
  await submitTip();

  expect(listWarnings()).toEqual(['Your unsent tips will be deleted.']);
});

test('sign-out warns about an unsent answer', async () => {
  const tipId = await deliverTip();
  await setOnline(false);
  await runAction(() => getUserServices().tips.submitAnswer(tipId, 'Bay 2'));

  expect(listWarnings()).toEqual(['Your unsent replies about tips will be deleted.']);
});

test('sign-out warns about a draft', () => {
  getUserServices().tips.drafts.updateDraft(NEW_TIP_DRAFT_KEY, { text: 'The fire door' });

  expect(listWarnings()).toEqual([expect.stringContaining('started writing')]);
});

test('sign-out warns about losing an anonymous tip', async () => {
  await deliverTip({ anonymous: true });

  expect(listWarnings()).toEqual([expect.stringContaining('anonymous tips')]);
});

test('sign-out erases tips, photos and lookup tokens', async () => {
  await deliverTip({ anonymous: true });
  await setOnline(false);
  await submitTip({ anonymous: true, photoCount: 2 });
  expect(listTipStorageKeys()).not.toEqual([]);

  await runAction(() => services.session.signOut());

  expect(listTipStorageKeys()).toEqual([]);
});
