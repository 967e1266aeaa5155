import type { SerializeOptions } from '@fastify/cookie';
import type { Session } from '@wine/contract';
import type { Call } from '../../platform/api';
import { type IssuedSession, SESSION_IDLE_DAYS } from './sessions';

const NAME = 'refresh_token';

function setCookie({ ctx, reply }: Call, value: string, maxAge: number): void {
  const secure = ctx.config.publicUrl.startsWith('https:');
  const options: SerializeOptions = {
    httpOnly: true,
    sameSite: 'strict',
    path: '/api/auth',
    secure,
    maxAge,
  };
  reply.header('set-cookie', reply.server.serializeCookie(NAME, value, options));
}

export function readRefreshCookie({ request }: Call): string {
  return request.server.parseCookie(request.headers.cookie ?? '')[NAME] ?? '';
}

export function clearRefreshCookie(call: Call): void {
  setCookie(call, '', 0);
}

/** A browser gets the refresh token only where its scripts cannot read it. */
export function deliverSession(call: Call, session: IssuedSession, useCookie: boolean): Session {
  if (!useCookie) return session;
  setCookie(call, session.refreshToken, SESSION_IDLE_DAYS * 24 * 3600);
  return { ...session, refreshToken: null };
}
