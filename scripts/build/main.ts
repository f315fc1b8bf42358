import { choose } from '../choose';
import { exitIfStepFailed } from '../programs';
import { build, TARGETS } from './targets';

const typed = process.argv.slice(2);

try {
  for (const name of choose(typed.length > 0 ? typed : ['server', 'web'], TARGETS)) {
    await build(name);
  }
} catch (error) {
  exitIfStepFailed(error);
}
