import { createHash, randomBytes } from 'node:crypto';
import { createWriteStream, existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { toIso } from '@service-tracking/domain/common/time';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../../operatorError';
import { onlyRow } from '../../persistence/database';
import { syncPath } from '../../persistence/embedded/durableFs';
import type { Services } from '../services';
import { checksumLine, countRows, FORMAT, type Header, type RowCounts } from './format';
import { readSnapshot } from './snapshot';

async function* linesOf({ db, clock, keys }: Services, counts: RowCounts): AsyncGenerator<string> {
  const { rows } = await db.execute<{ last: string }>(
    sql`select max(created_at) as last from drizzle.__drizzle_migrations`,
  );
  const header: Header = {
    ...FORMAT,
    createdAt: toIso(clock.now()),
    migration: Number(onlyRow(rows).last),
    keyFingerprint: keys.fingerprint,
  };

  const hash = createHash('sha256');
  function hashedLine(record: object): string {
    const line = `${JSON.stringify(record)}\n`;
    hash.update(line);
    return line;
  }

  yield hashedLine(header);
  for await (const batch of readSnapshot(db.$client)) {
    countRows(counts, batch);
    yield hashedLine(batch);
  }
  yield checksumLine(hash.digest('hex'));
}

/** The file appears whole or not at all, and only its owner can read it. */
export async function writeBackup(services: Services, file: string): Promise<RowCounts> {
  if (existsSync(file))
    throw new OperatorError(`${file} already exists. Give the backup another name.`);

  const counts: RowCounts = {};
  const draft = `${file}.${randomBytes(4).toString('hex')}.partial`;
  const removeDraft = (): void => void (existsSync(draft) && rmSync(draft));
  process.once('exit', removeDraft);
  try {
    writeFileSync(draft, '', { flag: 'wx', mode: 0o600 });
    const output = createWriteStream(draft, { flush: true });
    await pipeline(linesOf(services, counts), createGzip(), output);
    // Claims the name first, since a rename would replace a file that has appeared meanwhile.
    writeFileSync(file, '', { flag: 'wx', mode: 0o600 });
    renameSync(draft, file);
    syncPath(dirname(file));
    return counts;
  } catch (error) {
    throw new OperatorError(`No backup was made: ${(error as Error).message}.`, { cause: error });
  } finally {
    process.off('exit', removeDraft);
    removeDraft();
  }
}
