import {
  type DiscountCodeInput,
  discountCodeKey,
  discountCodeProblems,
  limits,
  type OwnEvent,
} from '@wine/contract';
import { parseInstant } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { notFound, refusal, refuseProblems } from '../../platform/errors';
import type { EventPart } from './edit-ticket-type';
import { changeOwnEvent } from './own-event';

export function saveDiscountCode(
  ctx: Context,
  organizerId: string,
  { eventId, id, ...input }: DiscountCodeInput & EventPart,
): Promise<OwnEvent> {
  const key = discountCodeKey(input.code);
  return changeOwnEvent(ctx, organizerId, eventId, async (trx, { discountCodes }) => {
    const before = discountCodes.find((code) => code.id === id);
    refuseProblems('INVALID_INPUT', {
      ...discountCodeProblems(input),
      ...(discountCodes.some((other) => other !== before && discountCodeKey(other.code) === key) && {
        code: 'repeated',
      }),
      ...(before && input.maxUses !== null && input.maxUses < before.used && { maxUses: 'below_taken' }),
      ...(!before && discountCodes.length >= limits.discountCodesPerEvent && { code: 'too_many' }),
    });
    const columns = { ...input, key, expiresAt: parseInstant(input.expiresAt) };
    await trx
      .insertInto('discountCodes')
      .values({ id, eventId, ...columns })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(columns).where('discountCodes.eventId', '=', eventId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
  });
}

export function removeDiscountCode(
  ctx: Context,
  organizerId: string,
  { eventId, id }: EventPart,
): Promise<OwnEvent> {
  return changeOwnEvent(ctx, organizerId, eventId, async (trx) => {
    const order = await trx
      .selectFrom('orders')
      .select('id')
      .where('discountCodeId', '=', id)
      .where('eventId', '=', eventId)
      .limit(1)
      .executeTakeFirst();
    if (order) throw refusal('HAS_ORDERS');
    await trx.deleteFrom('discountCodes').where('id', '=', id).where('eventId', '=', eventId).execute();
  });
}
