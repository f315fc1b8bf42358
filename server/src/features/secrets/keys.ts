import { hkdfSync } from 'node:crypto';
import { OperatorError } from '../../operatorError';
import { onlyRow, type Db } from '../../persistence/database';
import { installation } from '../../persistence/schema';
import type { Settings } from '../../settings';
import { secretKeyFile } from './secretKey';

/** One key for each purpose, all derived from the one secret that the operator keeps. */
export interface Keys {
  accessTokens: Buffer;
  refreshTokens: Buffer;
  unlockCodes: Buffer;
  /** Names the secret without giving it away. */
  fingerprint: string;
}

export function deriveKeys(secret: Buffer): Keys {
  const keyFor = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  return {
    accessTokens: keyFor('access tokens'),
    refreshTokens: keyFor('refresh tokens'),
    unlockCodes: keyFor('unlock codes'),
    fingerprint: keyFor('fingerprint').toString('hex'),
  };
}

/** Ties a new database to the key, and stops when the database belongs to another. */
export async function checkKeyMatches(db: Db, keys: Keys, settings: Settings): Promise<void> {
  await db.insert(installation).values({ keyFingerprint: keys.fingerprint }).onConflictDoNothing();
  const { keyFingerprint } = onlyRow(await db.select().from(installation));
  if (keyFingerprint === keys.fingerprint) return;

  throw new OperatorError(
    `This database was made with another secret key. Put that key in ${secretKeyFile(settings)} or in SECRET_KEY.`,
  );
}
