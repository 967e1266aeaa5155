import { setTimeout } from 'node:timers/promises';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { type AttemptLimit, countAttempt } from '../../platform/attempts';
import type { Context } from '../../platform/context';
import type { Queue } from '../../platform/jobs';
import type { Push, PushFailure } from '../../platform/notifier';

export const PUSHES_PER_REQUEST = 100;
const RECEIPTS_PER_REQUEST = 1000;
const RETRIES = 3;

interface Chunk {
  pushes: Push[];
  /** How often these were already turned away one by one. */
  resends: number;
}

export const pushQueue: Queue<Chunk> = { name: 'pushes', retries: RETRIES };

/** Expo allows 600 a second for a project. One request every 0.2 s, across all servers, stays under that. */
const pace: AttemptLimit = { name: 'push requests', max: 1, windowSeconds: 0.2 };

/** Only `DeviceNotRegistered` is the token's fault; the others are for the operator. */
async function handleFailures(ctx: Context, failures: [token: string, PushFailure][]): Promise<void> {
  const dead = failures
    .filter(([, { details }]) => details?.error === 'DeviceNotRegistered')
    .map(([token]) => token);
  if (dead.length > 0) await ctx.db.deleteFrom('devices').where('token', 'in', dead).execute();
  const errors = failures
    .filter(([token]) => !dead.includes(token))
    .map(([, { details }]) => details?.error ?? 'unknown');
  if (errors.length > 0)
    ctx.log.warn({ errors: [...new Set(errors)], count: errors.length }, 'pushes were not delivered');
}

export async function sendPushes(ctx: Context, chunk: Chunk): Promise<void> {
  // Someone may have signed out since these were queued.
  const devices = await ctx.db
    .selectFrom('devices')
    .select('token')
    .where(
      'token',
      'in',
      chunk.pushes.map(({ to }) => to),
    )
    .execute();
  const pushes = chunk.pushes.filter(({ to }) => devices.some(({ token }) => token === to));
  if (pushes.length === 0) return;
  while ((await countAttempt(ctx, pace, 'all')).exceeded) await setTimeout(50 + Math.random() * 100);

  const tickets = await ctx.notifier.send(pushes);
  const sentAt = ctx.clock.now();
  const receipts: { id: string; token: string; sentAt: Date }[] = [];
  const failures: [string, PushFailure][] = [];
  const tooFast: Push[] = [];
  pushes.forEach((push, index) => {
    const ticket = tickets[index];
    if (ticket?.status === 'ok') receipts.push({ id: ticket.id, token: push.to, sentAt });
    else if (ticket?.details?.error === 'MessageRateExceeded' && chunk.resends < RETRIES) tooFast.push(push);
    else if (ticket) failures.push([push.to, ticket]);
  });
  await ctx.db.transaction().execute(async (trx) => {
    if (receipts.length > 0) await trx.insertInto('pushReceipts').values(receipts).execute();
    if (tooFast.length > 0)
      await ctx.jobs.enqueue(
        trx,
        { ...pushQueue, delaySeconds: 2 ** (chunk.resends + 1) },
        { pushes: tooFast, resends: chunk.resends + 1 },
      );
  });
  await handleFailures(ctx, failures);
}

/** A receipt is ready after about 15 minutes, and gone after a day. */
export async function readReceipts(ctx: Context): Promise<void> {
  const { db, clock } = ctx;
  await db.deleteFrom('pushReceipts').where('sentAt', '<', subHours(clock.now(), 24)).execute();
  for (let after = ''; ; ) {
    const due = await db
      .selectFrom('pushReceipts')
      .selectAll()
      .where('sentAt', '<=', subMinutes(clock.now(), 15))
      .where('id', '>', after)
      .orderBy('id')
      .limit(RECEIPTS_PER_REQUEST)
      .execute();
    const last = due.at(-1);
    if (!last) return;
    const receipts = await ctx.notifier.receipts(due.map(({ id }) => id));
    await handleFailures(
      ctx,
      due.flatMap(({ id, token }): [string, PushFailure][] => {
        const receipt = receipts[id];
        return receipt?.status === 'error' ? [[token, receipt]] : [];
      }),
    );
    const answered = Object.keys(receipts);
    if (answered.length > 0) await db.deleteFrom('pushReceipts').where('id', 'in', answered).execute();
    after = last.id;
  }
}
