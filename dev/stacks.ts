import { getEndpoints, type Endpoints } from './endpoints';

const STACK_OFFSETS = { dev: 0, test: 20, screenshots: 40, benchmark: 60 };
const DEFAULT_BASE_PORT = 8100;

export type StackName = keyof typeof STACK_OFFSETS;

export function getStackEndpoints(stackName: StackName): Endpoints {
  const basePort = Number(process.env.ICHIZEN_BASE_PORT ?? DEFAULT_BASE_PORT);
  return getEndpoints(basePort + STACK_OFFSETS[stackName]);
}
