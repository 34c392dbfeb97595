import { runStack } from './runStack';

process.env.STRESS_SIZE = 'full';

void runStack({
  stackName: 'test',
  hasFunctions: false,
  command: ['jest', 'tests/stress', '--selectProjects', 'node'],
});
