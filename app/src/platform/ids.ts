import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** From random bytes, because browsers withhold `randomUUID` from a demo on plain http. */
export function newId(): string {
  return v4({ random: getRandomBytes(16) });
}
