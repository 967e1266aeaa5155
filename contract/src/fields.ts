import * as v from 'valibot';
import { limits } from './limits';

/** PostgreSQL cannot store NUL or half a surrogate pair. */
const STORABLE = /^[^\0\p{Cs}]*$/u;

export const paragraphs = (maxLength: number) =>
  v.pipe(
    v.string('required'),
    v.trim(),
    v.maxLength(maxLength, 'too_long'),
    v.check((text) => STORABLE.test(text), 'invalid'),
    v.normalize('NFC'),
  );

/** One line of text, with runs of white space folded. */
export const line = (maxLength: number) =>
  v.pipe(
    paragraphs(maxLength),
    v.transform((text) => text.replace(/\s+/g, ' ')),
  );

export const requiredLine = (maxLength: number) => v.pipe(line(maxLength), v.nonEmpty('required'));

export const integer = (min: number, max: number) =>
  v.pipe(
    v.number('required'),
    v.integer('invalid'),
    v.minValue(min, 'too_small'),
    v.maxValue(max, 'too_large'),
  );

export const Id = v.pipe(v.string('required'), v.uuid('invalid'), v.toLowerCase());
export const ById = v.object({ id: Id });
export const Cents = integer(0, limits.priceCents);

function isRealDay(text: string): boolean {
  const day = text.slice(0, 10);
  const parsed = new Date(day);
  return !Number.isNaN(parsed.getTime()) && parsed.toISOString().startsWith(day) && /^(19|2\d)/.test(day);
}

/** A calendar day, `2027-03-12`. */
export const Day = v.pipe(
  v.string('required'),
  v.nonEmpty('required'),
  v.isoDate('invalid_date'),
  v.check(isRealDay, 'invalid_date'),
);

/** A moment with its offset, `2027-03-12T21:30:00-03:00`. Replies use the installation's offset. */
export const Instant = v.pipe(
  v.string('required'),
  v.isoTimestamp('invalid_date'),
  v.check((text) => isRealDay(text) && !Number.isNaN(Date.parse(text)), 'invalid_date'),
);

export const Position = v.object(
  {
    lat: v.pipe(v.number('required'), v.minValue(-90, 'invalid'), v.maxValue(90, 'invalid')),
    lng: v.pipe(v.number('required'), v.minValue(-180, 'invalid'), v.maxValue(180, 'invalid')),
  },
  'required',
);
export type Position = v.InferOutput<typeof Position>;

export const Language = v.picklist(['es', 'en'], 'invalid');
export type Language = v.InferOutput<typeof Language>;

/** Where a trip to Mercado Pago comes back to. */
export const ReturnTo = v.picklist(['web', 'app'], 'invalid');
export type ReturnTo = v.InferOutput<typeof ReturnTo>;

/** A number in a query string, where it arrives as text. */
export const QueryNumber = v.pipe(v.union([v.number(), v.string()], 'invalid'), v.toNumber('invalid'));

export const pageQuery = {
  cursor: v.optional(v.pipe(v.string(), v.maxLength(300, 'too_long'))),
  limit: v.optional(v.pipe(QueryNumber, integer(1, limits.pageSize)), 30),
};

export const pageOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ items: v.array(item), nextCursor: v.nullable(v.string()) });

export const Done = v.object({});

export const QueryLat = v.pipe(QueryNumber, Position.entries.lat);
export const QueryLng = v.pipe(QueryNumber, Position.entries.lng);

export const When = v.optional(v.picklist(['upcoming', 'past'], 'invalid'), 'upcoming');
