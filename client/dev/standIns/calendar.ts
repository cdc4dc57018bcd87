import { randomUUID } from 'expo-crypto';

import type { Calendar } from '@/device/calendar';

import type { StandInContext } from './context';

export function createStandInCalendar({ settingsStore, systemUi, activity }: StandInContext): Calendar {
  return {
    async saveEntry(entry, calendarEventId) {
      if (settingsStore.getState().calendarPermission === 'undetermined') {
        const isAllowed = await systemUi.presentPermissionRequest('calendar');
        settingsStore.setState({ calendarPermission: isAllowed ? 'granted' : 'denied' });
      }
      const { calendarPermission, hasWritableCalendar } = settingsStore.getState();
      if (calendarPermission === 'denied') return { status: 'denied' };

      if (calendarEventId !== null && calendarEventId in activity.calendarEntries) {
        activity.calendarEntries[calendarEventId] = entry;
        return { status: 'updated', calendarEventId };
      }
      if (!hasWritableCalendar) return { status: 'noWritableCalendar' };
      const createdId = randomUUID();
      activity.calendarEntries[createdId] = entry;
      return { status: 'created', calendarEventId: createdId };
    },
  };
}
