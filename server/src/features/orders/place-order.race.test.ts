import { beforeAll, expect, test } from 'vitest';
import { buyTickets, createEvent, createOrganizer, createUser, holdInput } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { tally, useStack } from '../../../test/use-stack';

const stack = useStack();
let organizer, buyers, urls;
beforeAll(async () => {
  organizer = await createOrganizer(stack);
  buyers = await Promise.all(Array.from({ length: 20 }, () => createUser(stack)));
  // One server's queue would put its own requests in order; the lock is for the others.
  urls = [stack.url, await stack.addServer(), await stack.addServer(), await stack.addServer()];
});
const holdAt = (index, buyer, input) =>
  createClient(urls[index % urls.length], buyer.accessToken).orders.hold(input);
const ROUNDS = { repeats: 4 };

test('the last two seats go to one of twenty buyers', ROUNDS, async () => {
  const event = await createEvent(stack, organizer, { buyerLimit: 22, ticketTypes: [{ capacity: 24 }] });
  await buyTickets(stack, organizer, event, 22);
  expect(await tally(buyers.map((buyer, index) => holdAt(index, buyer, holdInput(event, 2))))).toEqual({
    OK: 1,
    SOLD_OUT: 19,
  });
  expect((await organizer.api.events.get({ id: event.id })).ticketTypes).toMatchObject([
    { sold: 22, held: 2 },
  ]);
});

test("two types cannot overrun the event's capacity together", ROUNDS, async () => {
  const event = await createEvent(stack, organizer, { capacity: 3, ticketTypes: [{}, {}] });
  const holds = buyers.map((buyer, index) =>
    holdAt(index, buyer, holdInput(event, index % 2 ? [1, 0] : [0, 1])),
  );
  expect(await tally(holds)).toEqual({ OK: 3, SOLD_OUT: 17 });
});

test('a one-use code goes to one of twenty buyers', ROUNDS, async () => {
  const event = await createEvent(stack, organizer, { codes: [{ maxUses: 1 }] });
  expect(
    await tally(buyers.map((buyer, index) => holdAt(index, buyer, holdInput(event, 1, 'VINO20')))),
  ).toEqual({ OK: 1, DISCOUNT_USED_UP: 19 });
});

test('parallel free orders cannot pass the limit per buyer', ROUNDS, async () => {
  const event = await createEvent(stack, organizer, { buyerLimit: 4, ticketTypes: [{ priceCents: 0 }] });
  expect(await tally(buyers.map((_, index) => holdAt(index, buyers[0], holdInput(event, 3))))).toEqual({
    OK: 1,
    BUYER_LIMIT_REACHED: 19,
  });
});

test('parallel holds of one buyer leave one', ROUNDS, async () => {
  const event = await createEvent(stack, organizer);
  expect(await tally(buyers.map((_, index) => holdAt(index, buyers[0], holdInput(event, 2))))).toEqual({
    OK: 20,
  });
  expect((await organizer.api.events.get({ id: event.id })).held).toBe(2);
});

test('impatient taps with a slow provider make one order, one hold and one checkout', async () => {
  const event = await createEvent(stack, organizer);
  const input = holdInput(event, 2);
  stack.mercadoPago.faults.delayMs = 3000;
  const taps = await Promise.all(
    urls.map(async (_, index) => {
      const { id } = await holdAt(index, buyers[0], input);
      return `${id} ${(await buyers[0].api.payments.checkout({ id, returnTo: 'web' })).url}`;
    }),
  );
  expect(new Set(taps).size).toBe(1);
  expect((await organizer.api.events.get({ id: event.id })).held).toBe(2);
});
