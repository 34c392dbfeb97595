import { existsSync } from 'node:fs';
import { startSchedules } from '../server/startSchedules';
import { getStackEndpoints } from '../stacks';
import { runStack } from './runStack';
import { writeSeedData } from './writeSeedData';

const DATA_DIRECTORY = 'dev/.data';

async function runDevStack(expoArguments: string[]): Promise<void> {
  if (!existsSync(DATA_DIRECTORY)) await writeSeedData('dev', DATA_DIRECTORY);
  const endpoints = getStackEndpoints('dev');
  startSchedules(endpoints);
  await runStack({
    stackName: 'dev',
    command: ['expo', 'start', 'dev', `--port=${endpoints.ports.app}`, ...expoArguments],
    // A phone reaches the emulators over the local network.
    host: '0.0.0.0',
    importDirectory: DATA_DIRECTORY,
    exportDirectory: DATA_DIRECTORY,
  });
}

void runDevStack(process.argv.slice(2));
