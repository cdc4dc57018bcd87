import type { Billing } from './billing';
import type { Calendar } from './calendar';
import type { Clipboard } from './clipboard';
import type { Composer } from './composer';
import type { Contacts } from './contacts';
import type { DateTimePicker } from './dateTimePicker';
import type { Haptics } from './haptics';
import type { Linking } from './linking';
import type { Locale } from './locale';
import type { Network } from './network';
import type { Photos } from './photos';
import type { Posture } from './posture';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';

export interface DeviceServices {
  billing: Billing;
  calendar: Calendar;
  clipboard: Clipboard;
  composer: Composer;
  contacts: Contacts;
  dateTimePicker: DateTimePicker;
  haptics: Haptics;
  linking: Linking;
  locale: Locale;
  network: Network;
  photos: Photos;
  posture: Posture;
  sharing: Sharing;
  tokenStorage: TokenStorage;
}

let registeredServices: DeviceServices | null = null;

export function setDeviceServices(services: DeviceServices): void {
  registeredServices = services;
}

export function getDeviceServices(): DeviceServices {
  if (!registeredServices) throw new Error('getDeviceServices() was called before setDeviceServices().');
  return registeredServices;
}
