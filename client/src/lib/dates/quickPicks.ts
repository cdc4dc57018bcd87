import { DEFAULT_START_TIME } from './schedule';
import { addDays, getNextWeekday, toWallClock, type WallClock } from './wallClock';

export interface QuickPick {
  label: string;
  start: WallClock;
}

interface DatedOccasion {
  id: string;
  name: string;
  dates: readonly string[];
}

const SATURDAY_INDEX = 6;
const EVENING_TIMES = [DEFAULT_START_TIME, '19:00', '20:00', '21:00', '22:00'];
const DAYTIME_START_BY_OCCASION_ID: Record<string, string | undefined> = {
  brunch: '11:00',
  easter: '12:00',
  'baby-shower': '14:00',
  'kids-birthday': '14:00',
  'pool-party': '14:00',
  thanksgiving: '15:00',
};

/** Returns the one-tap starts for an event without a date. Every pick lies in the future, and no two share a day. */
export function getQuickPicks(occasion: DatedOccasion, timeZone: string, now: Date): QuickPick[] {
  const { day: today, time: currentTime } = toWallClock(now, timeZone);
  const daytimeStart = DAYTIME_START_BY_OCCASION_ID[occasion.id];
  const usualTime = daytimeStart ?? DEFAULT_START_TIME;
  const timeToday = (daytimeStart ? [daytimeStart] : EVENING_TIMES).find((time) => time > currentTime);
  const firstAvailableDay = timeToday === undefined ? addDays(today, 1) : today;
  const saturday = getNextWeekday(today, SATURDAY_INDEX);

  const candidates = [
    { label: occasion.name, day: occasion.dates.find((day) => day >= firstAvailableDay) },
    { label: daytimeStart ? 'Today' : 'Tonight', day: today },
    { label: 'This Saturday', day: saturday },
    { label: 'Next Saturday', day: addDays(saturday, 7) },
  ];

  const picks: QuickPick[] = [];
  for (const { label, day } of candidates) {
    if (day === undefined || day < firstAvailableDay || picks.some(({ start }) => start.day === day)) continue;
    picks.push({ label, start: { day, time: (day === today && timeToday) || usualTime } });
  }
  return picks;
}
