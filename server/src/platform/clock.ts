import { tzOffset } from '@date-fns/tz';
import type { Language } from '@wine/contract';
import { LRUCache } from 'lru-cache';

export interface Clock {
  now(): Date;
  /** In the installation's offset, `2027-03-12T21:30:00-03:00`. */
  format(instant: Date): string;
  format(instant: Date | null): string | null;
  /** In words, for mail and pushes: `viernes, 12 de marzo de 2027, 21:30`. */
  describe(instant: Date, language: Language): string;
  /** The installation's calendar day. */
  today(): string;
}

const QUARTER_HOUR = 15 * 60_000;

export function createClock(timeZone: string, now: () => Date = () => new Date()): Clock {
  // Asking Intl takes longer than the rest of a reply, and offsets change only on a quarter hour.
  const offsets = new LRUCache<number, number>({
    max: 50_000,
    memoMethod: (quarter) => Math.round(tzOffset(timeZone, new Date(quarter * QUARTER_HOUR))),
  });

  function format(instant: Date): string;
  function format(instant: Date | null): string | null;
  function format(instant: Date | null): string | null {
    if (!instant) return null;
    const minutes = offsets.memo(Math.floor(instant.getTime() / QUARTER_HOUR));
    const wallClock = new Date(instant.getTime() + minutes * 60_000).toISOString().slice(0, 19);
    const offset = new Date(Math.abs(minutes) * 60_000).toISOString().slice(11, 16);
    return `${wallClock}${minutes < 0 ? '-' : '+'}${offset}`;
  }

  const options = { dateStyle: 'full', timeStyle: 'short', hourCycle: 'h23', timeZone } as const;
  const wordings = {
    es: new Intl.DateTimeFormat('es-AR', options),
    en: new Intl.DateTimeFormat('en-GB', options),
  };

  return {
    now,
    format,
    describe: (instant, language) => wordings[language].format(instant),
    today: () => format(now()).slice(0, 10),
  };
}

/** Whole seconds, as replies give them, so that an instant sent back unchanged compares equal. */
export function parseInstant(instant: string | null): Date | null {
  return instant === null ? null : new Date(Math.floor(Date.parse(instant) / 1000) * 1000);
}

export function secondsUntil(moment: Date, now: Date): number {
  return Math.max(0, Math.ceil((moment.getTime() - now.getTime()) / 1000));
}
