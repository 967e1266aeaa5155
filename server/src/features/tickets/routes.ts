import { sql } from 'kysely';
import { userApi } from '../../platform/api';
import type { Feature } from '../../platform/feature';
import { fetchPage } from '../../platform/paging';
import { summaryColumns, toSummary } from '../events/event-summary';
import { sendTicketsMail, ticketsMailQueue } from './tickets-mail';

export const ticketRoutes = {
  mine: userApi.tickets.mine.handler(async ({ context: { ctx, userId }, input }) => {
    const query = ctx.db
      .selectFrom('tickets')
      .innerJoin('users', 'users.id', 'tickets.holderId')
      .innerJoin('ticketTypes', 'ticketTypes.id', 'tickets.ticketTypeId')
      .innerJoin('events', 'events.id', 'tickets.eventId')
      .select([
        'tickets.id',
        'orderId',
        'tickets.eventId',
        'tickets.status',
        'usedAt',
        'qrPayload',
        'shortCode',
      ])
      .select(['users.displayName as holderName', 'ticketTypes.name as ticketTypeName', 'venueName'])
      .select(summaryColumns)
      .where('holderId', '=', userId);
    const { rows, nextCursor } = await fetchPage(query, {
      ...input,
      by: sql`tickets.created_at`,
      id: sql`tickets.id`,
      direction: 'desc',
    });
    const items = rows.map((row) => ({
      ...row,
      usedAt: ctx.clock.format(row.usedAt),
      event: { id: row.eventId, venueName: row.venueName, ...toSummary(ctx.clock, row) },
    }));
    return { items, nextCursor };
  }),
};

export const ticketsFeature: Feature = {
  start: (ctx) => ctx.jobs.work(ticketsMailQueue, ({ orderId }) => sendTicketsMail(ctx, orderId)),
};
