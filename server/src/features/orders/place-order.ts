import type { HoldInput, Order } from '@wine/contract';
import { min } from 'date-fns/min';
import { createBatcher } from '../../platform/batches';
import { type Context, perServer } from '../../platform/context';
import type { Trx } from '../../platform/db';
import { notFound, type Refusal } from '../../platform/errors';
import { insertMany } from '../../platform/insert-many';
import { lockEvent } from '../events/event-lock';
import { issueTickets } from '../tickets/issue-tickets';
import { holdsSeats, type OrderRow, readBuyerOrders } from './buyer-orders';
import { decideHold, type HoldRequest } from './decide-hold';
import { findDiscount } from './find-discount';
import { Inventory } from './inventory';
import { readOrder, toOrder } from './read-order';
import { markReleased } from './release-holds';

type Placed = OrderRow & { eventTitle: string };

/** Decides each request in order of arrival, then writes them all at once. */
async function placeBatch(
  ctx: Context,
  trx: Trx,
  eventId: string,
  requests: HoldRequest[],
): Promise<(Placed | Refusal)[]> {
  await lockEvent(trx, eventId);
  const earlier = await readBuyerOrders(
    trx,
    eventId,
    requests.map(({ userId }) => userId),
  );
  const inventory = await Inventory.load(
    trx,
    eventId,
    requests.map(({ discountCodeId }) => discountCodeId),
  );
  if (!inventory || inventory.event.status === 'draft') return requests.map(notFound);

  const now = ctx.clock.now();
  const created: OrderRow[] = [];
  const replaced: OrderRow[] = [];
  const outcomes = requests.map((request) => {
    const own = [...earlier, ...created].filter(({ userId }) => userId === request.userId);
    const repeated = own.find(({ idempotencyKey }) => idempotencyKey === request.idempotencyKey);
    if (repeated) return repeated;

    const open = own.find(holdsSeats);
    if (open) inventory.move(open, 'held', 'free');
    const order = decideHold(request, own, { inventory, config: ctx.config, now });
    if (order instanceof Error) {
      if (open) inventory.move(open, 'free', 'held');
      return order;
    }
    if (open)
      replaced.push(Object.assign(open, { status: 'expired', expiresAt: min([open.expiresAt, now]) }));
    inventory.move(order, 'free', order.status === 'paid' ? 'sold' : 'held');
    created.push(order);
    return order;
  });

  if (created.length > 0) await insertMany(trx, 'orders', created).execute();
  await markReleased(trx, replaced, now);
  await inventory.save(trx);
  await issueTickets(
    ctx,
    trx,
    eventId,
    created.filter(({ status }) => status === 'paid'),
  );
  return outcomes.map((outcome) =>
    outcome instanceof Error ? outcome : { ...outcome, eventTitle: inventory.event.title },
  );
}

const holdQueue = perServer((ctx) =>
  createBatcher<HoldRequest, Placed>((eventId, requests) =>
    ctx.db.transaction().execute((trx) => placeBatch(ctx, trx, eventId, requests)),
  ),
);

export async function placeOrder(
  ctx: Context,
  userId: string,
  { code, ...input }: HoldInput,
): Promise<Order> {
  const discount = code ? await findDiscount(ctx, userId, input.eventId, code) : null;
  const order = await holdQueue(ctx)(input.eventId, {
    ...input,
    userId,
    discountCodeId: discount?.id ?? null,
  });
  // Only a repeated request can meet an order that has been to checkout, and so may have payments.
  if (order.checkoutUrl) return readOrder(ctx, userId, order.id);
  return toOrder(ctx.clock, { ...order, paymentInProcess: false, refundOwedCents: 0 });
}
