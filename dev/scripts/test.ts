import { startFunctionsHost } from '../functionsHost/startFunctionsHost';
import { runStack } from './runStack';

// Tests often wait for the emulators, so no core is reserved for those. Each file leaks its modules.
const JEST_OPTIONS = ['--maxWorkers=100%', '--workerIdleMemoryLimit=1500MB'];

async function runTests(): Promise<void> {
  await runStack({
    stackName: 'test',
    hasFunctions: false,
    startServer: startFunctionsHost,
    command: ['jest', ...JEST_OPTIONS, ...process.argv.slice(2)],
  });
  // The host's servers and Admin SDK clients would keep this process alive.
  process.exit(0);
}

void runTests();
