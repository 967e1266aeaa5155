import { randomUUID } from 'node:crypto';
import { type HoldInput, type OrderItem, percentOf, priceOrder } from '@wine/contract';
import type { Config } from '../../platform/config';
import { type Refusal, refusal } from '../../platform/errors';
import { allowanceOf, holdsSeats, nextHold, type OrderRow } from './buyer-orders';
import { discountRefusal } from './find-discount';
import { countSeats, type Inventory } from './inventory';

export interface HoldRequest extends Omit<HoldInput, 'code'> {
  userId: string;
  discountCodeId: string | null;
}

/** The order that a request earns, or why not. The inventory must count the buyer's open hold as free. */
export function decideHold(
  request: HoldRequest,
  buyerOrders: OrderRow[],
  { inventory, config, now }: { inventory: Inventory; config: Config; now: Date },
): OrderRow | Refusal {
  const items: OrderItem[] = [];
  for (const { ticketTypeId, qty } of request.items) {
    const type = inventory.types.get(ticketTypeId);
    if (!type || !['on_sale', 'sold_out'].includes(inventory.stateOf(type, now)))
      return refusal('NOT_ON_SALE');
    items.push({ ticketTypeId, name: type.name, qty, unitCents: type.priceCents });
  }
  const allowance = allowanceOf(
    buyerOrders.filter((order) => !holdsSeats(order)),
    inventory.event.buyerLimit,
  );
  if (countSeats(items) > allowance) return refusal('BUYER_LIMIT_REACHED', { left: allowance });
  const shortfall = inventory.shortfall(items);
  if (shortfall) return refusal('SOLD_OUT', shortfall);

  const code = request.discountCodeId === null ? null : inventory.codes.get(request.discountCodeId);
  if (code === undefined) return refusal('DISCOUNT_UNKNOWN');
  const refused = code && discountRefusal(code, now);
  if (refused) return refused;

  const { totalCents } = priceOrder(items, code, config.minimumChargeCents);
  if (totalCents !== request.totalCents) return refusal('TOTAL_CHANGED', { totalCents });
  const hold = totalCents === 0 ? { expiresAt: now } : nextHold(buyerOrders, now);
  if ('retryAfterSeconds' in hold) return refusal('HOLD_TIME_USED_UP', hold);

  const { eventId, userId, idempotencyKey, discountCodeId } = request;
  return {
    id: randomUUID(),
    eventId,
    userId,
    idempotencyKey,
    items,
    discountCodeId,
    code: code?.code ?? null,
    totalCents,
    feeCents: percentOf(totalCents, config.feePercent),
    status: totalCents === 0 ? 'paid' : 'pending',
    createdAt: now,
    expiresAt: hold.expiresAt,
    sellerAccountId: null,
    checkoutUrl: null,
    nextCheckAt: null,
  };
}
