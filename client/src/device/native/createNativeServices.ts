import type { DeviceServices } from '../services';
import { nativeBilling } from './billing';
import { nativeCalendar } from './calendar';
import { nativeClipboard } from './clipboard';
import { nativeComposer } from './composer';
import { nativeContacts } from './contacts';
import { nativeDateTimePicker } from './dateTimePicker';
import { nativeHaptics } from './haptics';
import { nativeLinking } from './linking';
import { nativeLocale } from './locale';
import { createNativeNetwork } from './network';
import { nativePhotos } from './photos';
import { createNativePosture } from './posture';
import { nativeSharing } from './sharing';
import { nativeTokenStorage } from './tokenStorage';

export function createNativeServices(apiUrl: string): DeviceServices {
  return {
    billing: nativeBilling,
    calendar: nativeCalendar,
    clipboard: nativeClipboard,
    composer: nativeComposer,
    contacts: nativeContacts,
    dateTimePicker: nativeDateTimePicker,
    haptics: nativeHaptics,
    linking: nativeLinking,
    locale: nativeLocale,
    network: createNativeNetwork(apiUrl),
    photos: nativePhotos,
    posture: createNativePosture(),
    sharing: nativeSharing,
    tokenStorage: nativeTokenStorage,
  };
}
