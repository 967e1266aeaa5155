import { subDays } from 'date-fns/subDays';
import { openApi, userApi } from '../../platform/api';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import type { Row } from '../../platform/tables';
import { resendCode, startChallenge } from './challenges';
import { codeMailQueue, sendCodeMail } from './code-mail';
import { clearRefreshCookie, deliverSession, readRefreshCookie } from './refresh-cookie';
import { endSession, refreshSession, SESSION_IDLE_DAYS } from './sessions';
import { resetPassword, signIn } from './sign-in';
import { confirmSignUp, startSignUp } from './sign-up';

function readUser(ctx: Context, id: string): Promise<Row<'users'>> {
  return ctx.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export const accountRoutes = {
  signUp: openApi.accounts.signUp.handler(({ context: { ctx, request }, input }) =>
    startSignUp(ctx, input, request.ip),
  ),
  confirm: openApi.accounts.confirm.handler(async ({ context, input }) =>
    deliverSession(context, await confirmSignUp(context.ctx, input), input.useCookie),
  ),
  resend: openApi.accounts.resend.handler(({ context: { ctx, request }, input }) =>
    resendCode(ctx, input.challengeId, request.ip),
  ),
  signIn: openApi.accounts.signIn.handler(async ({ context, input }) =>
    deliverSession(context, await signIn(context.ctx, input), input.useCookie),
  ),
  refresh: openApi.accounts.refresh.handler(async ({ context, input: { refreshToken } }) =>
    deliverSession(
      context,
      await refreshSession(context.ctx, refreshToken || readRefreshCookie(context)),
      !refreshToken,
    ),
  ),
  signOut: openApi.accounts.signOut.handler(async ({ context, input: { refreshToken } }) => {
    await endSession(context.ctx, refreshToken || readRefreshCookie(context));
    if (!refreshToken) clearRefreshCookie(context);
    return {};
  }),
  requestReset: openApi.accounts.requestReset.handler(({ context: { ctx, request }, input }) =>
    startChallenge(ctx, { email: input.email, signUp: null, clientAddress: request.ip }),
  ),
  reset: openApi.accounts.reset.handler(async ({ context, input }) =>
    deliverSession(context, await resetPassword(context.ctx, input), input.useCookie),
  ),
  me: userApi.accounts.me.handler(({ context: { ctx, userId } }) => readUser(ctx, userId)),
  updateProfile: userApi.accounts.updateProfile.handler(async ({ context: { ctx, userId }, input }) => {
    if (Object.keys(input).length > 0) {
      const changes = { ...input, city: input.city && JSON.stringify(input.city) };
      await ctx.db.updateTable('users').set(changes).where('id', '=', userId).execute();
    }
    return readUser(ctx, userId);
  }),
};

async function forgetStaleSignIns({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('emailChallenges').where('sentAt', '<', subDays(clock.now(), 1)).execute();
  await db.deleteFrom('sessions').where('rotatedAt', '<', subDays(clock.now(), SESSION_IDLE_DAYS)).execute();
}

export const accountsFeature: Feature = {
  start: (ctx) => ctx.jobs.work(codeMailQueue, (mail) => sendCodeMail(ctx, mail)),
  sweeps: [{ everySeconds: 3600, run: forgetStaleSignIns }],
};
