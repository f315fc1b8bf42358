import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { onTestFinished } from 'vitest';
import { startTestServer } from '../../../__tests__/support/testServer';

/** The key that the releases' backups were made with. */
export const KEY = '0'.repeat(64);
export const OTHER_KEY = '1'.repeat(64);

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'service-tracking-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

export async function serverForTest(env = {}, clock?) {
  const server = await startTestServer({ env: { SECRET_KEY: KEY, ...env }, clock });
  onTestFinished(server.close);
  return server;
}

/** A well-formed file that holds these records, whatever they are. */
export async function fileOf(records: object[]) {
  const text = records.map((record) => `${JSON.stringify(record)}\n`).join('');
  const sha256 = createHash('sha256').update(text).digest('hex');
  const file = join(await scratchFolder(), 'made.backup');
  await writeFile(file, gzipSync(`${text}{"sha256":"${sha256}"}\n`));
  return file;
}

/** Every row of every table that the database itself knows of. */
export async function dump({ db }) {
  const { rows } = await db.$client.query(`select * from pg_tables where schemaname = 'public'`);
  const tables = {};
  for (const { tablename } of rows) {
    const all = await db.$client.query(`select t::text as row from "${tablename}" t order by 1`);
    tables[tablename] = all.rows.map(({ row }) => row);
  }
  return tables;
}
