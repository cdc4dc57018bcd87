// On iOS the non-legacy API returns one kind of event identifier and looks events up by another.
import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Calendar } from '../calendar';

async function findWritableCalendarId(): Promise<string | null> {
  const calendars = await ExpoCalendar.getCalendarsAsync(ExpoCalendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  const [firstCalendar] = writableCalendars;
  if (!firstCalendar) return null;
  if (Platform.OS === 'ios') return (await ExpoCalendar.getDefaultCalendarAsync()).id;
  return (writableCalendars.find((calendar) => calendar.isPrimary) ?? firstCalendar).id;
}

/** `getEventAsync` rejects for an entry that the user has deleted. */
function hasEntry(calendarEventId: string): Promise<boolean> {
  return ExpoCalendar.getEventAsync(calendarEventId).then(
    () => true,
    () => false,
  );
}

export const nativeCalendar: Calendar = {
  async saveEntry(entry, calendarEventId) {
    const { granted } = await ExpoCalendar.requestCalendarPermissionsAsync();
    if (!granted) return { status: 'denied' };

    if (calendarEventId !== null && (await hasEntry(calendarEventId))) {
      return { status: 'updated', calendarEventId: await ExpoCalendar.updateEventAsync(calendarEventId, entry) };
    }

    const calendarId = await findWritableCalendarId();
    if (calendarId === null) return { status: 'noWritableCalendar' };
    return { status: 'created', calendarEventId: await ExpoCalendar.createEventAsync(calendarId, entry) };
  },
};
