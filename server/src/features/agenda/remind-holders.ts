import type { Language } from '@wine/contract';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { notify } from '../notifications/notify';

interface Due {
  eventId: string;
  venueId: string | null;
  title: string;
  startsAt: Date;
  holders: { id: string; language: Language }[];
}

/** From 24 hours before the start. Whoever buys later than that has just been told when it is. */
export async function remindHolders(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const { rows } = await sql<Due>`
    select events.id as event_id, venue_id, title, starts_at, json_agg(holder order by holder.id) as holders
    from events, lateral (
      select distinct users.id, language from tickets join users on users.id = holder_id
      where event_id = events.id and tickets.status = 'valid' and tickets.created_at < starts_at - interval '24 hours'
        and not exists (select from notifications where event_id = events.id and type = 'reminder' and user_id = users.id)
    ) as holder
    where status = 'published' and starts_at between ${now} and ${addHours(now, 24)}
    group by events.id`.execute(ctx.db);
  for (const { eventId, venueId, title, startsAt, holders } of rows) {
    await notify(
      ctx,
      holders,
      { type: 'reminder', eventId, venueId },
      {
        es: {
          title: `Se viene: ${title}`,
          body: `${ctx.clock.describe(startsAt, 'es')}. Tu entrada está en Mis entradas.`,
        },
        en: {
          title: `Coming up: ${title}`,
          body: `${ctx.clock.describe(startsAt, 'en')}. Your ticket is in My Tickets.`,
        },
      },
    );
  }
}
