import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Endpoints } from '../endpoints';
import { startLocalServers } from '../server/startLocalServers';
import { getStackEndpoints, type StackName } from '../stacks';
import { checkPrerequisites } from './prerequisites';
import { startEmulators, type EmulatorOptions } from './startEmulators';

interface StackOptions extends EmulatorOptions {
  stackName: StackName;
  host?: string;
  /** Starts a further server in this process, on one of the stack's ports. */
  startServer?: (endpoints: Endpoints) => Promise<void>;
  /** Runs once the emulators are ready, before `command`. */
  prepareData?: () => Promise<void>;
  /** A program and its arguments. The stack stops when it exits. */
  command: [string, ...string[]];
}

// A signal ends the command, and this process stays until the emulators have exported and stopped.
const interruption = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => interruption.abort());

/** Runs `command` beside a stack of local servers. Exits the process unless the command succeeds. */
export async function runStack({
  stackName,
  command,
  host = '127.0.0.1',
  startServer,
  prepareData,
  ...options
}: StackOptions): Promise<void> {
  const endpoints = getStackEndpoints(stackName);
  await checkPrerequisites(endpoints);

  const stopLocalServers = await startLocalServers(endpoints, host);
  await startServer?.(endpoints);
  console.log('Starting the Firebase emulators…');
  const stopEmulators = await startEmulators(endpoints, host, options);
  const exitCode = await Promise.resolve(prepareData?.())
    .then(() => runCommand(command, endpoints.projectId))
    .finally(stopEmulators);
  stopLocalServers();
  if (exitCode !== 0) process.exit(exitCode ?? 1);
}

async function runCommand(
  [program, ...programArguments]: StackOptions['command'],
  projectId: string,
): Promise<number | null> {
  if (interruption.signal.aborted) return null;
  const child = spawn(program, programArguments, {
    stdio: 'inherit',
    env: { ...process.env, GCLOUD_PROJECT: projectId },
  });
  interruption.signal.addEventListener('abort', () => child.kill('SIGINT'));
  await once(child, 'exit');
  return child.exitCode;
}
