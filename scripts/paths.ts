import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const fromRoot = (...parts: string[]): string => join(ROOT, ...parts);

/** The folder of real recordings and map extracts that some tests read, if there is one. */
export function findTestData(): string | undefined {
  const folder = resolve(ROOT, process.env.TEST_DATA_DIR || '../shared/data');
  return existsSync(folder) ? folder : undefined;
}
