import { execSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { VARIANTS } from '../screenshots/variants';
import { runStack } from './runStack';
import { writeSeedData } from './writeSeedData';

const DATA_DIRECTORY = '.output/screenshot-data';
const PREVIEW_DIRECTORY = '.output/preview';

async function takeScreenshots(captureArguments: string[]): Promise<void> {
  execSync(`expo export --platform web --output-dir ${PREVIEW_DIRECTORY} dev`, {
    stdio: 'inherit',
  });

  const { variant: nameFilter = '' } = parseArgs({
    args: captureArguments,
    allowPositionals: true,
    options: { variant: { type: 'string' } },
  }).values;
  const variants = VARIANTS.filter(({ name }) => name.includes(nameFilter));

  // The seed and the scenarios run in child processes, which inherit SEED_LANGUAGE.
  for (const language of new Set(variants.map((variant) => variant.language))) {
    process.env.SEED_LANGUAGE = language;
    await writeSeedData('screenshots', `${DATA_DIRECTORY}-${language}`);
  }

  // The Firestore emulator slows with use until queries time out, so each variant restarts it.
  for (const { name, language } of variants) {
    process.env.SEED_LANGUAGE = language;
    await runStack({
      stackName: 'screenshots',
      command: [
        'tsx',
        'dev/screenshots/capture.ts',
        `--serve=dev/${PREVIEW_DIRECTORY}`,
        ...captureArguments,
        `--variant=${name}`,
      ],
      importDirectory: `${DATA_DIRECTORY}-${language}`,
    });
  }
}

void takeScreenshots(process.argv.slice(2));
