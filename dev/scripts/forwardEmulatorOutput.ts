import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

// Each callable request logs a DEBUG line, which would scroll the sign-in codes out of view.
// The SIGINT that the CLI reports as Ctrl-C comes from stopEmulators, also after seeding.
const IGNORED_LINE = /"severity":"DEBUG"|SIGINT \(Ctrl-C\)/;

export async function forwardEmulatorOutput(cliOutput: Readable): Promise<void> {
  for await (const line of createInterface({ input: cliOutput })) {
    if (!IGNORED_LINE.test(line)) console.log(line);
  }
}
