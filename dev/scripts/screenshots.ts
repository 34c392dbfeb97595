import { execSync } from 'node:child_process';
import { runStack } from './runStack';
import { writeSeedData } from './writeSeedData';

const DATA_DIRECTORY = '.output/screenshot-data';
const PREVIEW_DIRECTORY = '.output/preview';

async function takeScreenshots(captureArguments: string[]): Promise<void> {
  execSync(`expo export --platform web --output-dir ${PREVIEW_DIRECTORY} dev`, {
    stdio: 'inherit',
  });
  await writeSeedData('screenshots', DATA_DIRECTORY);
  await runStack({
    stackName: 'screenshots',
    command: [
      'tsx',
      'dev/screenshots/capture.ts',
      `--serve=dev/${PREVIEW_DIRECTORY}`,
      ...captureArguments,
    ],
    importDirectory: DATA_DIRECTORY,
  });
}

void takeScreenshots(process.argv.slice(2));
