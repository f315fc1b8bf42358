import { fileURLToPath } from 'node:url';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';

/** This release's migrations, in order. */
export function readMigrations(): MigrationMeta[] {
  const migrationsFolder = fileURLToPath(new URL('./migrations', import.meta.url));
  return readMigrationFiles({ migrationsFolder });
}
