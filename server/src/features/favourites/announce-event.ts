import type { Context } from '../../platform/context';
import { summaryColumns } from '../events/event-summary';
import { notify } from '../notifications/notify';

export async function announceEvent(ctx: Context, eventId: string): Promise<void> {
  const event = await ctx.db
    .selectFrom('events')
    .select(summaryColumns)
    .select(['venueId', 'venueName'])
    .where('id', '=', eventId)
    .where('status', '=', 'published')
    .executeTakeFirst();
  if (!event?.venueId) return;
  const { venueId, venueName, title, startsAt } = event;
  const followers = await ctx.db
    .selectFrom('favourites')
    .innerJoin('users', 'users.id', 'favourites.userId')
    .select(['id', 'language'])
    .where('venueId', '=', venueId)
    .where('notify', '=', true)
    .orderBy('id')
    .execute();
  await notify(
    ctx,
    followers,
    { type: 'new_event', eventId, venueId },
    {
      es: { title: `Nuevo en ${venueName}`, body: `${title} · ${ctx.clock.describe(startsAt, 'es')}` },
      en: { title: `New at ${venueName}`, body: `${title} · ${ctx.clock.describe(startsAt, 'en')}` },
    },
  );
}
