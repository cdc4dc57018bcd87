import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Locale } from '../locale';

function readSystemLocale(): Locale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    region: regionCode ?? 'US',
    timeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock ?? false,
  };
}

/** Cached, because each read is a blocking native call and list rows read the locale on every render. */
export const nativeLocale = readSystemLocale();

AppState.addEventListener('change', (state) => {
  if (state === 'active') Object.assign(nativeLocale, readSystemLocale());
});
