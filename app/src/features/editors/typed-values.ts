import { Instant, type Position, parsePesos } from '@wine/contract';
import * as v from 'valibot';
import { dayOf, timeOf } from '@/platform/dates';

/* These read what a person types. Each is piped into the contract's own rule for the field. */

export const TypedPesos = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('required'),
  v.transform(parsePesos),
  v.number('invalid_amount'),
);

/** `1.200` is twelve hundred; an empty field is null. */
export const TypedCount = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s%]/g, '')),
  v.regex(/^(\d*|[1-9]\d{0,2}(\.\d{3})+)$/, 'invalid_number'),
  v.transform((text) => (text === '' ? null : Number(text.replaceAll('.', '')))),
);

export interface Moment {
  day: string;
  time: string;
}

export function toMoment(instant: string | null): Moment {
  return { day: dayOf(instant ?? ''), time: timeOf(instant ?? '') };
}

/** In the installation's offset, wherever the phone is. Left empty, it is null. */
export const typedMoment = (utcOffset: string): v.GenericSchema<Moment, string | null> =>
  v.pipe(
    v.object({ day: v.string(), time: v.string() }),
    v.transform(({ day, time }) => (day === '' && time === '' ? null : `${day}T${time}:00${utcOffset}`)),
    v.nullable(Instant),
  );

const COORDINATE = /-?\d{1,3}[.,]\d+/g;

/** Two decimal numbers, latitude first, as maps apps and spreadsheets write them. */
export function parseCoordinates(typed: string): Position | null {
  const text = typed.replace(/[\u2212\u2013]/g, '-');
  const numbers = (text.match(COORDINATE) ?? []).map((number) => Number(number.replace(',', '.')));
  const [lat, lng] = numbers;
  const hasOtherText = /[^\s,;()°]/.test(text.replace(COORDINATE, ''));
  if (lat === undefined || lng === undefined || numbers.length > 2 || hasOtherText) return null;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates(position: Position | null): string {
  return position ? `${position.lat.toFixed(6)}, ${position.lng.toFixed(6)}` : '';
}
