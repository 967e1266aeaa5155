import type { OwnEvent } from '@wine/contract';
import type { Context } from '../../platform/context';
import type { Db, Trx } from '../../platform/db';
import { notFound, refusal } from '../../platform/errors';
import { findActiveSeller } from '../sellers/seller-account';
import { toLocation } from '../venues/location';
import { lockEvent } from './event-lock';

export async function readOwnEvent(
  { clock }: Context,
  db: Db,
  organizerId: string,
  id: string,
): Promise<OwnEvent> {
  const event = await db
    .selectFrom('events')
    .innerJoin('eventStock', 'eventStock.eventId', 'events.id')
    .selectAll('events')
    .select(['capacity', 'sold', 'held'])
    .select((eb) =>
      eb
        .exists(eb.selectFrom('orders').select('id').where('eventId', '=', id))
        .$castTo<boolean>()
        .as('hasOrders'),
    )
    .where('events.id', '=', id)
    .where('organizerId', '=', organizerId)
    .executeTakeFirstOrThrow(notFound);
  const types = await db
    .selectFrom('ticketTypes')
    .selectAll()
    .where('eventId', '=', id)
    .orderBy('position')
    .execute();
  const codes = await db
    .selectFrom('discountCodes')
    .selectAll()
    .where('eventId', '=', id)
    .orderBy('key')
    .execute();
  return {
    ...event,
    location: toLocation(event),
    startsAt: clock.format(event.startsAt),
    endsAt: clock.format(event.endsAt),
    ticketTypes: types.map((type) => ({
      ...type,
      salesStart: clock.format(type.salesStart),
      salesEnd: clock.format(type.salesEnd),
    })),
    discountCodes: codes.map((code) => ({ ...code, expiresAt: clock.format(code.expiresAt) })),
  };
}

export async function lockOwnEvent(
  ctx: Context,
  trx: Trx,
  organizerId: string,
  id: string,
): Promise<OwnEvent> {
  await lockEvent(trx, id);
  const event = await readOwnEvent(ctx, trx, organizerId, id);
  if (event.status === 'cancelled' || event.status === 'finished') throw refusal('EVENT_CLOSED');
  return event;
}

/** Runs a change under the event's lock, and returns the event as it then stands. */
export function changeOwnEvent(
  ctx: Context,
  organizerId: string,
  id: string,
  change: (trx: Trx, event: OwnEvent) => Promise<unknown>,
): Promise<OwnEvent> {
  return ctx.db.transaction().execute(async (trx) => {
    await change(trx, await lockOwnEvent(ctx, trx, organizerId, id));
    return readOwnEvent(ctx, trx, organizerId, id);
  });
}

export async function requireSellerFor(
  trx: Trx,
  organizerId: string,
  types: { priceCents: number }[],
): Promise<void> {
  if (types.some((type) => type.priceCents > 0) && !(await findActiveSeller(trx, organizerId))) {
    throw refusal('PAYMENT_ACCOUNT_REQUIRED');
  }
}
