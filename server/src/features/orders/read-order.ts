import { type Order, priceOrder } from '@wine/contract';
import { sql } from 'kysely';
import { type Clock, secondsUntil } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/errors';
import { holdsSeats, type OrderRow } from './buyer-orders';

/** The statuses in which Mercado Pago has yet to decide. */
export const UNDECIDED_STATUSES = ['pending', 'in_process', 'authorized'];

export function toOrder(
  clock: Clock,
  row: OrderRow & Pick<Order, 'eventTitle' | 'paymentInProcess' | 'refundOwedCents'>,
): Order {
  const { subtotalCents } = priceOrder(row.items, null, 0);
  const holdSecondsLeft = holdsSeats(row) ? secondsUntil(row.expiresAt, clock.now()) : 0;
  return {
    ...row,
    // To the buyer it is over at once, not when the sweep gets to it.
    status: holdsSeats(row) && holdSecondsLeft === 0 ? 'expired' : row.status,
    subtotalCents,
    discountCents: subtotalCents - row.totalCents,
    expiresAt: clock.format(row.expiresAt),
    holdSecondsLeft,
  };
}

export async function readOrder(ctx: Context, userId: string, id: string): Promise<Order> {
  const row = await ctx.db
    .selectFrom('orders')
    .innerJoin('events', 'events.id', 'orders.eventId')
    .selectAll('orders')
    .select([
      'events.title as eventTitle',
      sql<boolean>`exists (
        select from payments where order_id = orders.id and matches_order and status in (${sql.join(UNDECIDED_STATUSES)})
      )`.as('paymentInProcess'),
      sql<number>`(
        select coalesce(sum(refunds.amount_cents), 0) from refunds join payments on payments.id = payment_id where order_id = orders.id
      )`.as('refundOwedCents'),
    ])
    .where('orders.id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  return toOrder(ctx.clock, row);
}
