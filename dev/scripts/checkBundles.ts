import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { exitWithMessage } from './prerequisites';

// Builds the three production bundles, and fails if a source map lists a file from dev/.

const OUTPUT_DIRECTORY = '.output/export';
const DEV_SOURCE = /^[./]*dev\//;
const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

function findSourceMap(directory: string): string {
  const fileName = readdirSync(directory).find((name) => name.endsWith('.map'));
  return path.join(directory, fileName ?? exitWithMessage(`${directory} has no source map`));
}

execSync('npm run build --workspace functions', { stdio: 'inherit' });
execSync(`expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}`, { stdio: 'inherit' });

const bundleDirectories = [
  'functions/lib',
  `${OUTPUT_DIRECTORY}/_expo/static/js/ios`,
  `${OUTPUT_DIRECTORY}/_expo/static/js/android`,
];

for (const directory of bundleDirectories) {
  const { sources } = sourceMapSchema.parse(
    JSON.parse(readFileSync(findSourceMap(directory), 'utf8')),
  );
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0) exitWithMessage(`${directory} contains ${devSources.join(', ')}`);
  console.log(`${directory}: ${sources.length} source files, none from dev/`);
}
