import { runStack } from './runStack';

// Keeps the test stack up until Ctrl-C, for repeated `npx jest --runInBand <pattern>` runs.
void runStack({
  stackName: 'test',
  command: ['sh', '-c', 'echo Test emulators are ready. && exec tail -f /dev/null'],
});
