import { randomInt, randomUUID } from 'node:crypto';
import { type Challenge, RESEND_SECONDS } from '@wine/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { type AttemptLimit, countAttempt, spendAttempt } from '../../platform/attempts';
import { secondsUntil } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db';
import { refusal } from '../../platform/errors';
import { isSameSecret } from '../../platform/secrets';
import type { PendingSignUp, Row } from '../../platform/tables';
import { CODE_MINUTES, codeMailQueue } from './code-mail';

type ChallengeRow = Row<'emailChallenges'>;

const MAX_TRIES = 5;
/** How long a used code may be sent again by someone whose reply was lost. */
const RETRY_MINUTES = 2;

const mailsToOnePerson: AttemptLimit = { name: 'code mails', max: 6, windowSeconds: 15 * 60 };
/** Roomy: a whole fair can sit behind one address. */
const mailsFromOneAddress: AttemptLimit = {
  name: 'code mails by address',
  max: 3000,
  windowSeconds: 10 * 60,
};
/** Past this, codes get longer instead of being refused, which would let a stranger lock the owner out. */
const shortCodes: AttemptLimit = { name: 'short codes', max: 10, windowSeconds: 24 * 3600 };

async function drawCode(ctx: Context, email: string, clientAddress: string): Promise<string> {
  await spendAttempt(ctx, mailsFromOneAddress, clientAddress);
  await spendAttempt(ctx, mailsToOnePerson, `${email} ${clientAddress}`);
  const length = (await countAttempt(ctx, shortCodes, email)).exceeded ? 12 : 6;
  return String(randomInt(10 ** length)).padStart(length, '0');
}

function freshCode(
  ctx: Context,
  id: string,
  code: string,
): Pick<ChallengeRow, 'codeHash' | 'attempts' | 'sentAt'> {
  return { codeHash: ctx.secrets.digest('e-mail code', id, code), attempts: 0, sentAt: ctx.clock.now() };
}

async function mailCode(ctx: Context, trx: Trx, challengeId: string, code: string): Promise<Challenge> {
  await ctx.jobs.enqueue(trx, codeMailQueue, { challengeId, sealedCode: await ctx.secrets.seal(code) });
  return { challengeId, codeLength: code.length, resendInSeconds: RESEND_SECONDS };
}

/**
 * Each request gets its own challenge, with its own code, tries and sign-up data. What a stranger does with
 * theirs never touches the owner's. With `signUp` null it is a password reset.
 */
export async function startChallenge(
  ctx: Context,
  { email, signUp, clientAddress }: { email: string; signUp: PendingSignUp | null; clientAddress: string },
): Promise<Challenge> {
  const id = randomUUID();
  const code = await drawCode(ctx, email, clientAddress);
  return ctx.db.transaction().execute(async (trx) => {
    await trx
      .insertInto('emailChallenges')
      .values({
        id,
        email,
        purpose: signUp ? 'sign_up' : 'reset',
        signUp: signUp && JSON.stringify(signUp),
        ...freshCode(ctx, id, code),
      })
      .execute();
    return mailCode(ctx, trx, id, code);
  });
}

export async function resendCode(ctx: Context, id: string, clientAddress: string): Promise<Challenge> {
  const { email, sentAt } = await ctx.db
    .selectFrom('emailChallenges')
    .select(['email', 'sentAt'])
    .where('id', '=', id)
    .where('usedAt', 'is', null)
    .executeTakeFirstOrThrow(() => refusal('EMAIL_CODE_EXPIRED'));
  const retryAfterSeconds = secondsUntil(addSeconds(sentAt, RESEND_SECONDS), ctx.clock.now());
  if (retryAfterSeconds > 0) throw refusal('RESEND_TOO_SOON', { retryAfterSeconds });
  const code = await drawCode(ctx, email, clientAddress);
  return ctx.db.transaction().execute(async (trx) => {
    await trx
      .updateTable('emailChallenges')
      .set(freshCode(ctx, id, code))
      .where('id', '=', id)
      .where('sentAt', '=', sentAt)
      .returning('id')
      .executeTakeFirstOrThrow(() => refusal('RESEND_TOO_SOON', { retryAfterSeconds: RESEND_SECONDS }));
    return mailCode(ctx, trx, id, code);
  });
}

/** Counts the try first, outside any transaction, so that a wrong one is never rolled back. */
export async function answerChallenge(
  ctx: Context,
  purpose: ChallengeRow['purpose'],
  { challengeId, code }: { challengeId: string; code: string },
): Promise<ChallengeRow> {
  const challenge = await ctx.db
    .updateTable('emailChallenges')
    .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
    .where('id', '=', challengeId)
    .where('purpose', '=', purpose)
    .where('attempts', '<', MAX_TRIES)
    .returningAll()
    .executeTakeFirst();
  const { usedAt, sentAt } = challenge ?? {};
  const deadline = usedAt ? addMinutes(usedAt, RETRY_MINUTES) : sentAt && addMinutes(sentAt, CODE_MINUTES);
  if (!challenge || !deadline || deadline <= ctx.clock.now()) throw refusal('EMAIL_CODE_EXPIRED');
  if (!isSameSecret(freshCode(ctx, challengeId, code).codeHash, challenge.codeHash))
    throw refusal('WRONG_EMAIL_CODE');
  return challenge;
}

/** Marks it used and voids the address's other codes. False if it had been used already. */
export async function consumeChallenge(
  ctx: Context,
  trx: Trx,
  { id, email }: ChallengeRow,
): Promise<boolean> {
  const all = await trx
    .selectFrom('emailChallenges')
    .select(['id', 'usedAt'])
    .where('email', '=', email)
    .orderBy('id')
    .forUpdate()
    .execute();
  const own = all.find((challenge) => challenge.id === id);
  if (!own) throw refusal('EMAIL_CODE_EXPIRED');
  if (own.usedAt) return false;
  await trx.updateTable('emailChallenges').set({ usedAt: ctx.clock.now() }).where('id', '=', id).execute();
  // Their rows stay: were they gone, a stranger's next try would reveal that the address has an account.
  await trx
    .updateTable('emailChallenges')
    .set({ codeHash: '' })
    .where('email', '=', email)
    .where('id', '<>', id)
    .execute();
  return true;
}
