import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import { secondsUntil } from './clock';
import type { Context } from './context';
import { type Refusal, refusal } from './errors';
import type { Sweep } from './sweeps';

export interface AttemptLimit {
  name: string;
  max: number;
  windowSeconds: number;
}

/** Counts in the database, so that all servers share one count. Keys are hashed: some hold e-mail addresses. */
export async function countAttempt(
  { db, clock, secrets }: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<{ exceeded: boolean; retryAfterSeconds: number }> {
  const now = clock.now();
  const { count, resetsAt } = await db
    .insertInto('attempts')
    .values({
      key: secrets.digest(limit.name, subject),
      count: 1,
      resetsAt: addSeconds(now, limit.windowSeconds),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when attempts.resets_at <= ${now} then 1 else attempts.count + 1 end`,
        resetsAt: sql`case when attempts.resets_at <= ${now} then excluded.resets_at else attempts.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return { exceeded: count > limit.max, retryAfterSeconds: secondsUntil(resetsAt, now) };
}

/** Call it before the attempt, so that parallel requests cannot all slip under the limit. */
export async function spendAttempt(ctx: Context, limit: AttemptLimit, subject: string): Promise<void> {
  const { exceeded, retryAfterSeconds } = await countAttempt(ctx, limit, subject);
  if (exceeded) throw refusal('TOO_MANY_ATTEMPTS', { retryAfterSeconds });
}

/** Which of these subjects have no attempt left, each with its refusal. */
export async function findExhausted(
  { db, clock, secrets }: Context,
  limit: AttemptLimit,
  subjects: string[],
): Promise<Map<string, Refusal>> {
  const byKey = new Map(subjects.map((subject) => [secrets.digest(limit.name, subject), subject]));
  const rows = await db
    .selectFrom('attempts')
    .selectAll()
    .where('key', '=', sql<string>`any(${[...byKey.keys()]}::text[])`)
    .where('count', '>=', limit.max)
    .where('resetsAt', '>', clock.now())
    .execute();
  return new Map(
    rows.map(({ key, resetsAt }) => [
      byKey.get(key) ?? '',
      refusal('TOO_MANY_ATTEMPTS', { retryAfterSeconds: secondsUntil(resetsAt, clock.now()) }),
    ]),
  );
}

/** Gives back one attempt that turned out right, without forgetting the wrong ones. */
export async function returnAttempt(
  { db, secrets }: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await db
    .updateTable('attempts')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('key', '=', secrets.digest(limit.name, subject))
    .execute();
}

export async function forgetAttempts(
  { db, secrets }: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await db.deleteFrom('attempts').where('key', '=', secrets.digest(limit.name, subject)).execute();
}

export const attemptsSweep: Sweep = {
  everySeconds: 600,
  async run({ db, clock }) {
    await db.deleteFrom('attempts').where('resetsAt', '<=', clock.now()).execute();
  },
};
