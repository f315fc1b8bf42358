import { choose } from '../choose';
import { findTestData } from '../paths';
import { exitIfStepFailed } from '../programs';
import { runSuites } from './runSuites';
import { SUITES } from './suites';

const FORBID_SKIPS = '--forbid-skips';

async function main(args: string[]): Promise<void> {
  const typed = args.filter((arg) => arg !== FORBID_SKIPS);
  const names = choose(typed.length > 0 ? typed : Object.keys(SUITES), SUITES);
  const outcomes = await runSuites(
    names.map((name) => [name, SUITES[name]]),
    !args.includes(FORBID_SKIPS),
  );
  // Never a failure: the recordings are not the project's to ship.
  if (!findTestData()) {
    const reason = 'tests on real traces and map extracts need TEST_DATA_DIR';
    outcomes.push({ name: 'recordings', status: 'skipped', reason });
  }

  console.log('\n── summary ──');
  for (const { name, status, reason } of outcomes) {
    console.log(`${name.padEnd(12)}${status}${reason ? `: ${reason}` : ''}`);
  }
  process.exitCode = outcomes.some(({ status }) => status === 'FAILED') ? 1 : 0;
}

await main(process.argv.slice(2)).catch(exitIfStepFailed);
