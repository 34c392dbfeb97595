import { execSync, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import type { Endpoints } from '../endpoints';
import { forwardEmulatorOutput } from './forwardEmulatorOutput';
import { restoreSessions } from './restoreSessions';

export interface EmulatorOptions {
  /** Without the Functions emulator, no trigger runs. */
  hasFunctions?: boolean;
  importDirectory?: string;
  exportDirectory?: string;
}

/** Starts the Firebase emulators. Resolves, once they are ready, to a function that stops them. */
export async function startEmulators(
  endpoints: Endpoints,
  host: string,
  options: EmulatorOptions,
): Promise<() => Promise<void>> {
  const { hasFunctions = true, importDirectory, exportDirectory } = options;
  if (hasFunctions) {
    execSync('npm run --silent build:functions --workspace dev', { stdio: 'inherit' });
  }

  // The CLI accepts paths only below its configuration file, which must therefore be in the root.
  const configPath = `firebase.emulators-${endpoints.ports.app}.json`;
  writeFileSync(configPath, JSON.stringify(buildFirebaseConfig(endpoints, host)));

  const cliArguments = [
    'emulators:start',
    `--config=${configPath}`,
    `--project=${endpoints.projectId}`,
    '--log-verbosity=QUIET',
    // With an inspector port, all functions share one process instead of one per request.
    hasFunctions ? `--inspect-functions=${endpoints.ports.inspector}` : '--only=auth,firestore',
    ...(importDirectory ? [`--import=${importDirectory}`] : []),
    ...(exportDirectory ? [`--export-on-exit=${exportDirectory}`] : []),
  ];
  const cli = spawn('firebase', cliArguments, {
    // Keeps Ctrl-C from reaching the CLI, because a second signal makes it skip its export.
    detached: true,
    env: {
      ...process.env,
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      METADATA_SERVER_DETECTION: 'none',
    },
  });
  const exited = once(cli, 'exit');

  async function stopEmulators(): Promise<void> {
    cli.kill('SIGINT');
    await exited;
    rmSync(configPath);
  }

  try {
    const startupOutput = await readStartupOutput(cli);
    if (cli.exitCode !== null || startupOutput.includes('Failed to load function')) {
      throw new Error(`the emulators failed to start:\n${startupOutput}`);
    }
    if (importDirectory) await restoreSessions(endpoints, importDirectory);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  void forwardEmulatorOutput(cli.stdout);
  return stopEmulators;
}

/** Collects the CLI's output until the emulators are ready or the CLI exits. */
function readStartupOutput(cli: ChildProcessWithoutNullStreams): Promise<string> {
  return new Promise((resolve) => {
    let output = '';
    function appendOutput(chunk: Buffer): void {
      output += chunk.toString();
      if (!output.includes('All emulators ready')) return;
      cli.stdout.off('data', appendOutput);
      resolve(output);
    }
    cli.stdout.on('data', appendOutput);
    cli.stderr.pipe(process.stderr);
    cli.on('exit', () => resolve(output));
  });
}

function buildFirebaseConfig({ ports }: Endpoints, host: string): object {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      eventarc: { port: ports.eventarc },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      tasks: { port: ports.tasks },
      ui: { enabled: false },
      // Each Jest worker uses a project of its own.
      singleProjectMode: false,
    },
  };
}
