import { Linking as NativeLinking } from 'react-native';

import type { Linking } from '../linking';

export const nativeLinking: Linking = {
  openSettings: () => NativeLinking.openSettings(),
  openUrl: (url) => NativeLinking.openURL(url),
};
