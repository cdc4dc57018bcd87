import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';

import type { ShareResult, Sharing } from '../sharing';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  if (success) return 'shared';
  // On Android `success` is the target app's activity result, and most apps set none after sending.
  return Platform.OS === 'android' ? 'unconfirmed' : 'cancelled';
}

export const nativeSharing: Sharing = {
  shareText: (text) => openShareSheet({ message: text }),

  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    return openShareSheet({ url: file.uri, type: mimeType });
  },
};
