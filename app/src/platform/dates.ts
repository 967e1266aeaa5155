import { currentLanguage } from './i18n';

/*
 * An instant from the API is written in the event's own offset, so its first characters are the wall clock there.
 * Reading them as UTC shows the same day and hour wherever the phone is.
 */

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatDay(instant: string, options: Intl.DateTimeFormatOptions): string {
  const locale = currentLanguage() === 'es' ? 'es-AR' : 'en-GB';
  const key = locale + JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  formatters.set(key, formatter);
  const text = formatter.format(new Date(dayOf(instant))).replace(/[.,]/g, '');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function dayOf(instant: string): string {
  return instant.slice(0, 10);
}

export function timeOf(instant: string): string {
  return instant.slice(11, 16);
}

/** `Vie 12 mar · 21:30` */
export function formatShort(instant: string): string {
  return `${formatDay(instant, { weekday: 'short', day: 'numeric', month: 'short' })} · ${timeOf(instant)}`;
}

/** `Viernes 12 de marzo` */
export function formatLongDay(instant: string): string {
  return formatDay(instant, { weekday: 'long', day: 'numeric', month: 'long' });
}

/** `12 mar 2027` */
export function formatDate(day: string): string {
  return formatDay(day, { day: 'numeric', month: 'short', year: 'numeric' });
}

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** Day 0 is Sunday. */
export function weekdayName(day: number): string {
  return formatDay(`2023-01-0${day + 1}`, { weekday: 'long' });
}

/** `21:30 – 01:00`, naming the last day only when the event runs for a day or more. */
export function formatHours(startsAt: string, endsAt: string): string {
  const isLong = Date.parse(endsAt) - Date.parse(startsAt) >= 24 * 3_600_000;
  return `${timeOf(startsAt)} – ${isLong ? formatShort(endsAt) : timeOf(endsAt)}`;
}

function deviceWallClock(moment: number): string {
  return new Date(moment - new Date(moment).getTimezoneOffset() * 60_000).toISOString();
}

/** The phone's own calendar day. */
export function deviceToday(): string {
  return dayOf(deviceWallClock(Date.now()));
}

/** For what happened on the phone, such as its last update. */
export function formatDeviceMoment(moment: number): string {
  return formatShort(deviceWallClock(moment));
}
