import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '../locale';

export const nativeLocale: Locale = {
  get languageTag() {
    return getLocales()[0].languageTag;
  },
  get region() {
    return getLocales()[0].regionCode ?? 'US';
  },
  get timeZone() {
    return getCalendars()[0].timeZone ?? 'UTC';
  },
  get uses24HourClock() {
    return getCalendars()[0].uses24hourClock ?? false;
  },
};
