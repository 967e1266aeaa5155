import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../platform/context';
import type { OrderRow } from '../orders/buyer-orders';
import { askProvider } from './ask-provider';

const MINUTE = 60_000;
const GIVE_UP_AFTER = 72 * 60 * MINUTE;
const LAST_LOOK_BEFORE_EXPIRY = 10_000;
const BATCH_SIZE = 20;

/** Each minute while the hold lasts and once just before it ends, then ever more rarely for 72 hours. */
export function nextCheckAt(order: Pick<OrderRow, 'createdAt' | 'expiresAt'>, now: Date): Date | null {
  const age = now.getTime() - order.createdAt.getTime();
  if (age > GIVE_UP_AFTER) return null;
  const untilLastLook = order.expiresAt.getTime() - LAST_LOOK_BEFORE_EXPIRY - now.getTime();
  const sinceExpiry = now.getTime() - order.expiresAt.getTime();
  return new Date(
    now.getTime() + (untilLastLook > 0 ? Math.min(MINUTE, untilLastLook) : Math.max(MINUTE, sinceExpiry / 2)),
  );
}

/** Pushes their next check back first, so that another server skips them and a crash only delays them. */
function claimDueOrders({ db, clock }: Context): Promise<OrderRow[]> {
  const due = db
    .selectFrom('orders')
    .select('id')
    .where('nextCheckAt', '<=', clock.now())
    .orderBy('nextCheckAt')
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable('orders')
    .set({ nextCheckAt: addSeconds(clock.now(), 60) })
    .where('id', 'in', due)
    .returningAll()
    .execute();
}

async function recheck(ctx: Context, order: OrderRow): Promise<void> {
  let isAnswered = true;
  await askProvider(ctx, order.id, { search: true }).catch((error: unknown) => {
    isAnswered = false;
    ctx.log.warn({ err: error, orderId: order.id }, 'an order could not be rechecked');
  });
  // A paid order gets this one more look, which finds a second payment made by mistake.
  const next = isAnswered && order.status === 'paid' ? null : nextCheckAt(order, ctx.clock.now());
  await ctx.db.updateTable('orders').set({ nextCheckAt: next }).where('id', '=', order.id).execute();
}

/** Sales finish through this even if no webhook arrives and the buyer never returns. */
export async function recheckOrders(ctx: Context): Promise<void> {
  let orders: OrderRow[];
  do {
    orders = await claimDueOrders(ctx);
    await Promise.all(orders.map((order) => recheck(ctx, order)));
  } while (orders.length === BATCH_SIZE);
}
