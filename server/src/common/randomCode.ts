import { randomInt } from 'node:crypto';

/** No 0, O, 1 or I: people read these codes out and type them. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export function randomCode(length: number): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
