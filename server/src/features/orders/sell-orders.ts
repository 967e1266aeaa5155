import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db';
import { issueTickets } from '../tickets/issue-tickets';
import { allowanceOf, holdsSeats, type OrderRow, readBuyerOrders } from './buyer-orders';
import { countSeats, hasUseLeft, Inventory } from './inventory';

/** An order whose hold has ended needs its seats, its code's use and the buyer's allowance again, all together. */
function fitsAgain(order: OrderRow, inventory: Inventory, buyerOrders: OrderRow[]): boolean {
  const code = inventory.codes.get(order.discountCodeId ?? '');
  return (
    inventory.shortfall(order.items) === null &&
    (!code || hasUseLeft(code)) &&
    countSeats(order.items) <= allowanceOf(buyerOrders, inventory.event.buyerLimit)
  );
}

/** Turns unpaid orders into tickets, and returns those that could still be honoured. The caller holds the event's lock. */
export async function sellOrders(
  ctx: Context,
  trx: Trx,
  eventId: string,
  orders: OrderRow[],
): Promise<Set<OrderRow>> {
  const sold = new Set<OrderRow>();
  const late = orders.filter((order) => !holdsSeats(order));
  if (orders.length === 0) return sold;
  const inventory = await Inventory.load(
    trx,
    eventId,
    late.map(({ discountCodeId }) => discountCodeId),
  );
  if (!inventory?.isOn(ctx.clock.now())) return sold;
  const lateBuyersOrders =
    late.length > 0
      ? await readBuyerOrders(
          trx,
          eventId,
          late.map(({ userId }) => userId),
        )
      : [];

  for (const order of orders) {
    const isHeld = holdsSeats(order);
    if (
      !isHeld &&
      !fitsAgain(
        order,
        inventory,
        lateBuyersOrders.filter(({ userId }) => userId === order.userId),
      )
    )
      continue;
    if (!isHeld) lateBuyersOrders.push({ ...order, status: 'paid' });
    inventory.move(order, isHeld ? 'held' : 'free', 'sold');
    sold.add(order);
  }
  if (sold.size === 0) return sold;
  await inventory.save(trx);
  await trx
    .updateTable('orders')
    .set({ status: 'paid' })
    .where(
      'id',
      'in',
      [...sold].map(({ id }) => id),
    )
    .execute();
  await issueTickets(ctx, trx, eventId, [...sold]);
  return sold;
}
