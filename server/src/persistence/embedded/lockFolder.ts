import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../../operatorError';

/** A live holder touches the lock every second. One left untouched this long has crashed. */
const STALE_MS = 5000;
const RETRY_MS = 250;
/** A new lock can be dated up to a second ahead. */
const PATIENCE_MS = STALE_MS + 2000;

/** Two processes would corrupt one database without noticing. Resolves with the way to unlock. */
export async function lockFolder(dataDir: string): Promise<() => Promise<void>> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    return await lockfile.lock(dataDir, {
      lockfilePath: join(dataDir, 'database.lock'),
      stale: STALE_MS,
      update: 1000,
      retries: { retries: PATIENCE_MS / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
      // Left uncaught on purpose: the process must not write another byte.
      onCompromised: () => {
        throw new OperatorError(`The lock on ${dataDir} was lost. Run one server on each folder.`);
      },
    });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'ELOCKED'
        ? `Another process is using the data folder ${dataDir}. Stop it, or set DATA_DIR to another folder.`
        : `Cannot write to the data folder ${dataDir} (${code}). Set DATA_DIR to a folder that this user can write to.`,
      { cause: error },
    );
  }
}
