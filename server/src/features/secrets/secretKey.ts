import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../../settings';

export function secretKeyFile(settings: Settings): string {
  return join(settings.DATA_DIR, 'secret.key');
}

/** The key from the environment or else from the data folder, where it is made on first start. */
export async function loadSecretKey(settings: Settings): Promise<Buffer> {
  if (settings.SECRET_KEY) return Buffer.from(settings.SECRET_KEY, 'hex');

  const file = secretKeyFile(settings);
  if (!existsSync(file)) await createKeyFile(file);
  return Buffer.from((await readFile(file, 'utf8')).trim(), 'hex');
}

/** Linked into place, so that no crash leaves half a key and no second process replaces it. */
async function createKeyFile(file: string): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  await writeFile(draft, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flush: true });
  try {
    await link(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    await rm(draft);
  }
}
