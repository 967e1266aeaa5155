import { type Offer, onlyLeft, seatsLeft } from '@wine/contract';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/errors';
import { allowanceOf, holdsSeats, readBuyerOrders } from './buyer-orders';
import { Inventory } from './inventory';

export async function readOffer(
  { db, clock }: Context,
  userId: string | null,
  eventId: string,
): Promise<Offer> {
  const inventory = await Inventory.load(db, eventId);
  if (!inventory?.event.endsAt || inventory.event.status === 'draft') throw notFound();
  const { event } = inventory;
  const { endsAt } = inventory.event;
  const now = clock.now();
  const orders = userId ? await readBuyerOrders(db, eventId, [userId]) : [];
  const open = orders.find(holdsSeats);
  if (open) inventory.move(open, 'held', 'free');
  const allowance = allowanceOf(
    orders.filter((order) => order !== open),
    event.buyerLimit,
  );

  const ticketTypes = [...inventory.types.values()].map((type) => {
    const state = inventory.stateOf(type, now);
    return {
      ...type,
      state,
      salesStart: clock.format(type.salesStart),
      salesEnd: clock.format(type.salesEnd && type.salesEnd < endsAt ? type.salesEnd : endsAt),
      onlyLeft: state === 'on_sale' ? onlyLeft(type, event) : null,
      maxQuantity: state === 'on_sale' ? Math.min(allowance, seatsLeft(type, event)) : 0,
    };
  });
  return {
    ticketTypes,
    maxQuantity: Math.min(allowance, seatsLeft(event)),
    buyerLimit: event.buyerLimit,
    allowance,
    openOrderId: open && now < open.expiresAt ? open.id : null,
  };
}
