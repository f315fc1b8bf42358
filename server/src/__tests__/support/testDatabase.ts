import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { inject } from 'vitest';

export interface TestDatabase {
  /** The settings that point a server at this database. */
  env: Record<string, string>;
  remove(): Promise<void>;
}

const makeFolder = () => mkdtemp(join(tmpdir(), 'service-tracking-test-'));
const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true });

async function runOn(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createPostgresDatabase(serverUrl: string): Promise<TestDatabase> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOn(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  const dataDir = await makeFolder();
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: url.href },
    async remove() {
      await runOn(serverUrl, `drop database ${name} with (force)`);
      await removeFolder(dataDir);
    },
  };
}

export async function createEmbeddedDatabase(): Promise<TestDatabase> {
  const dataDir = await makeFolder();
  await cp(inject('templateDataDir'), dataDir, { recursive: true });
  return { env: { DATA_DIR: dataDir }, remove: () => removeFolder(dataDir) };
}

/** An empty database: on the server that TEST_DATABASE_URL names, or else embedded. */
export function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? createPostgresDatabase(serverUrl) : createEmbeddedDatabase();
}
