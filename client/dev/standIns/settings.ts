import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PurchaseResult } from '../../src/device/billing';
import type { ContactsPermission } from '../../src/device/contacts';

export interface DevSettings {
  /** `flat` and `book` have a vertical fold; `tabletop` is half-opened with a horizontal one. */
  posture: 'none' | 'flat' | 'book' | 'tabletop';
  composer: 'ios' | 'android' | 'none';
  contactsPermission: ContactsPermission;
  contactCount: number;
  calendarPermission: 'undetermined' | 'granted' | 'denied';
  hasWritableCalendar: boolean;
  /** `invalidReceipt` completes the purchase with a receipt that the dev server refuses. */
  billing: PurchaseResult['status'] | 'invalidReceipt';
  ownsUnlock: boolean;
  network: 'online' | 'slow' | 'offline';
  languageTag: string;
  /** Null uses the runtime's zone. */
  timeZone: string | null;
  /** The system's text size multiplier. Android's largest is 2 and iOS's is 3.571. */
  fontScale: number;
  hasSafeAreaInsets: boolean;
  isPanelEnabled: boolean;
}

export type DevSettingsStore = StoreApi<DevSettings>;

const DEFAULT_SETTINGS: DevSettings = {
  posture: 'none',
  composer: 'ios',
  contactsPermission: 'undetermined',
  contactCount: 40,
  calendarPermission: 'undetermined',
  hasWritableCalendar: true,
  billing: 'purchased',
  ownsUnlock: false,
  network: 'online',
  languageTag: 'en-US',
  timeZone: null,
  fontScale: 1,
  hasSafeAreaInsets: true,
  isPanelEnabled: true,
};

export function createDevSettingsStore(overrides: Partial<DevSettings> = {}): DevSettingsStore {
  return createStore(() => ({ ...DEFAULT_SETTINGS, ...overrides }));
}
