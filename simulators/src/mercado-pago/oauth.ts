import { createHash, randomBytes, randomInt } from 'node:crypto';
import { ApiError, isAcceptedUrl, type World } from './books';

const CODE_SECONDS = 600;
const TOKEN_SECONDS = 15_552_000;

type Fields = Record<string, string | undefined>;
type Kind = 'code' | 'access' | 'refresh';

export interface Consent {
  collectorId?: number;
  /** An unverified seller can link, but not sell. */
  verified?: boolean;
}

function grant(world: World, kind: Kind, sellerId: number, challenge?: string): string {
  const token = `${kind === 'access' ? 'APP_USR' : 'TG'}-${randomBytes(12).toString('hex')}-${sellerId}`;
  const expiresAt = world.now().getTime() + (kind === 'code' ? CODE_SECONDS : TOKEN_SECONDS) * 1000;
  const epoch = world.books.get('sellers', sellerId)?.epoch ?? 0;
  world.books.put('grants', token, { kind, sellerId, epoch, expiresAt, challenge });
  return token;
}

function findGrant(
  world: World,
  kind: Kind,
  token = '',
): { sellerId: number; challenge?: string } | undefined {
  const found = world.books.get('grants', token);
  if (found?.kind !== kind || found.expiresAt <= world.now().getTime()) return undefined;
  if (found.epoch !== world.books.get('sellers', found.sellerId)?.epoch) return undefined;
  // Codes and refresh tokens work once.
  if (kind !== 'access') world.books.put('grants', token, { ...found, expiresAt: 0 });
  return found;
}

/** A request that fails here gets an error page, never a redirect. */
export function checkAuthorization(world: World, query: Fields): void {
  const { clientId, redirectUri } = world.options;
  if (query.client_id !== clientId) throw new ApiError(400, 'invalid_client');
  if (query.redirect_uri !== redirectUri || !isAcceptedUrl(world, redirectUri)) {
    throw new ApiError(400, 'invalid_request', 'redirect_uri is not the registered https address');
  }
  if (query.response_type !== 'code' || query.platform_id !== 'mp')
    throw new ApiError(400, 'invalid_request');
  if (query.code_challenge_method !== 'S256' || !/^[\w-]{43}$/.test(query.code_challenge ?? '')) {
    throw new ApiError(400, 'invalid_request', 'this application requires PKCE');
  }
}

export function answerUrl(world: World, { state }: Fields, answer: Record<string, string>): string {
  return `${world.options.redirectUri}?${new URLSearchParams({ ...answer, ...(state && { state }) })}`;
}

export function authorize(
  world: World,
  query: Fields,
  consent: Consent = {},
): { redirectUrl: string; collectorId: number } {
  checkAuthorization(world, query);
  const { collectorId = randomInt(100_000_000, 999_999_999), verified = true } = consent;
  world.books.put('sellers', collectorId, {
    epoch: 0,
    ...world.books.get('sellers', collectorId),
    id: collectorId,
    verified,
  });
  return {
    collectorId,
    redirectUrl: answerUrl(world, query, { code: grant(world, 'code', collectorId, query.code_challenge) }),
  };
}

function redeem(world: World, body: Fields): number | undefined {
  if (body.grant_type === 'refresh_token') return findGrant(world, 'refresh', body.refresh_token)?.sellerId;
  if (body.grant_type !== 'authorization_code')
    throw new ApiError(400, 'invalid_request', 'unknown grant_type');
  const verifier = body.code_verifier ?? '';
  if (!/^[\w.~-]{43,128}$/.test(verifier))
    throw new ApiError(400, 'invalid_request', 'code_verifier is required');
  const code = findGrant(world, 'code', body.code);
  const isProven = code?.challenge === createHash('sha256').update(verifier).digest('base64url');
  return isProven && body.redirect_uri === world.options.redirectUri ? code?.sellerId : undefined;
}

export function issueTokens(world: World, body: Fields): object {
  if (body.client_id !== world.options.clientId || body.client_secret !== world.options.clientSecret) {
    throw new ApiError(400, 'invalid_client');
  }
  const sellerId = redeem(world, body);
  if (sellerId === undefined) throw new ApiError(400, 'invalid_grant');
  return {
    access_token: grant(world, 'access', sellerId),
    refresh_token: grant(world, 'refresh', sellerId),
    token_type: 'Bearer',
    expires_in: TOKEN_SECONDS,
    scope: 'offline_access read write',
    user_id: sellerId,
    public_key: `APP_USR-${sellerId}`,
    live_mode: true,
  };
}

export function sellerIdOf(world: World, authorization = ''): number {
  const found = findGrant(world, 'access', authorization.match(/^Bearer (.+)$/)?.[1]);
  if (!found) throw new ApiError(401, 'unauthorized', 'invalid access token');
  return found.sellerId;
}

export function revoke({ books }: World, collectorId: number): void {
  const seller = books.get('sellers', collectorId);
  if (seller) books.put('sellers', collectorId, { ...seller, epoch: seller.epoch + 1 });
}
