import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { createProductionServices } from '../productionServices';
import { runOperatorCommand, USAGE } from './runOperatorCommand';

// Runs on the operator's computer with their Application Default Credentials. It is not deployed.
async function runMain(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.project) throw new Error(`--project is required\n\n${USAGE}`);

  const services = createProductionServices(initializeApp({ projectId: values.project }));
  console.log(await runOperatorCommand(services, positionals));
}

runMain().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
