import { mkdir } from 'node:fs/promises';
import { fromRoot } from '../paths';
import { runTool } from '../programs';

export async function expoExport(
  outDir: string,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<void> {
  // Metro caches in the temporary folder, where two checkouts would read each other's results.
  const cache = fromRoot('dist/cache/metro');
  await mkdir(cache, { recursive: true });
  await runTool('expo', ['export', '--output-dir', outDir, ...args], {
    cwd: fromRoot('mobile'),
    stdio: ['ignore', process.stderr, process.stderr],
    env: {
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      TMPDIR: cache,
      TEMP: cache,
      ...env,
    },
  });
}
