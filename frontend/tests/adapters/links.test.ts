import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import { linkAdapter } from '../../src/adapters/expo/links';

jest.mock('expo-linking');
jest.mock('expo-web-browser');

test.each([
  [null, 'tel:+441632960100'],
  ['2222', 'tel:+441632960100,2222'],
])('dials with extension %p', async (extension, expected) => {
  await linkAdapter.openDialer('+441632960100', extension);

  expect(openURL).toHaveBeenLastCalledWith(expected);
});

test('passes an SMS body after the separator of the platform', async () => {
  await linkAdapter.openSmsComposer('+447700900123', 'R&D gate');

  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'sms:+447700900123&body=R%26D%20gate',
      android: 'sms:+447700900123?body=R%26D%20gate',
    }),
  );
});

test('encodes each part of a mail link', async () => {
  await linkAdapter.openMailComposer('a+b@example.com', 'My walk', 'Follow me?');

  expect(openURL).toHaveBeenLastCalledWith(
    'mailto:a%2Bb@example.com?subject=My%20walk&body=Follow%20me%3F',
  );
});

test('rejects when the device has no dialer', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity'));

  await expect(linkAdapter.openDialer('999')).rejects.toThrow('No activity');
});

test('opens a web page inside the app', async () => {
  await linkAdapter.openInAppBrowser('https://example.com');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com');
});

test('shares text through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await linkAdapter.openShareSheet('Follow my walk');

  expect(share).toHaveBeenCalledWith({ message: 'Follow my walk' });
});
