import { useMemo } from 'react';

import { getDeviceServices } from '@/device/services';
import { createDateFormat, type DateFormat } from '@/lib/dates/dateFormat';

/** Date and time formatters for the device's locale and its 12 or 24-hour clock. */
export function useDateFormat(): DateFormat {
  const { languageTag, uses24HourClock } = getDeviceServices().locale;
  return useMemo(() => createDateFormat({ languageTag, uses24HourClock }), [languageTag, uses24HourClock]);
}
