import { hash, verify } from '@node-rs/argon2';
import { randomToken } from '../../platform/secrets';

/** The library's defaults are argon2id at OWASP's recommended cost. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

const decoyHash = hashPassword(randomToken());

/** Takes as long when there is no account, so that timing does not tell who has one. */
export async function isRightPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  return verify(passwordHash ?? (await decoyHash), password);
}
