import { beforeAll, expect, test } from 'vitest';
import {
  buyTickets,
  createEvent,
  createOrganizer,
  createUser,
  holdInput,
  inHours,
} from '../../../test/builders';
import { outcome, useStack } from '../../../test/use-stack';

const stack = useStack();
let organizer, ana, beto;
beforeAll(async () => {
  [organizer, ana, beto] = [await createOrganizer(stack), await createUser(stack), await createUser(stack)];
});
const hold = (buyer, ...args) => buyer.api.orders.hold(holdInput(...args));
const offered = async ({ id }, viewer = stack) => (await viewer.api.orders.offer({ id })).ticketTypes;
const stockOf = async ({ id }) => (await organizer.api.events.get({ id })).ticketTypes[0];

test('42 sold of 50 leaves "only 8"', async () => {
  const event = await createEvent(stack, organizer, { buyerLimit: 50 });
  await buyTickets(stack, ana, event, 39);
  expect(await offered(event)).toMatchObject([{ state: 'on_sale', onlyLeft: null, maxQuantity: 11 }]);
  await buyTickets(stack, beto, event, 3);
  expect(await offered(event)).toMatchObject([{ onlyLeft: 8, maxQuantity: 8 }]);
});

test("types share the event's capacity", async () => {
  const event = await createEvent(stack, organizer, { capacity: 12, ticketTypes: [{}, { name: 'VIP' }] });
  await hold(ana, event, [4, 3]);
  expect(await offered(event)).toMatchObject([{ onlyLeft: 5 }, { onlyLeft: 5 }]);
  await expect(hold(beto, event, [3, 3])).rejects.toMatchObject({ code: 'SOLD_OUT', data: { left: 5 } });
  await hold(beto, event, [0, 5]);
  expect(await offered(event)).toMatchObject([{ state: 'sold_out' }, { state: 'sold_out' }]);
});

test('a buyer is not blocked by their own hold: the new one replaces it', async () => {
  const event = await createEvent(stack, organizer, { ticketTypes: [{ capacity: 5 }] });
  const first = await hold(ana, event, 5);
  expect(await offered(event, beto)).toMatchObject([{ state: 'sold_out' }]);
  expect(await ana.api.orders.offer({ id: event.id })).toMatchObject({
    openOrderId: first.id,
    ticketTypes: [{ maxQuantity: 5 }],
  });
  await hold(ana, event, 4);
  expect(await stockOf(event)).toMatchObject({ held: 4, sold: 0 });
  expect((await ana.api.orders.get({ id: first.id })).status).toBe('expired');
});

test('a refused hold leaves the earlier one standing', async () => {
  const event = await createEvent(stack, organizer, { ticketTypes: [{ capacity: 5 }] });
  const first = await hold(ana, event, 2);
  expect(await outcome(hold(ana, event, 6))).toBe('SOLD_OUT');
  expect((await ana.api.orders.get({ id: first.id })).status).toBe('pending');
  expect(await stockOf(event)).toMatchObject({ held: 2 });
});

test('a hold lasts 15 minutes', async () => {
  const event = await createEvent(stack, organizer);
  const order = await hold(ana, event, 3);
  expect(order.holdSecondsLeft).toBeGreaterThan(880);
  stack.clock.advance({ minutes: 14 });
  await stack.catchUp();
  expect(await stockOf(event)).toMatchObject({ held: 3 });
  stack.clock.advance({ minutes: 1 });
  expect(await outcome(ana.api.payments.checkout({ id: order.id, returnTo: 'web' }))).toBe('ORDER_CLOSED');
  await expect.poll(() => stockOf(event), { timeout: 30_000 }).toMatchObject({ held: 0 });
});

test('the limit per buyer counts across orders', async () => {
  const event = await createEvent(stack, organizer);
  await buyTickets(stack, ana, event, 7);
  await expect(hold(ana, event, 4)).rejects.toMatchObject({ code: 'BUYER_LIMIT_REACHED', data: { left: 3 } });
  expect(await ana.api.orders.offer({ id: event.id })).toMatchObject({
    buyerLimit: 10,
    allowance: 3,
    maxQuantity: 3,
  });
  expect(await outcome(hold(ana, event, 3))).toBe('OK');
});

test('nobody keeps seats unpaid for more than 45 minutes in two hours', async () => {
  const event = await createEvent(stack, organizer);
  const minutesGranted = [];
  for (let round = 0; round < 4; round++) {
    minutesGranted.push(Math.round((await hold(ana, event)).holdSecondsLeft / 60));
    stack.clock.advance({ minutes: 13 });
  }
  expect(minutesGranted).toEqual([15, 15, 15, 6]);
  const refused = await hold(ana, event).catch((error) => error);
  expect(refused.code).toBe('HOLD_TIME_USED_UP');
  expect(await outcome(hold(beto, event))).toBe('OK');
  stack.clock.advance({ seconds: refused.data.retryAfterSeconds - 120 });
  expect(await outcome(hold(ana, event))).toBe('HOLD_TIME_USED_UP');
  stack.clock.advance({ seconds: 120 });
  expect(await outcome(hold(ana, event))).toBe('OK');
});

test('a type sells only in its window, and nothing sells after the event', async () => {
  const ticketTypes = [{ salesStart: inHours(stack, 1), salesEnd: inHours(stack, 2) }, {}];
  const event = await createEvent(stack, organizer, {
    ticketTypes,
    startsAt: inHours(stack, 2),
    endsAt: inHours(stack, 3),
  });
  for (const [state, result] of [
    ['not_started', 'NOT_ON_SALE'],
    ['on_sale', 'OK'],
    ['ended', 'NOT_ON_SALE'],
  ]) {
    expect([(await offered(event))[0].state, await outcome(hold(ana, event))]).toEqual([state, result]);
    stack.clock.advance({ hours: 1 });
  }
  expect(await outcome(hold(ana, event, [0, 1]))).toBe('NOT_ON_SALE');
});

test("drafts, another event's types and another buyer's orders are out of reach", async () => {
  const [draft, event] = [
    await createEvent(stack, organizer, { draft: true }),
    await createEvent(stack, organizer),
  ];
  expect(await outcome(hold(ana, draft))).toBe('NOT_FOUND');
  expect(await outcome(offered(draft))).toBe('NOT_FOUND');
  expect(await outcome(hold(ana, { ...draft, id: event.id }))).toBe('NOT_ON_SALE');
  const { id } = await hold(ana, event);
  for (const call of [beto.api.orders.get, beto.api.payments.check, beto.api.payments.checkout]) {
    expect(await outcome(call({ id, returnTo: 'web' }))).toBe('NOT_FOUND');
  }
});

test('a hold is refused if the total is not the one shown', async () => {
  const event = await createEvent(stack, organizer);
  await organizer.api.events.saveTicketType({
    ...event.ticketTypes[0],
    eventId: event.id,
    priceCents: 1_200_000,
  });
  await expect(hold(ana, event, 2)).rejects.toMatchObject({
    code: 'TOTAL_CHANGED',
    data: { totalCents: 2_400_000 },
  });
  expect(await stockOf(event)).toMatchObject({ held: 0 });
});
