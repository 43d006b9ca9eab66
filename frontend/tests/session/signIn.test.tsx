import { screen } from '@testing-library/react-native';

import {
  api,
  device,
  killApp,
  launchApp,
  launchSignedIn,
  pressButton,
  restartApp,
} from '../support/testApp';

const SIGN_IN = 'Sign in with your work account';

describe('on a new installation', () => {
  beforeEach(() => launchApp());

  test('sign-in leads through Permissions to Home', async () => {
    await pressButton(SIGN_IN);
    await pressButton('Allow: Location while using');
    await pressButton('Skip: Notifications');
    await pressButton('Continue');

    expect(device.permissions.getShownDialogs()).toEqual(['location']);
    expect(screen.getByText(/^Good \w+, Sam$/)).toBeOnTheScreen();
  });

  test.each([
    { outcome: 'cancelled', expected: /Sign-in was cancelled/ },
    { outcome: 'failed', expected: /We couldn’t sign you in/ },
  ] as const)(
    'a $outcome login shows an error and stays on Sign-in',
    async ({ outcome, expected }) => {
      device.sso.setResult({ outcome });

      await pressButton(SIGN_IN);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  test('an unreachable server is not reported as a failed login', async () => {
    api.setFault('POST /auth/sso', { kind: 'error', status: 503 });

    await pressButton(SIGN_IN);

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('Call security works before sign-in', async () => {
    await pressButton('Call security');

    expect(device.links.getOpenedLinks()).toMatchObject([{ phone: '+441632960100' }]);
  });

  test('a number that cannot be dialled is shown', async () => {
    device.links.setFailing(true);

    await pressButton('Call security');

    expect(screen.getByText('+44 1632 960100')).toBeOnTheScreen();
  });
});

describe('after an earlier sign-in', () => {
  beforeEach(async () => {
    await launchSignedIn({ isHeadless: true });
    await killApp();
  });

  test('a reinstall that keeps the keychain shows Sign-in', async () => {
    device.storage.clear();
    device.files.clear();

    await restartApp();

    expect(screen.getByRole('button', { name: SIGN_IN })).toBeOnTheScreen();
  });

  test('an unreadable keychain does not end the session', async () => {
    await restartApp({ beforeStart: ({ secureStorage }) => secureStorage.setReadsFailing(true) });
    device.secureStorage.setReadsFailing(false);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Panic' })).toBeOnTheScreen();
  });
});
