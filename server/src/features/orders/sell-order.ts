import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db';
import { issueTickets } from '../tickets/issue-tickets';
import { allowanceOf, holdsSeats, type OrderRow, readBuyerOrders } from './buyer-orders';
import { countSeats, hasUseLeft, Inventory } from './inventory';

/** An order whose hold has ended needs its seats, its code's use and the buyer's allowance again, all together. */
async function fitsAgain(trx: Trx, inventory: Inventory, order: OrderRow): Promise<boolean> {
  const buyerOrders = await readBuyerOrders(trx, order.eventId, [order.userId]);
  const code = inventory.codes.get(order.discountCodeId ?? '');
  return (
    inventory.shortfall(order.items) === null &&
    (!code || hasUseLeft(code)) &&
    countSeats(order.items) <= allowanceOf(buyerOrders, inventory.event.buyerLimit)
  );
}

/** Turns an unpaid order into tickets; false if it can no longer be honoured. The caller holds the event's lock. */
export async function sellOrder(ctx: Context, trx: Trx, order: OrderRow): Promise<boolean> {
  const isHeld = holdsSeats(order);
  const inventory = await Inventory.load(trx, order.eventId, isHeld ? [] : [order.discountCodeId]);
  if (!inventory?.isOn(ctx.clock.now())) return false;
  if (!isHeld && !(await fitsAgain(trx, inventory, order))) return false;
  inventory.move(order, isHeld ? 'held' : 'free', 'sold');
  await inventory.save(trx);
  await trx.updateTable('orders').set({ status: 'paid' }).where('id', '=', order.id).execute();
  await issueTickets(ctx, trx, order.eventId, [order]);
  return true;
}
