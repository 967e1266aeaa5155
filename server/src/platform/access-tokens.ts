import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { type Context, perServer } from './context';
import { refusal } from './errors';

export const ACCESS_TOKEN_SECONDS = 10 * 60;

interface Claims {
  sub: string;
  exp: number;
}

/** A signature is checked once for each token, not on each of its requests. */
const verifiedTokens = perServer(() => new LRUCache<string, Claims>({ max: 50_000 }));

export function signAccessToken({ clock, secrets }: Context, userId: string): Promise<string> {
  return new SignJWT({ sub: userId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(Math.floor(clock.now().getTime() / 1000) + ACCESS_TOKEN_SECONDS)
    .sign(secrets.accessTokenKey);
}

async function verify(ctx: Context, token: string): Promise<Claims> {
  const options = { algorithms: ['HS256'], requiredClaims: ['sub', 'exp'], currentDate: ctx.clock.now() };
  const { payload } = await jwtVerify<Claims>(token, ctx.secrets.accessTokenKey, options).catch(
    (error: unknown) => {
      throw error instanceof errors.JOSEError ? refusal('NOT_SIGNED_IN') : error;
    },
  );
  verifiedTokens(ctx).set(token, payload);
  return payload;
}

/** The id of the user whom an Authorization header names. */
export async function authenticate(ctx: Context, authorization: string | undefined): Promise<string> {
  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw refusal('NOT_SIGNED_IN');
  const claims = verifiedTokens(ctx).get(token) ?? (await verify(ctx, token));
  if (claims.exp * 1000 <= ctx.clock.now().getTime()) throw refusal('NOT_SIGNED_IN');
  return claims.sub;
}
