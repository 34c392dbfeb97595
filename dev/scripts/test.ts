import { availableParallelism } from 'node:os';
import { startFunctionsHost } from '../functionsHost/startFunctionsHost';
import { runStack } from './runStack';

// A worker needs up to 1.5 GB.
const MAX_WORKER_COUNT = 8;
// A worker often waits for an emulator or a timer, so there are more workers than cores.
const WORKER_COUNT = Math.min(Math.floor(availableParallelism() * 1.5), MAX_WORKER_COUNT);
const JEST_OPTIONS = [`--maxWorkers=${WORKER_COUNT}`, '--workerIdleMemoryLimit=1500MB'];

// A larger young generation saves garbage collections.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;
// In a run of a few minutes, Java's second compiler and parallel collector cost more than they save.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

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
