import { screen } from '@testing-library/react-native';

import {
  api,
  device,
  getUserServices,
  launchSignedIn,
  openTab,
  pressButton,
  raisePanic,
  runAction,
  services,
  setOnline,
} from '../support/testApp';

test('Settings signs out after a confirmation', async () => {
  await launchSignedIn();
  await openTab('Settings');

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(screen.getByRole('button', { name: 'Sign in with your work account' })).toBeOnTheScreen();
  expect(api.accounts.countSessions()).toBe(0);
});

test('sign-out is blocked during a panic, with the reason', async () => {
  await launchSignedIn();
  await raisePanic();
  await pressButton('Back');

  await openTab('Settings');

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeDisabled();
  expect(screen.getByText(/while your panic alert is active/)).toBeOnTheScreen();
});

describe('after a user with a past panic signs out offline', () => {
  beforeEach(async () => {
    await launchSignedIn({ isHeadless: true });
    await raisePanic();
    await runAction(() => getUserServices().panic.markSafe());
    await setOnline(false);
    await runAction(() => services.session.signOut());
  });

  test('the phone holds nothing of that user', () => {
    expect(JSON.stringify(device.storage.getEntries())).not.toMatch(/carter/i);
    expect(JSON.stringify(device.secureStorage.getEntries())).not.toMatch(/carter|accessToken/i);
  });

  test('the session is revoked when the network returns', async () => {
    await setOnline(true);

    expect(api.accounts.countSessions()).toBe(0);
  });

  describe('and another user signs in', () => {
    beforeEach(async () => {
      api.setReachable(true);
      api.accounts.selectUser('Priya Nair');
      await runAction(() => services.session.signIn());
    });

    test('the identity provider is asked for a new login', () => {
      expect(device.sso.getRequests().at(-1)).toMatchObject({ forceLogin: true });
    });

    test('the device token is the new user’s alone', () => {
      expect([...api.accounts.deviceOwners]).toEqual([[device.push.getToken(), 'Priya Nair']]);
    });

    test('the new user does not see the earlier panic', () => {
      expect(getUserServices().panic.getStage()).toEqual({ name: 'idle' });
    });
  });
});
