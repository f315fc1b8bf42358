import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../../persistence/schema';

/** Every table of this release. */
export const TABLES = Object.values(schema).flatMap((member) =>
  is(member, PgTable) ? [getTableName(member) as string] : [],
);

const FILLED_BY_SERVER: string[] = [schema.installation, schema.throttles].map(getTableName);

/** A database counts as empty while these are. */
export const DATA_TABLES = TABLES.filter((table) => !FILLED_BY_SERVER.includes(table));
