import { type Discount, discountCodeKey } from '@wine/contract';
import { type AttemptLimit, returnAttempt, spendAttempt } from '../../platform/attempts';
import type { Context } from '../../platform/context';
import { type Refusal, refusal } from '../../platform/errors';
import type { Row } from '../../platform/tables';
import { holdsSeats, readBuyerOrders } from './buyer-orders';
import { hasUseLeft } from './inventory';

type Code = Row<'discountCodes'>;

const wrongCodes: AttemptLimit = { name: 'discount codes', max: 10, windowSeconds: 10 * 60 };

/** Every lookup by a code's text comes through here, so holds are no way around the limit on guessing. */
export async function findDiscount(
  ctx: Context,
  userId: string,
  eventId: string,
  text: string,
): Promise<Code> {
  await spendAttempt(ctx, wrongCodes, userId);
  const code = await ctx.db
    .selectFrom('discountCodes')
    .innerJoin('events', 'events.id', 'discountCodes.eventId')
    .selectAll('discountCodes')
    .where('eventId', '=', eventId)
    .where('key', '=', discountCodeKey(text))
    .where('events.status', '=', 'published')
    .executeTakeFirstOrThrow(() => refusal('DISCOUNT_UNKNOWN'));
  await returnAttempt(ctx, wrongCodes, userId);
  return code;
}

export function discountRefusal(code: Code, now: Date): Refusal | null {
  if (code.expiresAt && code.expiresAt <= now) return refusal('DISCOUNT_EXPIRED');
  return hasUseLeft(code) ? null : refusal('DISCOUNT_USED_UP');
}

export async function checkDiscount(
  ctx: Context,
  userId: string,
  eventId: string,
  text: string,
): Promise<Discount> {
  const code = await findDiscount(ctx, userId, eventId, text);
  const orders = await readBuyerOrders(ctx.db, eventId, [userId]);
  const ownUses = orders.filter((order) => holdsSeats(order) && order.discountCodeId === code.id).length;
  const refused = discountRefusal({ ...code, used: code.used - ownUses }, ctx.clock.now());
  if (refused) throw refused;
  return code;
}
