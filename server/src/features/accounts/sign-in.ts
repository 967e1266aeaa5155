import { type AttemptLimit, forgetAttempts, returnAttempt, spendAttempt } from '../../platform/attempts';
import type { Context } from '../../platform/context';
import { refusal } from '../../platform/errors';
import { answerChallenge, consumeChallenge } from './challenges';
import { hashPassword, isRightPassword } from './passwords';
import { type IssuedSession, startSession } from './sessions';

/** By e-mail, whether or not it has an account. It bars passwords only: sessions and resets go on. */
const wrongPasswords: AttemptLimit = { name: 'passwords', max: 10, windowSeconds: 15 * 60 };

export async function signIn(
  ctx: Context,
  { email, password }: { email: string; password: string },
): Promise<IssuedSession> {
  await spendAttempt(ctx, wrongPasswords, email);
  const user = await ctx.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (!(await isRightPassword(password, user?.passwordHash)) || !user) throw refusal('WRONG_CREDENTIALS');
  await returnAttempt(ctx, wrongPasswords, email);
  return startSession(ctx, ctx.db, user);
}

export async function resetPassword(
  ctx: Context,
  { password, ...answer }: { challengeId: string; code: string; password: string },
): Promise<IssuedSession> {
  const challenge = await answerChallenge(ctx, 'reset', answer);
  const passwordHash = await hashPassword(password);
  const session = await ctx.db.transaction().execute(async (trx) => {
    const isFirstUse = await consumeChallenge(ctx, trx, challenge);
    const user = await trx
      .selectFrom('users')
      .selectAll()
      .where('email', '=', challenge.email)
      .executeTakeFirstOrThrow(() => refusal('EMAIL_CODE_EXPIRED'));
    if (isFirstUse) {
      await trx.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
      await trx.deleteFrom('sessions').where('userId', '=', user.id).execute();
    } else if (!(await isRightPassword(password, user.passwordHash))) {
      // A used code may repeat its own request, but never set another password.
      throw refusal('EMAIL_CODE_EXPIRED');
    }
    return startSession(ctx, trx, user);
  });
  await forgetAttempts(ctx, wrongPasswords, challenge.email);
  return session;
}
