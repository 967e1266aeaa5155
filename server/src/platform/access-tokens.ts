import { createSigner, createVerifier } from 'fast-jwt';
import { type Context, perServer } from './context';
import { refusal } from './errors';

export const ACCESS_TOKEN_SECONDS = 10 * 60;

/** Not jose, whose WebCrypto calls cost more than the rest of a hold. Expiry is checked below, by our clock. */
const jwt = perServer(({ secrets: { accessTokenKey: key } }: Pick<Context, 'secrets'>) => ({
  sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
  verify: createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true }),
}));

export function signAccessToken(ctx: Pick<Context, 'secrets' | 'clock'>, userId: string): string {
  return jwt(ctx).sign({
    sub: userId,
    exp: Math.floor(ctx.clock.now().getTime() / 1000) + ACCESS_TOKEN_SECONDS,
  });
}

function readClaims(ctx: Context, token = ''): { sub: string; exp: number } | null {
  try {
    return jwt(ctx).verify(token);
  } catch {
    return null;
  }
}

/** The id of the user whom an Authorization header names. */
export function authenticate(ctx: Context, authorization: string | undefined): string {
  const claims = readClaims(ctx, authorization?.match(/^Bearer +(\S+)$/i)?.[1]);
  if (claims && ctx.clock.now().getTime() < claims.exp * 1000) return claims.sub;
  throw refusal('NOT_SIGNED_IN');
}
