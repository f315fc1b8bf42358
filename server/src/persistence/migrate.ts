import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool } from 'pg';
import { queryThrough } from './database';
import { migrationsFolder } from './readMigrations';

/** Brings the schema up to date. Processes that start at once take turns. */
export async function migrateSchema(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(queryThrough(client), { migrationsFolder });
  } finally {
    await client.query('select pg_advisory_unlock_all()').finally(() => client.release());
  }
}
