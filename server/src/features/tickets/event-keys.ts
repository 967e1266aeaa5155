import {
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  type KeyObject,
  sign,
  verify,
} from 'node:crypto';
import { encodeQrPayload, type SignedClaim, signedText, type TicketClaim } from '@wine/contract';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db';

const ED25519 = { kty: 'OKP', crv: 'Ed25519' };

/** Makes the event's key pair on first use. The caller holds the event's lock. */
async function privateKeyOf(ctx: Context, trx: Trx, eventId: string): Promise<KeyObject> {
  const stored = await trx
    .selectFrom('eventKeys')
    .selectAll()
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  if (stored) {
    const d = await ctx.secrets.open(stored.sealedPrivateKey);
    return createPrivateKey({ format: 'jwk', key: { ...ED25519, x: stored.publicKey, d } });
  }
  const { privateKey } = generateKeyPairSync('ed25519');
  const { x, d } = privateKey.export({ format: 'jwk' }) as { x: string; d: string };
  await trx
    .insertInto('eventKeys')
    .values({ eventId, publicKey: x, sealedPrivateKey: await ctx.secrets.seal(d) })
    .execute();
  return privateKey;
}

/** Returns a function from a ticket's claim to its QR payload. */
export async function createTicketSigner(
  ctx: Context,
  trx: Trx,
  eventId: string,
): Promise<(claim: TicketClaim) => string> {
  const key = await privateKeyOf(ctx, trx, eventId);
  return (claim) =>
    encodeQrPayload({ ...claim, signature: sign(null, Buffer.from(signedText(eventId, claim)), key) });
}

/** An event with no key has issued no ticket. */
export function createTicketVerifier(
  eventId: string,
  publicKey: string | null,
): (claim: SignedClaim) => boolean {
  if (publicKey === null) return () => false;
  const key = createPublicKey({ format: 'jwk', key: { ...ED25519, x: publicKey } });
  return (claim) => verify(null, Buffer.from(signedText(eventId, claim)), key, claim.signature);
}
