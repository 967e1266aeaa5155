import { createHmac, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';

export interface Secrets {
  accessTokenKey: Buffer;
  /** Encrypts and authenticates text for storage. */
  seal(text: string): Promise<string>;
  open(sealed: string): Promise<string>;
  /** A keyed hash, so that a copy of the database is no help in guessing short inputs. */
  digest(...parts: (string | number)[]): string;
}

export function createSecrets(secret: string): Secrets {
  const keyFor = (purpose: string): Buffer => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  const sealKey = keyFor('seal');
  const digestKey = keyFor('digest');
  return {
    accessTokenKey: keyFor('access token'),
    seal: (text) =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(sealKey),
    open: async (sealed) => Buffer.from((await compactDecrypt(sealed, sealKey)).plaintext).toString(),
    digest: (...parts) => createHmac('sha256', digestKey).update(JSON.stringify(parts)).digest('base64url'),
  };
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function isSameSecret(given: string, expected: string): boolean {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}
