import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { seal, unseal } from '../sealing';

const key = randomBytes(32);

test('a secret opens only with its key, for its owner, and unchanged', () => {
  const sealed = seal(key, 'ticket 1', ' pässword\0 ');
  expect(unseal(key, 'ticket 1', sealed)).toBe(' pässword\0 ');
  expect(() => unseal(key, 'ticket 2', sealed)).toThrow();
  expect(() => unseal(randomBytes(32), 'ticket 1', sealed)).toThrow();

  const changed = Buffer.from(sealed, 'base64');
  changed[14] ^= 1;
  expect(() => unseal(key, 'ticket 1', changed.toString('base64'))).toThrow();
});

test('sealed secrets show neither that they are equal nor how long a PIN is', () => {
  expect(seal(key, 'a', '0012')).not.toBe(seal(key, 'a', '0012'));
  expect(seal(key, 'a', '0012')).toHaveLength(seal(key, 'a', '00123456').length);
});
