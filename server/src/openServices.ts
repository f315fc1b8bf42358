import { mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import type { Clock } from './common/clock';
import { checkKeyMatches, deriveKeys } from './features/secrets/keys';
import { loadSecretKey } from './features/secrets/secretKey';
import type { Services } from './features/services';
import { OperatorError } from './operatorError';
import type { Connection } from './persistence/connection';
import { queryThrough } from './persistence/database';
import { openConnection } from './persistence/open';
import type { Settings } from './settings';

interface OpenServices {
  services: Services;
  connection: Connection;
}

/** What the server and the operator's commands both start from. */
export async function openServices(
  settings: Settings,
  clock: Clock,
  log: Logger,
  { checkKey = true } = {},
): Promise<OpenServices> {
  const secret = await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 })
    .then(() => loadSecretKey(settings))
    .catch((error: Error) => {
      if (error instanceof OperatorError) throw error;
      throw new OperatorError(
        `Set DATA_DIR to a folder that this user can write to (${error.message}).`,
      );
    });
  const keys = deriveKeys(secret);

  const connection = await openConnection(settings, log);
  const db = queryThrough(connection.pool);
  try {
    if (checkKey) await checkKeyMatches(db, keys, settings);
    return { services: { db, clock, settings, keys, log }, connection };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
