import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isAdult } from './age';
import { formatAmount, formatPesos, parsePesos } from './money';
import { isOpenAt } from './opening-hours';
import { priceOrder } from './price';
import { onlyLeft } from './stock';
import { decodeQrPayload, encodeQrPayload, parseShortCode } from './ticket-code';

fc.configureGlobal({ seed: 1853, numRuns: 300 });

test.each([
  ['2009-01-06', '2027-01-06', true],
  ['2009-01-07', '2027-01-06', false],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
])('born %s, adult on %s: %s', (birthDate, today, adult) => {
  expect(isAdult(birthDate, today)).toBe(adult);
});

test.each([
  ['17.000,10', 1_700_010],
  ['15.000', 1_500_000],
  [' $ 15 000,5 ', 1_500_050],
  ['ARS 1.250.000', 125_000_000],
  ['9999.99', 999_999],
  ['0', 0],
  ['15,000', null],
  ['15,000.50', null],
  ['1.50.000', null],
  ['0.500', null],
  ['-5', null],
  ['1e3', null],
  ['', null],
])('%j is %s centavos', (typed, cents) => {
  expect(parsePesos(typed)).toBe(cents);
});

test('every amount reads back as it is written', () => {
  expect(formatPesos(800_000)).toBe('$\u00a08.000');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e12 }), (cents) => parsePesos(formatAmount(cents)) === cents),
  );
});

test('a discount is rounded once for the order, half up', () => {
  expect(priceOrder([{ qty: 3, unitCents: 999_999 }], { kind: 'percent', value: 15 }, 200)).toEqual({
    subtotalCents: 2_999_997,
    discountCents: 450_000,
    totalCents: 2_549_997,
  });
  expect(priceOrder([{ qty: 1, unitCents: 1005 }], { kind: 'percent', value: 10 }, 200).discountCents).toBe(
    101,
  );
});

test('a total is whole, never above the subtotal, and either nothing or chargeable', () => {
  const items = fc.array(
    fc.record({ qty: fc.integer({ min: 1, max: 100 }), unitCents: fc.integer({ min: 0, max: 1e10 }) }),
    { maxLength: 5 },
  );
  const discount = fc.record({
    kind: fc.constantFrom('percent', 'fixed'),
    value: fc.integer({ min: 1, max: 100 }),
  });
  fc.assert(
    fc.property(items, discount, (...order) => {
      const { subtotalCents, totalCents } = priceOrder(...order, 200);
      return (
        Number.isInteger(totalCents) && totalCents <= subtotalCents && (totalCents === 0 || totalCents >= 200)
      );
    }),
  );
});

test.each([
  [50, 42, null, 8],
  [50, 39, null, null],
  [500, 450, null, 50],
  [500, 449, null, null],
  [50, 50, null, null],
  [500, 20, 26, 6],
])('capacity %i, %i sold, event capacity %s: only %s left', (capacity, sold, eventCapacity, shown) => {
  expect(onlyLeft({ capacity, sold, held: 0 }, { capacity: eventCapacity, sold, held: 0 })).toBe(shown);
});

test('a QR payload reads back whole, and other text is no ticket', () => {
  const claim = fc.record({
    ticketId: fc.uuid(),
    ticketTypeId: fc.uuid(),
    issue: fc.integer({ min: 1, max: 65_535 }),
    signature: fc.uint8Array({ minLength: 64, maxLength: 64 }),
  });
  fc.assert(
    fc.property(
      claim,
      (original) => void expect(decodeQrPayload(encodeQrPayload(original))).toEqual(original),
    ),
  );
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => decodeQrPayload(text) === null));
});

test('a short code forgives look-alikes and separators', () => {
  expect(parseShortCode(' k7ol–9xi2 ')).toBe('K7019X12');
  expect(parseShortCode('K701-9X1')).toBeNull();
});

test.each([
  ['2027-03-12T18:59', false],
  ['2027-03-12T19:00', true],
  ['2027-03-13T01:59', true],
  ['2027-03-13T02:00', false],
  ['2027-03-14T00:30', true],
  ['2027-03-14T19:30', false],
])('open on Fridays and Saturdays from 19:00 to 02:00; at %s: %s', (localTime, isOpen) => {
  const hours = [5, 6].map((day) => ({ day, open: '19:00', close: '02:00' }));
  expect(isOpenAt(hours, new Date(`${localTime}:00-03:00`), '-03:00')).toBe(isOpen);
});
