import * as v from 'valibot';
import { ById, Id, integer, ReturnTo } from '../fields';
import { limits } from '../limits';
import { userRoute, visitorRoute } from '../route';
import { DiscountCodeText, DiscountKind } from './events';

export const OfferedTicketType = v.object({
  id: v.string(),
  name: v.string(),
  priceCents: v.number(),
  /** `paused`: a paid type whose organizer has no working payment account. */
  state: v.picklist(['on_sale', 'sold_out', 'not_started', 'ended', 'paused']),
  salesStart: v.nullable(v.string()),
  salesEnd: v.string(),
  /** The N of "Only N left"; null while there are plenty. */
  onlyLeft: v.nullable(v.number()),
  maxQuantity: v.number(),
});
export type OfferedTicketType = v.InferOutput<typeof OfferedTicketType>;

/** What this caller can buy now. Seats in their own open hold count as free, since a new hold replaces it. */
export const Offer = v.object({
  ticketTypes: v.array(OfferedTicketType),
  /** Across all types: the lesser of the event's free seats and `allowance`. */
  maxQuantity: v.number(),
  buyerLimit: v.number(),
  /** `buyerLimit` less what the caller has bought. */
  allowance: v.number(),
  openOrderId: v.nullable(v.string()),
});
export type Offer = v.InferOutput<typeof Offer>;

export const Discount = v.object({ code: v.string(), kind: DiscountKind, value: v.number() });
export type Discount = v.InferOutput<typeof Discount>;

export const OrderItem = v.object({
  ticketTypeId: v.string(),
  name: v.string(),
  qty: v.number(),
  unitCents: v.number(),
});
export type OrderItem = v.InferOutput<typeof OrderItem>;

/** `failed` means the last attempt was rejected: the seats stay held, and the buyer may try again. */
export const OrderStatus = v.picklist(['pending', 'paid', 'failed', 'expired', 'refunded']);
export type OrderStatus = v.InferOutput<typeof OrderStatus>;

export const Order = v.object({
  id: v.string(),
  eventId: v.string(),
  eventTitle: v.string(),
  status: OrderStatus,
  items: v.array(OrderItem),
  code: v.nullable(v.string()),
  subtotalCents: v.number(),
  discountCents: v.number(),
  totalCents: v.number(),
  expiresAt: v.string(),
  /** Count down from this, since a phone's clock may be wrong. */
  holdSecondsLeft: v.number(),
  /** Mercado Pago is still deciding on a payment. */
  paymentInProcess: v.boolean(),
  /** Money that was taken but bought no ticket. */
  refundOwedCents: v.number(),
});
export type Order = v.InferOutput<typeof Order>;

export const HoldInput = v.object({
  eventId: Id,
  /** Made up by the caller; sending it again returns the same order. */
  idempotencyKey: Id,
  items: v.pipe(
    v.array(v.object({ ticketTypeId: Id, qty: integer(1, limits.ticketsPerBuyer) })),
    v.nonEmpty('required'),
    v.maxLength(limits.ticketTypesPerEvent, 'too_many'),
    v.check((items) => new Set(items.map((item) => item.ticketTypeId)).size === items.length, 'repeated'),
  ),
  code: v.nullish(DiscountCodeText),
  /** The total that the buyer was shown. */
  totalCents: integer(0, limits.priceCents * limits.ticketsPerBuyer),
});
export type HoldInput = v.InferOutput<typeof HoldInput>;

export const orders = {
  offer: visitorRoute('GET', '/events/{id}/offer', "An event's ticket types and what is left")
    .input(ById)
    .output(Offer),
  checkCode: userRoute('POST', '/events/{eventId}/check-code', 'Look up a discount code')
    .input(v.object({ eventId: Id, code: DiscountCodeText }))
    .output(Discount),
  hold: userRoute(
    'POST',
    '/orders',
    "Hold seats, replacing the buyer's open hold; a total of 0 issues tickets",
  )
    .input(HoldInput)
    .output(Order),
  get: userRoute('GET', '/orders/{id}', 'One of my orders, as last known').input(ById).output(Order),
};

/** The app's screen that a checkout comes back to. */
export function orderScreen(orderId: string): string {
  return `/orders/${orderId}`;
}

export const payments = {
  checkout: userRoute('POST', '/orders/{id}/checkout', "The address of an open order's Mercado Pago checkout")
    .input(v.object({ id: Id, returnTo: ReturnTo }))
    .output(v.object({ url: v.string() })),
  check: userRoute('POST', '/orders/{id}/check', 'Ask Mercado Pago about an order and settle it')
    .input(
      v.object({
        id: Id,
        /** From the return address: finds a payment that search does not list yet. */
        paymentId: v.optional(v.pipe(v.string(), v.regex(/^\d{1,19}$/, 'invalid'))),
      }),
    )
    .output(Order),
};
