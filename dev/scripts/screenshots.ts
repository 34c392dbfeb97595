import { execSync } from 'node:child_process';
import { VARIANTS } from '../screenshots/variants';
import { runStack } from './runStack';
import { writeSeedData } from './writeSeedData';

const DATA_DIRECTORY = '.output/screenshot-data';
const PREVIEW_DIRECTORY = '.output/preview';

async function takeScreenshots(captureArguments: string[]): Promise<void> {
  execSync(`expo export --platform web --output-dir ${PREVIEW_DIRECTORY} dev`, {
    stdio: 'inherit',
  });
  await writeSeedData('screenshots', DATA_DIRECTORY);

  // The Firestore emulator slows with use until queries time out, so each variant restarts it.
  const hasVariant = captureArguments.some((argument) => argument.startsWith('--variant'));
  const runs = hasVariant
    ? [captureArguments]
    : VARIANTS.map(({ name }) => [...captureArguments, `--variant=${name}`]);
  for (const runArguments of runs) {
    await runStack({
      stackName: 'screenshots',
      command: [
        'tsx',
        'dev/screenshots/capture.ts',
        `--serve=dev/${PREVIEW_DIRECTORY}`,
        ...runArguments,
      ],
      importDirectory: DATA_DIRECTORY,
    });
  }
}

void takeScreenshots(process.argv.slice(2));
