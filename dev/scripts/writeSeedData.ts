import { mkdirSync, renameSync, rmSync } from 'node:fs';
import type { StackName } from '../stacks';
import { runStack } from './runStack';

/** Exports a fresh seed to `outputDirectory`, which appears only once the seed is complete. */
export async function writeSeedData(stackName: StackName, outputDirectory: string): Promise<void> {
  const exportDirectory = `.output/partial-seed-${stackName}`;
  mkdirSync('.output', { recursive: true });
  await runStack({
    stackName,
    command: ['tsx', 'dev/seed/index.ts'],
    hasFunctions: false,
    exportDirectory,
  });
  rmSync(outputDirectory, { recursive: true, force: true });
  renameSync(exportDirectory, outputDirectory);
}
