import { customType } from 'drizzle-orm/pg-core';
import pg from 'pg';

const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

/** A `timestamptz` that the code reads and writes as milliseconds, as the domain's rules do. */
export const time = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  toDriver: (milliseconds) => new Date(milliseconds).toISOString(),
  fromDriver: (text) => parseTimestamp(text).getTime(),
});
