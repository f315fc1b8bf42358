import { fromRoot } from './paths';
import { exitIfStepFailed, runTool } from './programs';

await runTool('drizzle-kit', ['generate', ...process.argv.slice(2)], {
  cwd: fromRoot('server'),
}).catch(exitIfStepFailed);
