import { useState } from 'react';

import { getDeviceServices } from '@/device/services';
import {
  changeTimeZone,
  getDefaultEnd,
  getDefaultStart,
  getEndForTime,
  moveStart,
  type Schedule,
} from '@/lib/dates/schedule';
import {
  decodeWallClock,
  encodeWallClock,
  isInDaylightSavingGap,
  toInstant,
  toWallClock,
  type WallClock,
} from '@/lib/dates/wallClock';
import { editEvent, getEventFields } from '@/store/events';

export interface ScheduleEditor {
  /** The start or end that was moved out of a daylight-saving gap, while it is still the event's. */
  adjustedInstant: string | null;
  pickStart: () => Promise<void>;
  pickStartDay: () => Promise<void>;
  pickStartTime: () => Promise<void>;
  pickEndDay: () => Promise<void>;
  pickEndTime: () => Promise<void>;
  removeEnd: () => void;
  setTimeZone: (timeZone: string) => void;
}

interface DayRequest {
  title: string;
  day: string;
  minimumDay: string;
  timeZone: string;
}

/** Resolves with the chosen YYYY-MM-DD day, or with null when the host cancels. */
export async function pickDay({ title, day, minimumDay, timeZone }: DayRequest): Promise<string | null> {
  const date = await getDeviceServices().dateTimePicker.pickDateTime({
    mode: 'date',
    title,
    timeZone,
    value: new Date(toInstant({ day: day < minimumDay ? minimumDay : day, time: '12:00' }, timeZone)),
    minimumDate: new Date(toInstant({ day: minimumDay, time: '00:00' }, timeZone)),
  });
  return date && toWallClock(date, timeZone).day;
}

/** The picker runs in UTC, which has no gaps, so that it returns exactly the time that the host chose. */
async function pickTime(title: string, current: WallClock): Promise<string | null> {
  const request = { mode: 'time', title, timeZone: 'UTC', value: encodeWallClock(current) } as const;
  const date = await getDeviceServices().dateTimePicker.pickDateTime(request);
  return date && decodeWallClock(date).time;
}

/** Opens the system pickers for an event's start and end. A cancelled picker changes nothing. */
export function useScheduleEditor(eventId: string, { startAt, endAt, timezone }: Schedule): ScheduleEditor {
  const [gapInstant, setGapInstant] = useState<string | null>(null);

  const getStart = (): WallClock => (startAt ? toWallClock(startAt, timezone) : getDefaultStart(timezone, new Date()));
  const getEnd = (): WallClock =>
    endAt ? toWallClock(endAt, timezone) : getDefaultEnd(toInstant(getStart(), timezone), timezone);

  /** Reads the schedule again, since another device may have changed it while a picker was open. */
  function editSchedule(edit: (schedule: Schedule) => Partial<Schedule>, chosen?: WallClock): void {
    const fields = getEventFields(eventId);
    if (!fields) return;
    editEvent(eventId, edit(fields));
    const isInGap = chosen !== undefined && isInDaylightSavingGap(chosen, fields.timezone);
    setGapInstant(isInGap ? toInstant(chosen, fields.timezone) : null);
  }

  const setStart = (start: WallClock): void => editSchedule((schedule) => moveStart(schedule, start), start);
  const setEnd = (end: WallClock): void =>
    editSchedule((schedule) => ({ endAt: toInstant(end, schedule.timezone) }), end);

  function requestStartDay(): Promise<string | null> {
    const minimumDay = toWallClock(new Date(), timezone).day;
    return pickDay({ title: 'Start date', day: getStart().day, minimumDay, timeZone: timezone });
  }

  return {
    adjustedInstant: gapInstant === startAt || gapInstant === endAt ? gapInstant : null,
    async pickStart() {
      const day = await requestStartDay();
      const time = day && (await pickTime('Start time', { ...getStart(), day }));
      if (day && time) setStart({ day, time });
    },
    async pickStartDay() {
      const day = await requestStartDay();
      if (day) setStart({ ...getStart(), day });
    },
    async pickStartTime() {
      const time = await pickTime('Start time', getStart());
      if (time) setStart({ ...getStart(), time });
    },
    async pickEndDay() {
      const day = await pickDay({
        title: 'End date',
        day: getEnd().day,
        minimumDay: getStart().day,
        timeZone: timezone,
      });
      if (day) setEnd({ ...getEnd(), day });
    },
    async pickEndTime() {
      const time = await pickTime('End time', getEnd());
      if (time) setEnd(getEndForTime(getStart(), getEnd(), time));
    },
    removeEnd: () => editSchedule(() => ({ endAt: null })),
    setTimeZone: (timeZone) => editSchedule((schedule) => changeTimeZone(schedule, timeZone)),
  };
}
