import { beforeAll, expect, test } from 'vitest';
import {
  buyTickets,
  createEvent,
  createOrganizer,
  createUser,
  holdInput,
  inHours,
  startCheckout,
} from '../../../test/builders';
import { outcome, tally, useStack } from '../../../test/use-stack';

const stack = useStack();
let organizer, ana, beto;
beforeAll(async () => {
  [organizer, ana, beto] = [await createOrganizer(stack), await createUser(stack), await createUser(stack)];
});
const hold = (buyer, ...args) => buyer.api.orders.hold(holdInput(...args));
const check = (buyer, event, code) => buyer.api.orders.checkCode({ eventId: event.id, code });

test('a code matches however it is typed', async () => {
  const event = await createEvent(stack, organizer, { codes: [{ code: 'Otoño-20' }] });
  for (const typed of ['OTOÑO-20', ' otono 20 ', 'otoño20'])
    expect(await check(ana, event, typed)).toEqual({ code: 'OTOÑO-20', kind: 'percent', value: 20 });
  const order = await ana.api.orders.hold({ ...holdInput(event, 1, 'OTOÑO-20'), code: 'otono20' });
  expect(order).toMatchObject({ subtotalCents: 1_000_000, discountCents: 200_000, totalCents: 800_000 });
});

test("expired codes and other events' codes are refused", async () => {
  const event = await createEvent(stack, organizer, { codes: [{ expiresAt: inHours(stack, -1) }] });
  const other = await createEvent(stack, organizer);
  for (const [target, code] of [
    [event, 'DISCOUNT_EXPIRED'],
    [other, 'DISCOUNT_UNKNOWN'],
  ]) {
    expect([
      await outcome(check(ana, target, 'VINO20')),
      await outcome(hold(ana, target, 1, 'VINO20')),
    ]).toEqual([code, code]);
  }
});

test('a one-use code is reserved by a hold and comes back with it', async () => {
  const event = await createEvent(stack, organizer, { codes: [{ maxUses: 1 }] });
  await startCheckout(ana, event, 1, 'VINO20');
  expect(await outcome(check(beto, event, 'VINO20'))).toBe('DISCOUNT_USED_UP');
  expect(await outcome(hold(beto, event, 1, 'VINO20'))).toBe('DISCOUNT_USED_UP');
  expect(await outcome(check(ana, event, 'VINO20'))).toBe('OK');
  expect(await outcome(hold(ana, event, 2, 'VINO20'))).toBe('OK');
  stack.clock.advance({ minutes: 15 });
  await stack.catchUp();
  expect(await outcome(hold(beto, event, 1, 'VINO20'))).toBe('OK');
});

test('guessing is limited, through holds too, and a right code does not reset the count', async () => {
  const event = await createEvent(stack, organizer, { codes: [{}] });
  const guesser = await createUser(stack);
  const guess = (count) =>
    tally(
      Array.from({ length: count }, (_, n) =>
        n % 2 ? check(guesser, event, `X${n}`) : hold(guesser, event, 1, `X${n}`),
      ),
    );
  expect(await guess(6)).toEqual({ DISCOUNT_UNKNOWN: 6 });
  await check(guesser, event, 'VINO20');
  expect(await guess(8)).toEqual({ DISCOUNT_UNKNOWN: 4, TOO_MANY_ATTEMPTS: 4 });
  expect(await outcome(hold(guesser, event, 1, 'VINO20'))).toBe('TOO_MANY_ATTEMPTS');
  expect(await outcome(hold(guesser, event, 1))).toBe('OK');
});

test.each([
  ['a fixed code larger than the price', { kind: 'fixed', value: 2_000_000 }],
  ['a 100% code', { value: 100 }],
  ['a remainder of 0.50', { kind: 'fixed', value: 999_950 }],
])('%s issues the ticket at once, with no fee and no provider', async (_name, code) => {
  const event = await createEvent(stack, organizer, { codes: [code] });
  stack.mercadoPago.faults.failWith = 500;
  const request = { ...holdInput(event, 1, 'VINO20'), totalCents: 0 };
  const order = await ana.api.orders.hold(request);
  expect(order).toMatchObject({ status: 'paid', totalCents: 0, discountCents: 1_000_000 });
  expect((await ana.api.orders.hold(request)).id).toBe(order.id);
  expect((await ana.api.tickets.mine({})).items.filter(({ orderId }) => orderId === order.id)).toHaveLength(
    1,
  );
  expect(
    await stack.ctx.db.selectFrom('orders').select('feeCents').where('id', '=', order.id).execute(),
  ).toEqual([{ feeCents: 0 }]);
});

test('3 × 9,999.99 with 15% off is 25,499.97 in the order, at the provider and in the hub', async () => {
  const event = await createEvent(stack, organizer, {
    ticketTypes: [{ priceCents: 999_999 }],
    codes: [{ value: 15 }],
  });
  const [{ orderId }] = await buyTickets(stack, ana, event, 3, 'VINO20');
  expect(await ana.api.orders.get({ id: orderId })).toMatchObject({
    status: 'paid',
    discountCents: 450_000,
    totalCents: 2_549_997,
  });
  const preference = stack.mercadoPago.books
    .preferences()
    .find(({ external_reference }) => external_reference === orderId);
  expect(preference).toMatchObject({
    items: [{ quantity: 1, unit_price: 25_499.97 }],
    marketplace_fee: 1275,
  });
  expect((await organizer.api.sales.event({ id: event.id })).grossCents).toBe(2_549_997);
});
