import { randomUUID } from 'node:crypto';
import { type Challenge, isAdult, type SignUpInput } from '@wine/contract';
import type { InferOutput } from 'valibot';
import type { Context } from '../../platform/context';
import { refusal } from '../../platform/errors';
import { answerChallenge, consumeChallenge, startChallenge } from './challenges';
import { hashPassword } from './passwords';
import { type IssuedSession, startSession } from './sessions';

/** No account exists until the code is confirmed. */
export async function startSignUp(
  ctx: Context,
  { email, password, ...profile }: InferOutput<typeof SignUpInput>,
  clientAddress: string,
): Promise<Challenge> {
  if (!isAdult(profile.birthDate, ctx.clock.today())) throw refusal('UNDERAGE');
  const signUp = { ...profile, passwordHash: await hashPassword(password) };
  return startChallenge(ctx, { email, signUp, clientAddress });
}

export async function confirmSignUp(
  ctx: Context,
  answer: { challengeId: string; code: string },
): Promise<IssuedSession> {
  const challenge = await answerChallenge(ctx, 'sign_up', answer);
  const { email, signUp } = challenge;
  if (!signUp) throw refusal('EMAIL_CODE_EXPIRED');
  return ctx.db.transaction().execute(async (trx) => {
    await consumeChallenge(ctx, trx, challenge);
    await trx
      .insertInto('users')
      .values({
        ...signUp,
        id: randomUUID(),
        email,
        city: JSON.stringify(signUp.city),
        createdAt: ctx.clock.now(),
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .execute();
    // The salted hash marks the account that this very sign-up made, now or on a try whose reply was lost.
    const user = await trx
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .where('passwordHash', '=', signUp.passwordHash)
      .executeTakeFirstOrThrow(() => refusal('EMAIL_CODE_EXPIRED'));
    return startSession(ctx, trx, user);
  });
}
