import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db';
import { lockEvent } from '../events/event-lock';
import { holdingSeats } from './buyer-orders';
import { Inventory } from './inventory';

/** The caller holds the event's lock, and frees the seats in its inventory. */
export async function markReleased(trx: Trx, orders: { id: string }[], now: Date): Promise<void> {
  if (orders.length === 0) return;
  await trx
    .updateTable('orders')
    .set({ status: 'expired', expiresAt: sql`least(expires_at, ${now})` })
    .where('id', '=', sql<string>`any(${orders.map(({ id }) => id)}::uuid[])`)
    .execute();
}

/** Frees one order's hold, or with no id every hold of the event whose time is up. */
export function releaseHolds(ctx: Context, eventId: string, orderId?: string): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    await lockEvent(trx, eventId);
    const now = ctx.clock.now();
    const orders = await trx
      .selectFrom('orders')
      .select(['id', 'items', 'discountCodeId'])
      .where('eventId', '=', eventId)
      .where(holdingSeats)
      .where((eb) => (orderId ? eb('id', '=', orderId) : eb('expiresAt', '<=', now)))
      .execute();
    const inventory = await Inventory.load(trx, eventId);
    for (const order of orders) inventory?.move(order, 'held', 'free');
    await markReleased(trx, orders, now);
    await inventory?.save(trx);
  });
}

export async function releaseExpiredHolds(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('orders')
    .select('eventId')
    .distinct()
    .where(holdingSeats)
    .where('expiresAt', '<=', ctx.clock.now())
    .execute();
  for (const { eventId } of due) {
    await releaseHolds(ctx, eventId).catch((error: unknown) =>
      ctx.log.error({ err: error, eventId }, 'holds were not released'),
    );
  }
}
