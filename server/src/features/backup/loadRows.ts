import pg from 'pg';
import type { Db } from '../../persistence/database';
import { countRows, type Batch, type RowCounts } from './format';

const { escapeIdentifier: quoted } = pg;

interface Column {
  table: string;
  name: string;
  type: string;
  sequence: string | null;
}

const COLUMNS = `
  select relname as table, attname as name, format_type(atttypid, atttypmod) as type,
    pg_get_serial_sequence(attrelid::regclass::text, attname) as sequence
  from pg_attribute join pg_class on pg_class.oid = attrelid
  where relnamespace = 'public'::regnamespace and relkind = 'r' and attnum > 0 and not attisdropped`;

const FOREIGN_KEYS = `
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
  from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`;

function insertFor({ table, columns }: Batch, known: Column[]): string {
  const values = columns.map((name, index) => {
    const column = known.find((each) => each.table === table && each.name === name);
    if (!column) throw new Error(`The backup's ${table}.${name} is not in the schema`);
    return `(fields->>${index})::${column.type}`;
  });
  return `insert into ${quoted(table)} (${columns.map(quoted).join()}) overriding system value
    select ${values.join()} from jsonb_array_elements($1) as fields`;
}

/** Fills empty tables. Foreign keys are checked once at the end, so the order does not matter. */
export async function loadRows(tx: Db, batches: AsyncIterable<Batch>): Promise<RowCounts> {
  const client = tx.$client;
  const { rows: columns } = await client.query<Column>(COLUMNS);
  const { rows: foreignKeys } = await client.query<{ drop: string; add: string }>(FOREIGN_KEYS);
  const counts: RowCounts = {};

  for (const { drop } of foreignKeys) await client.query(drop);
  for await (const batch of batches) {
    await client.query(insertFor(batch, columns), [JSON.stringify(batch.rows)]);
    countRows(counts, batch);
  }
  for (const table of Object.keys(counts)) await client.query(`analyze ${quoted(table)}`);
  for (const { add } of foreignKeys) await client.query(add);

  // Numbered columns go on after the highest number that came back.
  for (const { table, name, sequence } of columns) {
    if (!sequence) continue;
    await client.query(`select setval($1, max(${quoted(name)})) from ${quoted(table)}`, [sequence]);
  }
  return counts;
}
