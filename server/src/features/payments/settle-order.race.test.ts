import { beforeAll, expect, test } from 'vitest';
import { createEvent, createOrganizer, createUser, startCheckout } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { useStack } from '../../../test/use-stack';

const stack = useStack();
let urls;
beforeAll(async () => {
  urls = [stack.url, await stack.addServer()];
});

test('five webhooks, a poll and the recheck together issue four tickets and one message', {
  repeats: 4,
}, async () => {
  const [organizer, buyer] = [await createOrganizer(stack), await createUser(stack)];
  const event = await createEvent(stack, organizer);
  const { order, url } = await startCheckout(buyer, event, 4);
  const { payment } = await stack.mercadoPago.pay(url, 'approved', { notify: false });
  stack.clock.advance({ minutes: 2 });

  const [statuses] = await Promise.all([
    Promise.all([1, 2, 3, 4, 5].map(() => stack.mercadoPago.notify(payment.id))),
    createClient(urls[1], buyer.accessToken).payments.check({ id: order.id }),
    stack.catchUp(),
  ]);
  expect(statuses).toEqual([200, 200, 200, 200, 200]);
  expect((await buyer.api.tickets.mine({})).items).toHaveLength(4);
  expect(
    (await stack.mailsTo(buyer.email)).filter(({ subject }) => subject.startsWith('Your tickets')),
  ).toHaveLength(1);
  expect(await organizer.api.events.get({ id: event.id })).toMatchObject({ sold: 4, held: 0 });
});

test('two late approvals for the last seats: one gets them and the other is owed', {
  repeats: 4,
}, async () => {
  const event = await createEvent(stack, await createOrganizer(stack), { ticketTypes: [{ capacity: 2 }] });
  const late = [];
  for (const buyer of [await createUser(stack), await createUser(stack)]) {
    late.push({ buyer, ...(await startCheckout(buyer, event, 2)) });
    stack.clock.advance({ minutes: 16 });
    await stack.catchUp();
  }
  for (const { url } of late)
    await stack.mercadoPago.pay(url, 'approved', { evenIfExpired: true, notify: false });
  await Promise.all(
    late.map(({ buyer, order }, index) =>
      createClient(urls[index], buyer.accessToken).payments.check({ id: order.id }),
    ),
  );
  const orders = await Promise.all(late.map(({ buyer, order }) => buyer.api.orders.get({ id: order.id })));
  expect(orders.map(({ status, refundOwedCents }) => `${status} ${refundOwedCents}`).sort()).toEqual([
    'expired 2000000',
    'paid 0',
  ]);
});
