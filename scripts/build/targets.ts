import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import lockfile from 'proper-lockfile';
import { fromRoot, ROOT } from '../paths';
import { fingerprint } from './fingerprint';
import { buildPhones } from './phones';
import { buildServer } from './server';
import { buildWeb } from './web';

const COMMON_INPUTS = ['package.json', 'package-lock.json', 'scripts/build', 'domain'];

export const TARGETS = {
  server: { title: 'the server', source: 'server', make: buildServer },
  web: { title: 'the web app (minutes, the first time)', source: 'mobile', make: buildWeb },
  phones: { title: 'the Android and iOS bundles', source: 'mobile', make: buildPhones },
};

type TargetName = keyof typeof TARGETS;

/** Brings dist/<name> up to date. A build that fails leaves the last good one in place. */
export async function build(name: TargetName): Promise<void> {
  const { title, source, make } = TARGETS[name];
  const outDir = fromRoot('dist', name);
  const draft = fromRoot('dist/cache', name);
  const stamp = `${draft}.hash`;

  await mkdir(fromRoot('dist/cache'), { recursive: true });
  // `npm start` and `npm run demo` in two terminals would otherwise write over each other.
  const unlock = await lockfile.lock(draft, {
    realpath: false,
    retries: { retries: 3600, factor: 1, minTimeout: 500 },
  });
  try {
    const hash = fingerprint(ROOT, [...COMMON_INPUTS, source]);
    if (existsSync(outDir) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;

    console.error(`Building ${title}…`);
    await rm(draft, { recursive: true, force: true });
    await make(draft);
    for (const old of [stamp, outDir]) await rm(old, { recursive: true, force: true });
    await rename(draft, outDir);
    await writeFile(stamp, hash);
  } finally {
    await unlock();
  }
}
