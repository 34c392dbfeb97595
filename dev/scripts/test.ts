import { runStack } from './runStack';

// Screen tests share the Functions emulator's one database, so they run one file at a time.
// concurrently replaces {@} with the arguments after `--`.
const JEST_COMMANDS = [
  'jest {@} --maxWorkers=50% --selectProjects node',
  'jest {@} --maxWorkers=1 --workerIdleMemoryLimit=1500MB --selectProjects ios android',
];

const filters = process.argv.slice(2);
const jestArguments = filters.length > 0 ? [...filters, '--passWithNoTests'] : [];

void runStack({
  stackName: 'test',
  command: [
    'concurrently',
    '--raw',
    '--passthrough-arguments',
    ...JEST_COMMANDS,
    '--',
    ...jestArguments,
  ],
});
