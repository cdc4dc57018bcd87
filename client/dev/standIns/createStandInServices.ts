import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '@/device/services';
import type { ShareResult } from '@/device/sharing';

import { createStandInBilling } from './billing';
import { createStandInCalendar } from './calendar';
import { createStandInComposer } from './composer';
import { createStandInContacts } from './contacts';
import type { StandInContext } from './context';
import { createStandInLocale } from './locale';
import { createStandInNetwork, type Transport } from './network';
import { createStandInPosture } from './posture';
import { TOKEN_STORAGE_KEY } from './storageKeys';
import type { SharedContent } from './systemUi';

/** Every device service without a native module. The browser entry and the Jest tests differ only in their arguments. */
export function createStandInServices(context: StandInContext, transport: Transport): DeviceServices {
  const { settingsStore, systemUi, activity } = context;

  async function shareContent(content: SharedContent): Promise<ShareResult> {
    activity.sharedContents.push(content);
    const isShared = await systemUi.presentShareSheet(content);
    if (settingsStore.getState().composer === 'android') return 'unconfirmed';
    return isShared ? 'shared' : 'cancelled';
  }

  function openUrl(url: string): Promise<void> {
    activity.openedUrls.push(url);
    return systemUi.presentUrl(url);
  }

  return {
    billing: createStandInBilling(settingsStore),
    calendar: createStandInCalendar(context),
    clipboard: {
      getText: async () => activity.clipboardText,
      async setText(text) {
        activity.clipboardText = text;
      },
    },
    composer: createStandInComposer(context),
    contacts: createStandInContacts(context),
    dateTimePicker: { pickDateTime: (request) => systemUi.presentDateTimePicker(request) },
    haptics: { playFeedback: (kind) => void activity.haptics.push(kind) },
    linking: { openUrl, openSettings: () => openUrl('app-settings:') },
    locale: createStandInLocale(settingsStore),
    network: createStandInNetwork(settingsStore, transport),
    photos: {
      pickPhotos: (selectionLimit) => systemUi.presentPhotoPicker(selectionLimit),
      getPhotoFile: async ({ uri }) => (await fetch(uri)).blob(),
    },
    posture: createStandInPosture(settingsStore),
    sharing: {
      shareText: (content) => shareContent({ content }),
      shareFile: ({ content, fileName }) => shareContent({ content, fileName }),
    },
    tokenStorage: {
      getToken: () => AsyncStorage.getItem(TOKEN_STORAGE_KEY),
      setToken: (token) => AsyncStorage.setItem(TOKEN_STORAGE_KEY, token),
      deleteToken: () => AsyncStorage.removeItem(TOKEN_STORAGE_KEY),
    },
  };
}
