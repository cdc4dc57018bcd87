import type { DevSettings } from '../standIns/settings';

export type SettingName = Exclude<keyof DevSettings, 'isPanelEnabled'>;

export const SETTING_OPTIONS: { [Name in SettingName]: { label: string; values: DevSettings[Name][] } } = {
  posture: { label: 'Fold', values: ['none', 'flat', 'book', 'tabletop'] },
  composer: { label: 'Composer', values: ['ios', 'android', 'none'] },
  network: { label: 'Network', values: ['online', 'slow', 'offline'] },
  billing: {
    label: 'Purchase outcome',
    values: ['purchased', 'cancelled', 'pending', 'failed', 'unavailable', 'invalidReceipt'],
  },
  ownsUnlock: { label: 'Store account owns Unlock All', values: [false, true] },
  contactsPermission: {
    label: 'Contacts permission',
    values: ['undetermined', 'granted', 'limited', 'denied', 'blocked'],
  },
  contactCount: { label: 'Contacts', values: [0, 40, 5000] },
  calendarPermission: { label: 'Calendar permission', values: ['undetermined', 'granted', 'denied'] },
  hasWritableCalendar: { label: 'Writable calendar', values: [true, false] },
  languageTag: { label: 'Locale (reload to apply)', values: ['en-US', 'en-GB', 'en-IN', 'de-DE'] },
  timeZone: {
    label: 'Time zone (reload to apply)',
    values: [null, 'America/New_York', 'Europe/London', 'Pacific/Auckland'],
  },
  fontScale: { label: 'Font scale (reload to apply)', values: [1, 1.3, 2, 3.571] },
  hasSafeAreaInsets: { label: 'Safe-area insets', values: [true, false] },
};

export const ALL_SETTING_NAMES = Object.keys(SETTING_OPTIONS) as SettingName[];
