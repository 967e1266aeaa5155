import { limits, type OwnEvent, type TicketTypeInput, ticketTypeProblems } from '@wine/contract';
import { parseInstant } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { notFound, refusal, refuseProblems } from '../../platform/errors';
import { changeOwnEvent, requireSellerFor } from './own-event';

export interface EventPart {
  eventId: string;
  id: string;
}

export function saveTicketType(
  ctx: Context,
  organizerId: string,
  { eventId, id, ...input }: TicketTypeInput & EventPart,
): Promise<OwnEvent> {
  return changeOwnEvent(ctx, organizerId, eventId, async (trx, event) => {
    const before = event.ticketTypes.find((type) => type.id === id);
    refuseProblems('INVALID_INPUT', {
      ...ticketTypeProblems(input, ctx.config.minimumChargeCents),
      ...(before && input.capacity < before.sold + before.held && { capacity: 'below_taken' }),
      ...(!before && event.ticketTypes.length >= limits.ticketTypesPerEvent && { name: 'too_many' }),
    });
    if (event.status === 'published') await requireSellerFor(trx, organizerId, [input]);
    const columns = {
      ...input,
      salesStart: parseInstant(input.salesStart),
      salesEnd: parseInstant(input.salesEnd),
    };
    await trx
      .insertInto('ticketTypes')
      .values({ id, eventId, ...columns })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(columns).where('ticketTypes.eventId', '=', eventId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
  });
}

export function removeTicketType(
  ctx: Context,
  organizerId: string,
  { eventId, id }: EventPart,
): Promise<OwnEvent> {
  return changeOwnEvent(ctx, organizerId, eventId, async (trx) => {
    // An expired order counts too: its payment may still arrive.
    const order = await trx
      .selectFrom('orders')
      .select('id')
      .where('eventId', '=', eventId)
      .where((eb) =>
        eb('items', '@>', eb.cast<never>(eb.val(JSON.stringify([{ ticketTypeId: id }])), 'jsonb')),
      )
      .limit(1)
      .executeTakeFirst();
    if (order) throw refusal('HAS_ORDERS');
    await trx.deleteFrom('ticketTypes').where('id', '=', id).where('eventId', '=', eventId).execute();
  });
}
