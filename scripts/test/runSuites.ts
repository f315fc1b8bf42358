import { StepFailed } from '../programs';
import type { Suite } from './suites';

interface Outcome {
  name: string;
  status: 'passed' | 'FAILED' | 'skipped';
  reason?: string;
}

/** One failure does not stop the rest. Suites take turns, because each can fill two cores. */
export async function runSuites(suites: [string, Suite][], maySkip: boolean): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const [name, suite] of suites) {
    console.log(`\n── ${name} ──`);
    try {
      const skip = await suite();
      if (skip)
        outcomes.push({ name, status: maySkip ? 'skipped' : 'FAILED', reason: skip.missing });
      else outcomes.push({ name, status: 'passed' });
    } catch (error) {
      console.error(error instanceof StepFailed ? error.message : error);
      outcomes.push({ name, status: 'FAILED' });
    }
  }
  return outcomes;
}
