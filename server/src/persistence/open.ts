import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Connection } from './connection';
import { openEmbedded } from './embedded/openEmbedded';
import { migrateSchema } from './migrate';
import { openPostgres } from './postgres';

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
