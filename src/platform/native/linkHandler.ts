import { Linking } from 'react-native';

import type { LinkHandler } from '../links';

export const linkHandler: LinkHandler = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
