import { ORPCError } from '@orpc/client';
import type { Session } from '@wine/contract';
import { account, wipeOtherUsers } from '../account';
import { stored } from '../device-state';
import { host } from '../host';
import { refreshTokenStore } from '../refresh-token';
import { failureOf } from './errors';
import { openApi } from './link';
import { wipeQueryCache } from './query-cache';

const RENEW_EARLY_SECONDS = 30;

/** Set by a sign-out that the server has yet to hear of. */
const unsentSignOut = stored<true>('unsent-sign-out');

let access: { token: string; renewAt: number } | null = null;
let refreshing: Promise<string> | null = null;
let signingOut: Promise<void> | null = null;
/** Rises with each sign-in and sign-out, so that a refresh from before one is dropped. */
let epoch = 0;

async function forgetPreviousUser(): Promise<void> {
  await Promise.all([wipeOtherUsers(), wipeQueryCache()]);
  host.announceUserChange();
}

async function adopt({
  user,
  sessionId,
  accessToken,
  expiresInSeconds,
  refreshToken,
}: Session): Promise<string> {
  const startedIn = epoch;
  await refreshTokenStore.write(refreshToken);
  if (startedIn !== epoch) throw new ORPCError('NOT_SIGNED_IN');
  access = { token: accessToken, renewAt: Date.now() + (expiresInSeconds - RENEW_EARLY_SECONDS) * 1000 };
  const isSameUser = account.get()?.user.id === user.id;
  await Promise.all([account.set({ user, sessionId, expired: false }), isSameUser || forgetPreviousUser()]);
  return accessToken;
}

/** Only the server's own refusal ends a sign-in; any other failure leaves it for the next try. */
async function refresh(): Promise<string> {
  const startedIn = epoch;
  const session = await openApi.accounts
    .refresh({ refreshToken: await refreshTokenStore.read() })
    .catch(async (error: unknown) => {
      const current = account.get();
      if (current && startedIn === epoch && failureOf(error).code === 'NOT_SIGNED_IN')
        await account.set({ ...current, expired: true });
      throw error;
    });
  if (startedIn !== epoch) throw new ORPCError('NOT_SIGNED_IN');
  return adopt(session);
}

async function accessToken(refused?: string): Promise<string> {
  if (account.get()?.expired !== false) throw new ORPCError('NOT_SIGNED_IN');
  if (access && access.token !== refused && Date.now() < access.renewAt) return access.token;
  refreshing ??= refresh().finally(() => {
    refreshing = null;
  });
  return refreshing;
}

/** Runs a request with a token, and once more with a new one if that is refused. */
export async function withAccessToken<Result>(send: (token: string) => Promise<Result>): Promise<Result> {
  const token = await accessToken();
  return send(token).catch(async (error: unknown) => {
    if (failureOf(error).code !== 'NOT_SIGNED_IN') throw error;
    return send(await accessToken(token));
  });
}

/** Safe to call at any time: at launch, on reconnecting and before a sign-in. */
export function sendSignOut(): Promise<void> {
  signingOut ??= (async () => {
    if (!unsentSignOut.get()) return;
    await openApi.accounts.signOut({ refreshToken: await refreshTokenStore.read() });
    await Promise.all([refreshTokenStore.write(null), unsentSignOut.set(null)]);
  })()
    .catch(() => {})
    .finally(() => {
      signingOut = null;
    });
  return signingOut;
}

export async function startSession(
  request: (delivery: { useCookie: boolean }) => Promise<Session>,
): Promise<void> {
  await sendSignOut();
  const session = await request({ useCookie: refreshTokenStore.useCookie });
  epoch++;
  await unsentSignOut.set(null);
  await adopt(session);
}

/** Takes effect on the device at once, with or without a network. */
export async function signOut(): Promise<void> {
  epoch++;
  access = null;
  await Promise.all([unsentSignOut.set(true), account.set(null), forgetPreviousUser()]);
  void sendSignOut();
}
