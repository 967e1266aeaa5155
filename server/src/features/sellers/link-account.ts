import { randomUUID } from 'node:crypto';
import type { ReturnTo } from '@wine/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../platform/context';
import { refusal } from '../../platform/errors';
import { randomToken } from '../../platform/secrets';
import { authorizationUrl, exchangeCode, type ProviderError } from './mercado-pago';

/** Time enough to sign in to Mercado Pago and pass its identity checks. */
const LINK_MINUTES = 60;

export function returnsToApp(state: unknown): boolean {
  return typeof state === 'string' && state.startsWith('app-');
}

export async function startLink(ctx: Context, userId: string, returnTo: ReturnTo): Promise<string> {
  const now = ctx.clock.now();
  const state = `${returnTo}-${randomToken()}`;
  const verifier = randomToken();
  await ctx.db.deleteFrom('sellerLinks').where('expiresAt', '<=', now).execute();
  await ctx.db
    .insertInto('sellerLinks')
    .values({
      state,
      userId,
      sealedVerifier: await ctx.secrets.seal(verifier),
      expiresAt: addMinutes(now, LINK_MINUTES),
    })
    .execute();
  return authorizationUrl(ctx.config, state, verifier);
}

/** Only the user who started a link can finish it, so nobody can be lured into linking for someone else. */
export async function finishLink(
  ctx: Context,
  userId: string,
  { code, state }: { code: string; state: string },
): Promise<void> {
  const link = await ctx.db
    .selectFrom('sellerLinks')
    .selectAll()
    .where('state', '=', state)
    .where('userId', '=', userId)
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirstOrThrow(() => refusal('LINK_FAILED'));
  if (link.finished) return;

  const tokens = await exchangeCode(ctx.config, code, await ctx.secrets.open(link.sealedVerifier)).catch(
    (error: ProviderError) => {
      ctx.log.warn({ err: error }, 'a payment account could not be linked');
      throw refusal(error.kind === 'unavailable' ? 'PROVIDER_UNAVAILABLE' : 'LINK_FAILED');
    },
  );
  const grant = {
    sealedTokens: await ctx.secrets.seal(JSON.stringify(tokens)),
    expiresAt: addSeconds(ctx.clock.now(), tokens.expires_in),
    active: true,
  };
  await ctx.db.transaction().execute(async (trx) => {
    await trx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    // An earlier account keeps its row: its orders are still settled with its token.
    await trx.updateTable('sellerAccounts').set({ active: false }).where('userId', '=', userId).execute();
    await trx
      .insertInto('sellerAccounts')
      .values({ id: randomUUID(), userId, collectorId: tokens.user_id, ...grant })
      .onConflict((conflict) => conflict.columns(['userId', 'collectorId']).doUpdateSet(grant))
      .execute();
    await trx.updateTable('sellerLinks').set({ finished: true }).where('state', '=', state).execute();
  });
}
