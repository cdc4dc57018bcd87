import type { Replies } from '@/api/types';
import { getDeviceServices } from '@/device/services';
import type { EventListing } from '@/lib/events/eventListing';
import { getEventTitle } from '@/lib/events/eventText';
import { getDefaultEnd } from '@/lib/dates/schedule';
import { toInstant } from '@/lib/dates/wallClock';
import { createRepliesCsv, getCsvFileName } from '@/lib/replies/repliesCsv';
import { calendarEntryStore } from '@/store/calendarEntries';
import { showPermissionSheet } from '@/store/permissionSheet';
import { showToast } from '@/store/toast';

/** Adds the event to the phone's calendar, or updates the entry that an earlier call made. */
export async function addEventToCalendar(event: EventListing): Promise<void> {
  const { id, startAt, endAt, timezone } = event;
  if (startAt === null) return;
  const entry = {
    title: getEventTitle(event),
    startDate: new Date(startAt),
    endDate: new Date(endAt ?? toInstant(getDefaultEnd(startAt, timezone), timezone)),
    timeZone: timezone,
    location: event.place,
    notes: event.message,
  };
  try {
    const result = await getDeviceServices().calendar.saveEntry(entry, calendarEntryStore.getRecord(id) ?? null);
    if ('calendarEventId' in result) {
      calendarEntryStore.setRecord(id, result.calendarEventId);
      showToast(result.status === 'created' ? 'Added to your calendar' : 'Updated in your calendar', {
        tone: 'success',
      });
    } else if (result.status === 'denied') {
      showPermissionSheet('calendar');
    } else {
      showToast('This phone has no calendar to add to. Set one up in your calendar app first.', { tone: 'error' });
    }
  } catch {
    showToast('Your calendar didn’t take the event. Please try again.', { tone: 'error' });
  }
}

export async function exportGuestList(event: EventListing, replies: Replies): Promise<void> {
  const { sharing, locale } = getDeviceServices();
  const content = createRepliesCsv(replies, locale.region);
  try {
    await sharing.shareFile({ fileName: getCsvFileName(getEventTitle(event)), mimeType: 'text/csv', content });
  } catch {
    showToast('Sharing didn’t open. Please try again.', { tone: 'error' });
  }
}
