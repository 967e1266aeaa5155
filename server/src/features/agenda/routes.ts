import { ById, calendarPath } from '@wine/contract';
import { type RawBuilder, sql } from 'kysely';
import * as v from 'valibot';
import { userApi } from '../../platform/api';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { fetchPage } from '../../platform/paging';
import { cardColumns, readEventDetail, toEventCard } from '../discovery/event-card';
import { toCalendarFile } from './calendar-file';
import { remindHolders } from './remind-holders';

/** Saved events, and those with a ticket that was not there yet when the user took them off. */
function agendaOf(userId: string): RawBuilder<string> {
  return sql`(
    select event_id from agenda_items where user_id = ${userId} and not removed
    union select event_id from tickets where holder_id = ${userId} and status <> 'void' and not exists (
      select from agenda_items where user_id = holder_id and event_id = tickets.event_id and removed and changed_at >= tickets.created_at
    )
  )`;
}

function hasTickets(userId: string): RawBuilder<boolean> {
  return sql`(events.id in (select event_id from tickets where holder_id = ${userId} and status <> 'void'))`;
}

function readState(
  ctx: Context,
  userId: string,
  eventId: string,
): Promise<{ isInAgenda: boolean; hasTickets: boolean }> {
  return ctx.db
    .selectFrom('events')
    .select([sql<boolean>`id in ${agendaOf(userId)}`.as('isInAgenda'), hasTickets(userId).as('hasTickets')])
    .where('id', '=', eventId)
    .where('status', '<>', 'draft')
    .executeTakeFirstOrThrow(notFound);
}

async function change(
  ctx: Context,
  userId: string,
  eventId: string,
  removed: boolean,
): ReturnType<typeof readState> {
  await sql`
    insert into agenda_items select ${userId}, id, ${removed}, ${ctx.clock.now()} from events where id = ${eventId} and status <> 'draft'
    on conflict (user_id, event_id) do update set removed = excluded.removed, changed_at = excluded.changed_at`.execute(
    ctx.db,
  );
  return readState(ctx, userId, eventId);
}

export const agendaRoutes = {
  list: userApi.agenda.list.handler(async ({ context: { ctx, userId }, input }) => {
    const isPast = input.when === 'past';
    const query = ctx.db
      .selectFrom('events')
      .select(cardColumns)
      .select(hasTickets(userId).as('hasTickets'))
      .where('id', 'in', agendaOf(userId))
      .where('status', 'in', ['published', 'finished'])
      .where('endsAt', isPast ? '<=' : '>', ctx.clock.now());
    const { rows, nextCursor } = await fetchPage(query, {
      ...input,
      by: sql`events.starts_at`,
      id: sql`events.id`,
      direction: isPast ? 'desc' : 'asc',
    });
    return {
      items: rows.map((row) => ({ ...toEventCard(ctx.clock, row), hasTickets: row.hasTickets })),
      nextCursor,
    };
  }),
  get: userApi.agenda.get.handler(({ context: { ctx, userId }, input }) => readState(ctx, userId, input.id)),
  add: userApi.agenda.add.handler(({ context: { ctx, userId }, input }) =>
    change(ctx, userId, input.id, false),
  ),
  remove: userApi.agenda.remove.handler(({ context: { ctx, userId }, input }) =>
    change(ctx, userId, input.id, true),
  ),
};

export const agendaFeature: Feature = {
  async mount(app, ctx) {
    app.get(calendarPath(':id'), async ({ params }, reply) => {
      if (!v.is(ById, params)) throw notFound();
      const file = toCalendarFile(ctx, await readEventDetail(ctx, params.id));
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="wine-event.ics"')
        .send(file);
    });
  },
  sweeps: [{ everySeconds: 300, run: remindHolders }],
};
