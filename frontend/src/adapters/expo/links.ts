import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import type { LinkAdapter } from '../links';

// canOpenURL is not consulted: on Android 11 and later it is false for apps that openURL can open.
export const linkAdapter: LinkAdapter = {
  async openDialer(phone, extension) {
    await openURL(extension ? `tel:${phone},${extension}` : `tel:${phone}`);
  },
  async openSmsComposer(phone, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    await openURL(`sms:${phone}${separator}body=${encodeURIComponent(body)}`);
  },
  async openMailComposer(address, subject, body) {
    const recipient = address.split('@').map(encodeURIComponent).join('@');
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
    await openURL(`mailto:${recipient}?${query}`);
  },
  async openInAppBrowser(url) {
    await openBrowserAsync(url);
  },
  async openShareSheet(message) {
    // expo-sharing accepts only local files, so text goes through React Native's share sheet.
    await Share.share({ message });
  },
};
