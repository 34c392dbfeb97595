import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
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

/** Loads the functions as a deployment does: outside the workspace, with their own dependencies. */
function loadFunctionsInIsolation(): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'ichizen-functions-'));
  for (const name of ['package.json', 'package-lock.json', 'lib']) {
    cpSync(path.join('functions', name), path.join(directory, name), { recursive: true });
  }
  execSync('npm ci --omit=dev --prefer-offline --loglevel=error && node .', {
    cwd: directory,
    env: { ...process.env, GCLOUD_PROJECT: 'demo-ichizen', METADATA_SERVER_DETECTION: 'none' },
    stdio: 'inherit',
  });
  rmSync(directory, { recursive: true });
}

execSync('npm run build --workspace functions', { stdio: 'inherit' });
loadFunctionsInIsolation();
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
