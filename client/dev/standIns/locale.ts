import type { Locale } from '@/device/locale';

import type { DevSettingsStore } from './settings';

export function createStandInLocale(settingsStore: DevSettingsStore): Locale {
  return {
    get languageTag() {
      return settingsStore.getState().languageTag;
    },
    get region() {
      return new Intl.Locale(this.languageTag).region ?? 'US';
    },
    get timeZone() {
      return settingsStore.getState().timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
    },
    get uses24HourClock() {
      return !new Intl.DateTimeFormat(this.languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
    },
  };
}
