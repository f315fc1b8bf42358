import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findProgram, StepFailed } from './programs';

export interface PostgresCluster {
  url: string;
  /** Stops the server and deletes its data. */
  remove: () => Promise<void>;
}

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const NOBODY = { uid: 65534, gid: 65534 };

/** The folder of PostgreSQL's server programs, which Debian keeps off PATH. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const newestFirst = versions.sort((a, b) => Number(b) - Number(a));
  const folders = newestFirst.map((version) => join(DEBIAN_VERSIONS, version, 'bin'));
  const server = findProgram(['postgres'], folders);
  return server && dirname(server);
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts a throw-away server on loopback, from the programs in `binDir`. */
export async function startCluster(binDir: string): Promise<PostgresCluster> {
  const folder = mkdtempSync(join(tmpdir(), 'service-tracking-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? NOBODY : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { cwd: folder, ...user };

  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password);
  const login = ['--username=postgres', '--auth=scram-sha-256', '--pwfile=password'];
  const format = ['--encoding=UTF8', '--no-locale', '--no-sync'];
  execFileSync(join(binDir, 'initdb'), ['-D', 'data', ...login, ...format], options);

  const port = await freePort();
  const address = ['-h', '127.0.0.1', '-p', String(port), '-k', ''];
  const server = spawn(join(binDir, 'postgres'), ['-D', 'data', ...address], options);
  const exited = once(server, 'close').then(() => rmSync(folder, { recursive: true }));
  const stop = (): boolean => server.kill('SIGINT');
  process.once('exit', stop);

  let output = '';
  await new Promise((resolve, reject) => {
    server.stderr.on('data', function untilReady(chunk) {
      output += chunk;
      if (!output.includes('ready to accept connections')) return;
      resolve(server.stderr.off('data', untilReady).resume());
    });
    exited.then(() => reject(new StepFailed(`PostgreSQL did not start:\n${output}`)), reject);
  });

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    async remove() {
      process.off('exit', stop);
      stop();
      await exited;
    },
  };
}
