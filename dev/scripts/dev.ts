import { existsSync } from 'node:fs';
import { runMigrations } from '@/functions/src/migrations/runMigrations';
import { createDevServerServices } from '../server/createDevServerServices';
import { startSchedules } from '../server/startSchedules';
import { getStackEndpoints } from '../stacks';
import { runStack } from './runStack';
import { writeSeedData } from './writeSeedData';

const DATA_DIRECTORY = 'dev/.data';

async function runDevStack(expoArguments: string[]): Promise<void> {
  if (!existsSync(DATA_DIRECTORY)) await writeSeedData('dev', DATA_DIRECTORY);
  const endpoints = getStackEndpoints('dev');
  const services = createDevServerServices(endpoints);
  startSchedules(services);
  await runStack({
    stackName: 'dev',
    prepareData: async () => console.log(await runMigrations(services)),
    command: ['expo', 'start', 'dev', `--port=${endpoints.ports.app}`, ...expoArguments],
    // A phone reaches the emulators over the local network.
    host: '0.0.0.0',
    importDirectory: DATA_DIRECTORY,
    exportDirectory: DATA_DIRECTORY,
  });
}

void runDevStack(process.argv.slice(2));
