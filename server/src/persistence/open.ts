import { existsSync } from 'node:fs';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Connection } from './connection';
import { databaseFolder, openEmbedded } from './embedded/openEmbedded';
import { migrateSchema } from './migrate';
import { openPostgres } from './postgres';

/** False where opening would make a new embedded database. */
export function hasDatabase({ DATABASE_URL, DATA_DIR }: Settings): boolean {
  return DATABASE_URL !== undefined || existsSync(databaseFolder(DATA_DIR));
}

/** Opens PostgreSQL or the embedded database, with its schema up to date. */
export async function openConnection(settings: Settings, log: Logger): Promise<Connection> {
  if (settings.DATABASE_URL) return openPostgres(settings.DATABASE_URL, log);

  const connection = await openEmbedded(settings.DATA_DIR, log);
  try {
    await migrateSchema(connection.pool);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
