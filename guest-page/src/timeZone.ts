import { getDataAttribute, getElement } from './dom';

/** Names the event's zone, and adds the guest's own time, when their clocks differ at the start. */
export function showTimeZone(time: HTMLTimeElement): void {
  const startAt = new Date(time.dateTime);
  if (-startAt.getTimezoneOffset() === Number(getDataAttribute(time, 'utcOffsetMinutes'))) return;

  const localTime = startAt.toLocaleString('en-US', { weekday: 'short', hour: 'numeric', minute: '2-digit' });
  getElement('#local-time').textContent = ` · ${localTime.replace(':00', '')} for you`;
  document.documentElement.toggleAttribute('data-foreign-zone', true);
}
