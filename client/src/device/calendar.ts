export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string;
  notes: string;
}

export type CalendarSaveResult =
  { status: 'created' | 'updated'; calendarEventId: string } | { status: 'denied' | 'noWritableCalendar' };

export interface Calendar {
  /** Requests permission, then updates `calendarEventId`, or creates an entry when it is null or was deleted. */
  saveEntry(entry: CalendarEntry, calendarEventId: string | null): Promise<CalendarSaveResult>;
}
