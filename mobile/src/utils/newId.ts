import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. A page served over plain HTTP has random bytes, but no `randomUUID`. */
export function newId(): string {
  return v4({ random: getRandomBytes(16) });
}
