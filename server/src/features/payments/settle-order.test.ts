import { beforeAll, expect, test } from 'vitest';
import {
  buyTickets,
  createEvent,
  createOrganizer,
  createUser,
  holdInput,
  inHours,
  linkSeller,
  startCheckout,
} from '../../../test/builders';
import { useStack } from '../../../test/use-stack';
import { settleOrder } from './settle-order';

const stack = useStack();
let organizer, rival;
beforeAll(async () => {
  [organizer, rival] = [await createOrganizer(stack), await createUser(stack)];
});

async function openCheckout(options, quantity = 2, code = undefined, seller = organizer) {
  const [buyer, event] = [await createUser(stack), await createEvent(stack, seller, options)];
  const { order, url } = await startCheckout(buyer, event, quantity, code);
  return {
    buyer,
    event,
    order,
    pay: async (...args) => (await stack.mercadoPago.pay(url, ...args)).payment,
    poll: (paymentId) => buyer.api.payments.check({ id: order.id, paymentId }),
    read: async () => ({
      ...(await buyer.api.orders.get({ id: order.id })),
      tickets: (await buyer.api.tickets.mine({})).items.filter(({ orderId }) => orderId === order.id).length,
    }),
  };
}

async function pass(time) {
  stack.clock.advance(time);
  await stack.catchUp();
}

test('an approval issues the tickets and one mail, however often it is announced', async () => {
  const { buyer, pay, read } = await openCheckout();
  expect(await read()).toMatchObject({ status: 'pending', tickets: 0 });
  const payment = await pay('approved');
  await stack.mercadoPago.notify(payment.id);
  await pass({ minutes: 20 });
  expect(await read()).toMatchObject({ status: 'paid', tickets: 2, refundOwedCents: 0 });
  expect(
    (await stack.mailsTo(buyer.email)).filter(({ subject }) => subject.startsWith('Your tickets')),
  ).toHaveLength(1);
});

test('with no webhook and no poll, the recheck pays the order before its seats go', async () => {
  const { pay, read } = await openCheckout();
  await pass({ minutes: 2 });
  await pay('approved', { notify: false });
  await pass({ minutes: 1 });
  expect(await read()).toMatchObject({ status: 'paid', tickets: 2 });
});

test('the poll finds a payment that search does not list yet', async () => {
  const { pay, poll } = await openCheckout();
  stack.mercadoPago.faults.hideFromSearch = true;
  const payment = await pay('approved', { notify: false });
  expect((await poll()).status).toBe('pending');
  expect((await poll(String(payment.id))).status).toBe('paid');
});

test('a rejection keeps the seats, and the next try starts clean and pays', async () => {
  const { buyer, order, event, pay, poll, read } = await openCheckout();
  const rejected = await pay('rejected');
  expect((await poll()).status).toBe('failed');
  expect((await organizer.api.events.get({ id: event.id })).held).toBe(2);
  await buyer.api.payments.checkout({ id: order.id, returnTo: 'web' });
  expect((await poll()).status).toBe('pending');
  await pay('approved');
  await stack.mercadoPago.notify(rejected.id);
  expect(await read()).toMatchObject({ status: 'paid', tickets: 2 });
});

test('an unreachable provider shows pending, never failed', async () => {
  const { pay, poll } = await openCheckout();
  await pay('rejected');
  await pay('approved', { notify: false });
  stack.mercadoPago.faults.failWith = 504;
  expect((await poll()).status).toBe('pending');
});

test('a payment under review issues nothing until it is approved', async () => {
  const { pay, read } = await openCheckout();
  const payment = await pay('in_process');
  expect(await read()).toMatchObject({ status: 'pending', paymentInProcess: true, tickets: 0 });
  await stack.mercadoPago.updatePayment(payment.id, 'approved');
  expect(await read()).toMatchObject({ status: 'paid', paymentInProcess: false, tickets: 2 });
});

test.each([
  ['too little', { amount: 19_999.99 }, 1_999_999],
  ['too much', { amount: 20_000.01 }, 2_000_001],
  ['another currency', { currency: 'CLP' }, 0],
  ['another reference', { externalReference: 'something-else' }, 0],
])('%s issues nothing', async (_name, options, refundOwedCents) => {
  const { pay, read } = await openCheckout();
  await pay('approved', options);
  await pass({ minutes: 16 });
  await pass({ minutes: 2 });
  expect(await read()).toMatchObject({ status: 'expired', tickets: 0, refundOwedCents });
});

test('a payment that someone else collected issues nothing', async () => {
  const { order, read } = await openCheckout();
  const payment = {
    id: '77',
    status: 'approved',
    reference: order.id,
    amountCents: order.totalCents,
    currency: 'ARS',
    collectorId: '666',
    updatedAt: new Date(),
  };
  await settleOrder(stack.ctx, { ...order, collectorId: String(organizer.collectorId) }, [payment]);
  expect(await read()).toMatchObject({ status: 'pending', tickets: 0 });
});

test('two parts pay an order, and a surplus payment is owed back', async () => {
  const { pay, read } = await openCheckout();
  await pay('approved', { amount: 15_000 });
  await pay('approved', { amount: 5000 });
  await pay('approved');
  expect(await read()).toMatchObject({ status: 'paid', tickets: 2, refundOwedCents: 2_000_000 });
});

test('an order is settled with the account that it was opened with', async () => {
  const seller = await createOrganizer(stack);
  const { pay, read } = await openCheckout({}, 2, undefined, seller);
  await linkSeller(stack, seller);
  await pay('approved');
  expect((await read()).status).toBe('paid');
});

test('a late approval takes the seats again if they are free', async () => {
  const { pay, read } = await openCheckout({ codes: [{ maxUses: 1 }] }, 2, 'VINO20');
  await pass({ minutes: 16 });
  expect((await read()).status).toBe('expired');
  await pay('approved', { evenIfExpired: true });
  expect(await read()).toMatchObject({ status: 'paid', tickets: 2, refundOwedCents: 0 });
});

test.each([
  [
    'the seats are',
    () => ({ ticketTypes: [{ capacity: 3 }] }),
    ({ event }) => buyTickets(stack, rival, event, 2),
  ],
  [
    "the code's use is",
    () => ({ codes: [{ maxUses: 1 }] }),
    ({ event }) => buyTickets(stack, rival, event, 1, 'VINO20'),
  ],
  [
    "the buyer's allowance is",
    () => ({ buyerLimit: 3 }),
    ({ event, buyer }) => buyer.api.orders.hold(holdInput(event, 2)),
  ],
  [
    'the event is',
    () => ({ startsAt: inHours(stack, 1), endsAt: inHours(stack, 2) }),
    () => pass({ hours: 2 }),
  ],
])('a late approval is owed back, once, if %s gone', async (_name, options, meanwhile) => {
  const checkout = await openCheckout({ codes: [{}], ...options() }, 2, 'VINO20');
  await pass({ minutes: 16 });
  await meanwhile(checkout);
  const payment = await checkout.pay('approved', { evenIfExpired: true });
  await stack.mercadoPago.notify(payment.id);
  await pass({ hours: 1 });
  expect(await checkout.read()).toMatchObject({ status: 'expired', tickets: 0, refundOwedCents: 1_600_000 });
});
