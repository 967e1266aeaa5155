import { randomInt, randomUUID } from 'node:crypto';
import { SHORT_CODE_ALPHABET, SHORT_CODE_LENGTH } from '@wine/contract';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db';
import { insertMany } from '../../platform/insert-many';
import type { Row } from '../../platform/tables';
import { createTicketSigner } from './event-keys';
import { ticketsMailQueue } from './tickets-mail';

function drawShortCode(): string {
  return Array.from(
    { length: SHORT_CODE_LENGTH },
    () => SHORT_CODE_ALPHABET[randomInt(SHORT_CODE_ALPHABET.length)],
  ).join('');
}

/** The caller holds the event's lock, and has just counted these orders' seats as sold. */
export async function issueTickets(
  ctx: Context,
  trx: Trx,
  eventId: string,
  orders: Pick<Row<'orders'>, 'id' | 'userId' | 'items'>[],
): Promise<void> {
  if (orders.length === 0) return;
  const signTicket = await createTicketSigner(ctx, trx, eventId);
  const createdAt = ctx.clock.now();
  let unsaved = orders.flatMap(({ id: orderId, userId: holderId, items }) =>
    items.flatMap(({ ticketTypeId, qty }) =>
      Array.from({ length: qty }, () => {
        const id = randomUUID();
        const qrPayload = signTicket({ ticketId: id, ticketTypeId, issue: 1 });
        return {
          id,
          orderId,
          eventId,
          ticketTypeId,
          holderId,
          issue: 1,
          qrPayload,
          status: 'valid' as const,
          createdAt,
        };
      }),
    ),
  );
  // A short code that the event already has is drawn again.
  while (unsaved.length > 0) {
    const saved = await insertMany(
      trx,
      'tickets',
      unsaved.map((ticket) => ({ ...ticket, shortCode: drawShortCode() })),
    )
      .onConflict((conflict) => conflict.columns(['eventId', 'shortCode']).doNothing())
      .returning('id')
      .execute();
    const savedIds = new Set(saved.map(({ id }) => id));
    unsaved = unsaved.filter(({ id }) => !savedIds.has(id));
  }
  await ctx.jobs.enqueue(trx, ticketsMailQueue, ...orders.map(({ id }) => ({ orderId: id })));
}
