import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import type { TestProject } from 'vitest/node';
import { openEmbedded } from '../../persistence/embedded/openEmbedded';

declare module 'vitest' {
  interface ProvidedContext {
    templateDataDir: string;
  }
}

/** Making an embedded database takes seconds, so tests copy one that is made here. */
export default async function makeTemplate(project: TestProject) {
  const dataDir = await mkdtemp(join(tmpdir(), 'service-tracking-template-'));
  const connection = await openEmbedded(dataDir, pino({ level: 'silent' }));
  await connection.close();
  project.provide('templateDataDir', dataDir);
  return () => rm(dataDir, { recursive: true, force: true });
}
