import { randomUUID } from 'node:crypto';
import type { Language, PushData } from '@wine/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { insertMany } from '../../platform/insert-many';
import { PUSHES_PER_REQUEST, pushQueue } from './send-pushes';

type Wording = Record<Language, { title: string; body: string }>;

/** Puts it in each inbox and on each device. A user gets one of a type for an event, however often this is called. */
export function notify(
  ctx: Context,
  recipients: { id: string; language: Language }[],
  data: PushData,
  wording: Wording,
): Promise<void> {
  if (recipients.length === 0) return Promise.resolve();
  const createdAt = ctx.clock.now();
  const rows = recipients.map(({ id, language }) => ({
    id: randomUUID(),
    userId: id,
    ...data,
    ...wording[language],
    createdAt,
  }));
  return ctx.db.transaction().execute(async (trx) => {
    const added = await insertMany(trx, 'notifications', rows)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .execute();
    const { rows: targets } = await sql<{ to: string; title: string; body: string }>`
      select token as to, title, body from notifications
        join sessions using (user_id) join devices on session_id = sessions.id
      where notifications.id = any(${added.map(({ id }) => id)}::uuid[])`.execute(trx);
    const chunks = Array.from({ length: Math.ceil(targets.length / PUSHES_PER_REQUEST) }, (_, index) => ({
      pushes: targets
        .slice(index * PUSHES_PER_REQUEST, (index + 1) * PUSHES_PER_REQUEST)
        .map((target) => ({ ...target, data })),
      resends: 0,
    }));
    await ctx.jobs.enqueue(trx, pushQueue, ...chunks);
  });
}
