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
function findEntry(calendarEventId: string): Promise<ExpoCalendar.Event | null> {
  return ExpoCalendar.getEventAsync(calendarEventId).catch(() => null);
}

export const nativeCalendar: Calendar = {
  async saveEntry(entry, calendarEventId) {
    const { granted } = await ExpoCalendar.requestCalendarPermissionsAsync();
    if (!granted) return { status: 'denied' };

    const existingEntry = calendarEventId === null ? null : await findEntry(calendarEventId);
    if (existingEntry) {
      // Both platforms delete the user's alarms unless the update repeats them.
      const details = { ...entry, alarms: existingEntry.alarms ?? [] };
      return { status: 'updated', calendarEventId: await ExpoCalendar.updateEventAsync(existingEntry.id, details) };
    }

    const calendarId = await findWritableCalendarId();
    if (calendarId === null) return { status: 'noWritableCalendar' };
    return { status: 'created', calendarEventId: await ExpoCalendar.createEventAsync(calendarId, entry) };
  },
};
