import { runStack } from './runStack';

// Keeps the test stack up until Ctrl-C, for repeated `npx jest <pattern>` runs.
void runStack({
  stackName: 'test',
  hasFunctions: false,
  command: ['tsx', 'watch', '--clear-screen=false', 'dev/scripts/serveTestFunctions.ts'],
});
