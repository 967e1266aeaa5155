import type { Discount, Offer, OrderItem } from '@wine/contract';
import { useAtomValue } from 'jotai';
import { personal } from '@/platform/account';

interface Cart {
  eventId: string;
  quantities: Record<string, number>;
  typedCode: string;
  discount: Discount | null;
}

/** Stored, so that it outlasts a sign-up or a trip to Mercado Pago. */
const cart = personal<Cart>('cart');

function cartFor(eventId: string, saved: Cart | null): Cart {
  return saved?.eventId === eventId ? saved : { eventId, quantities: {}, typedCode: '', discount: null };
}

export function useCart(eventId: string): Cart {
  return cartFor(eventId, useAtomValue(cart.atom));
}

export function changeCart(eventId: string, changes: Partial<Cart>): void {
  void cart.writer()({ ...cartFor(eventId, cart.get()), ...changes });
}

export function emptyCart(eventId: string): void {
  if (cart.get()?.eventId === eventId) void cart.writer()(null);
}

/** The chosen quantities, cut down to what can be had now. */
export function itemsOnOffer(offer: Offer, quantities: Cart['quantities']): OrderItem[] {
  let room = offer.maxQuantity;
  return offer.ticketTypes.flatMap(({ id, name, priceCents, maxQuantity }) => {
    const qty = Math.min(quantities[id] ?? 0, maxQuantity, room);
    room -= qty;
    return qty > 0 ? [{ ticketTypeId: id, name, qty, unitCents: priceCents }] : [];
  });
}
