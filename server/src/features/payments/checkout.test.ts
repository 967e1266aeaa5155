import { createHmac } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import {
  createEvent,
  createOrganizer,
  createUser,
  holdInput,
  linkSeller,
  startCheckout,
} from '../../../test/builders';
import { outcome, useStack } from '../../../test/use-stack';

const stack = useStack();
let organizer, buyer;
beforeAll(async () => {
  [organizer, buyer] = [await createOrganizer(stack), await createUser(stack)];
});
const preferenceOf = (order) =>
  stack.mercadoPago.books.preferences().find(({ external_reference }) => external_reference === order.id);
const statusOf = async ({ id }) => (await buyer.api.orders.get({ id })).status;

test("the preference is the seller's, carries our fee, takes no cash and ends with the hold", async () => {
  const { order } = await startCheckout(buyer, await createEvent(stack, organizer), 2);
  const preference = preferenceOf(order);
  expect(preference).toMatchObject({
    collector_id: organizer.collectorId,
    items: [{ quantity: 1, unit_price: 20_000, currency_id: 'ARS' }],
    marketplace_fee: 1000,
    binary_mode: true,
    expires: true,
    payment_methods: { excluded_payment_types: [{ id: 'ticket' }, { id: 'atm' }] },
    back_urls: { success: `${stack.url}/orders/${order.id}` },
  });
  expect(Date.parse(preference.expiration_date_to)).toBe(Date.parse(order.expiresAt));
});

test('a phone comes back through a page that reopens the app', async () => {
  const order = await buyer.api.orders.hold(holdInput(await createEvent(stack, organizer)));
  const { url } = await buyer.api.payments.checkout({ id: order.id, returnTo: 'app' });
  const { redirectUrl, payment } = await stack.mercadoPago.pay(url, 'approved');
  expect(await (await fetch(redirectUrl)).text()).toContain(
    `href="wineevents://orders/${order.id}?payment_id=${payment.id}"`,
  );
});

test('an outage keeps the hold for another try', async () => {
  const order = await buyer.api.orders.hold(holdInput(await createEvent(stack, organizer)));
  const checkout = () => outcome(buyer.api.payments.checkout({ id: order.id, returnTo: 'web' }));
  stack.mercadoPago.faults.failWith = 503;
  expect(await checkout()).toBe('PROVIDER_UNAVAILABLE');
  stack.mercadoPago.faults.failWith = null;
  expect(await checkout()).toBe('OK');
});

test('a refusal frees the seats', async () => {
  const unverified = await createUser(stack);
  await linkSeller(stack, unverified, { verified: false });
  const event = await createEvent(stack, unverified);
  expect(await outcome(startCheckout(buyer, event))).toBe('PROVIDER_REFUSED');
  expect((await unverified.api.events.get({ id: event.id })).held).toBe(0);
});

test('a revoked link pauses paid sales until the organizer links again', async () => {
  const seller = await createOrganizer(stack);
  const event = await createEvent(stack, seller, { ticketTypes: [{}, { priceCents: 0 }] });
  stack.mercadoPago.revoke(seller.collectorId);
  expect(await outcome(startCheckout(buyer, event))).toBe('PROVIDER_REFUSED');
  expect((await stack.api.orders.offer({ id: event.id })).ticketTypes).toMatchObject([
    { state: 'paused' },
    { state: 'on_sale' },
  ]);
  await linkSeller(stack, seller);
  expect(await outcome(startCheckout(buyer, event))).toBe('OK');
});

function notify(
  order,
  paymentId,
  { stamp = '1767000000', secret = stack.config.mercadoPago.webhookSecret } = {},
) {
  const signature = createHmac('sha256', secret)
    .update(`id:${paymentId};request-id:r1;ts:${stamp};`)
    .digest('hex');
  return fetch(`${preferenceOf(order).notification_url}&type=payment&data.id=${paymentId}`, {
    method: 'POST',
    headers: { 'x-request-id': 'r1', 'x-signature': `ts=${stamp},v1=${signature}` },
  });
}

test.each(['1767000000', '1767000000123'])(
  'a notice counts only with the right signature, stamped %s',
  async (stamp) => {
    const { order, url } = await startCheckout(buyer, await createEvent(stack, organizer));
    const { payment } = await stack.mercadoPago.pay(url, 'approved', { notify: false });
    expect((await notify(order, payment.id, { stamp, secret: 'a guess' })).status).toBe(401);
    expect(await statusOf(order)).toBe('pending');
    expect((await notify(order, payment.id, { stamp })).status).toBe(200);
    expect(await statusOf(order)).toBe('paid');
  },
);

test("another order's payment pays nothing, by notice or by return address", async () => {
  const paid = await startCheckout(buyer, await createEvent(stack, organizer));
  const { order } = await startCheckout(buyer, await createEvent(stack, organizer));
  const { payment } = await stack.mercadoPago.pay(paid.url, 'approved', { notify: false });
  await notify(order, payment.id);
  expect((await buyer.api.payments.check({ id: order.id, paymentId: String(payment.id) })).status).toBe(
    'pending',
  );
});

test.each(['topic=payment&id=1', 'type=merchant_order&data.id=1', ''])(
  'the notice ?%s is acknowledged',
  async (query) => {
    const response = await fetch(`${stack.url}/api/webhooks/mercado-pago?${query}`, {
      method: 'POST',
      body: new URLSearchParams({ a: '1' }),
    });
    expect(response.status).toBe(200);
  },
);
