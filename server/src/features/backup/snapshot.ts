import { randomBytes } from 'node:crypto';
import pg, { type Pool } from 'pg';
import type { Batch } from './format';
import { TABLES } from './tables';

const ROWS_PER_BATCH = 1000;
const AS_TEXT = { getTypeParser: () => (text: string) => text };

/**
 * Every table's rows as they stood at one moment.
 *
 * The embedded database has a single session, and an open transaction would keep everyone else out.
 * There the cursors outlive theirs: its commit copies the rows to temporary files, and requests
 * wait only for that.
 */
export async function* readSnapshot(pool: Pool): AsyncGenerator<Batch> {
  const ownClient = pool.options.max === 1 ? null : await pool.connect();
  // A connection lost between two queries fails the next one; unheard, it would end the process.
  ownClient?.on('error', () => {});
  const session = ownClient ?? pool;
  const prefix = `backup_${randomBytes(4).toString('hex')}`;
  const cursors = TABLES.map((table, index) => ({ table, name: `${prefix}_${index}` }));
  const kind = ownClient ? 'no scroll cursor' : 'no scroll cursor with hold';

  try {
    const opening = [
      'begin isolation level repeatable read, read only',
      ...cursors.map(
        ({ table, name }) => `declare ${name} ${kind} for table ${pg.escapeIdentifier(table)}`,
      ),
      ...(ownClient ? [] : ['commit']),
    ];
    await session.query(opening.join(';'));

    for (const { table, name } of cursors) {
      const text = `fetch ${ROWS_PER_BATCH} from ${name}`;
      for (;;) {
        const { fields, rows } = await session.query({ text, rowMode: 'array', types: AS_TEXT });
        if (rows.length === 0) break;
        yield { table, columns: fields.map((field) => field.name), rows };
      }
    }
  } finally {
    if (ownClient) ownClient.release(true);
    else await Promise.allSettled(cursors.map(({ name }) => pool.query(`close ${name}`)));
  }
}
