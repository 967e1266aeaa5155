import type { Shift } from '../routes/venues';

const DAY = 24 * 60;
const WEEK = 7 * DAY;

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** A shift that closes at or before it opens runs into the next day. */
export function isOpenAt(hours: Shift[], now: Date, utcOffset: string): boolean {
  const offset = (utcOffset.startsWith('-') ? -1 : 1) * minutesOf(utcOffset.slice(1));
  const local = new Date(now.getTime() + offset * 60_000);
  const minuteOfWeek = local.getUTCDay() * DAY + local.getUTCHours() * 60 + local.getUTCMinutes();
  return hours.some(({ day, open, close }) => {
    const length = (minutesOf(close) - minutesOf(open) + DAY) % DAY || DAY;
    return (minuteOfWeek - day * DAY - minutesOf(open) + WEEK) % WEEK < length;
  });
}
