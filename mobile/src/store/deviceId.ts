import { getRandomBytes } from 'expo-crypto';
import { z } from 'zod';
import { storedValue } from './storage';

const stored = storedValue('deviceId', z.string());

/** A random name for this installation, so that customers on one Wi-Fi do not share a limit. */
export async function deviceId(): Promise<string> {
  const known = await stored.read();
  if (known) return known;
  const made = Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
  await stored.write(made);
  return made;
}
