import { build } from '../build/targets';
import { fromRoot } from '../paths';
import { findPostgres, startCluster } from '../postgresCluster';
import { findChromium, runTool } from '../programs';

/** Rejects when it fails, and resolves with what is missing when it cannot run here. */
export type Suite = () => Promise<{ missing: string } | void>;

function vitest(project: string, env: NodeJS.ProcessEnv = {}, args: string[] = []): Promise<void> {
  return runTool('vitest', ['run', '--project', project, ...args], {
    env: { TEST_DATABASE_URL: '', ...env },
  });
}

const FAULTS = 'server/src/__tests__/faults';
const WITHOUT_FAULTS = ['--exclude', `${FAULTS}/**`];

function apiOnPostgres(url: string): Promise<void> {
  return vitest('api', { TEST_DATABASE_URL: url }, [
    ...WITHOUT_FAULTS,
    '--exclude',
    '**/persistence/embedded/**',
  ]);
}

export const SUITES = {
  format: () => runTool('prettier', ['--check', '--log-level=warn', '.']),
  lint: () => runTool('eslint', ['--max-warnings=0', '.']),
  async types() {
    await runTool('tsc', ['--project', '.']);
    await runTool('tsc', ['--project', 'mobile']);
  },
  unit: () => vitest('unit'),
  api: () => vitest('api', {}, WITHOUT_FAULTS),
  async postgres() {
    if (process.env.TEST_DATABASE_URL) return apiOnPostgres(process.env.TEST_DATABASE_URL);
    const binDir = findPostgres();
    if (!binDir) return { missing: 'install PostgreSQL, or set TEST_DATABASE_URL' };
    const cluster = await startCluster(binDir);
    return apiOnPostgres(cluster.url).finally(cluster.remove);
  },
  async faults() {
    if (!findPostgres()) return { missing: 'install PostgreSQL' };
    return vitest('api', {}, [FAULTS]);
  },
  simulation: () => vitest('simulation'),
  mobile: () => runTool('jest', [], { cwd: fromRoot('mobile') }),
  async browser() {
    const chromium = findChromium();
    if (!chromium) return { missing: 'install Chromium, or set CHROMIUM_PATH' };
    await build('web');
    return vitest('browser', { CHROMIUM_PATH: chromium });
  },
  async package() {
    await build('web');
    await vitest('package');
  },
} satisfies Record<string, Suite>;
