import * as ExpoCalendar from 'expo-calendar/legacy';

import { nativeCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  requestCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: async () => ({ id: 'personal' }),
  getEventAsync: jest.fn(),
  createEventAsync: async (calendarId) => `new-in-${calendarId}`,
  updateEventAsync: jest.fn(async (eventId) => eventId),
}));

const entry = { title: 'Brunch', startDate: new Date(), endDate: new Date(), timeZone: 'UTC', location: '', notes: '' };
const holidayCalendar = { id: 'holidays', allowsModifications: false };

beforeEach(() => {
  ExpoCalendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });
  ExpoCalendar.getCalendarsAsync.mockResolvedValue([holidayCalendar, { id: 'personal', allowsModifications: true }]);
});

it('reports a refused permission', async () => {
  ExpoCalendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await nativeCalendar.saveEntry(entry, null)).toEqual({ status: 'denied' });
});

it('updates an existing entry', async () => {
  ExpoCalendar.getEventAsync.mockResolvedValue({ id: '7' });
  expect(await nativeCalendar.saveEntry(entry, '7')).toEqual({ status: 'updated', calendarEventId: '7' });
});

it('keeps the alarms of an updated entry', async () => {
  const alarms = [{ relativeOffset: -60 }];
  ExpoCalendar.getEventAsync.mockResolvedValue({ id: '7', alarms });
  await nativeCalendar.saveEntry(entry, '7');
  expect(ExpoCalendar.updateEventAsync).toHaveBeenLastCalledWith('7', { ...entry, alarms });
});

it('creates a deleted entry again in a writable calendar', async () => {
  ExpoCalendar.getEventAsync.mockRejectedValue(new Error('Event with id 7 could not be found'));
  expect(await nativeCalendar.saveEntry(entry, '7')).toEqual({ status: 'created', calendarEventId: 'new-in-personal' });
});

it('reports a device without a writable calendar', async () => {
  ExpoCalendar.getCalendarsAsync.mockResolvedValue([holidayCalendar]);
  expect(await nativeCalendar.saveEntry(entry, null)).toEqual({ status: 'noWritableCalendar' });
});
