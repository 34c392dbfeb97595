import { detect } from 'detect-port';
import which from 'which';
import type { Endpoints } from '../endpoints';

const REQUIRED_PROGRAMS = {
  java: 'Java is missing. Install a JDK (17 or later), which the Firestore emulator needs.',
  firebase: 'The Firebase CLI is missing. Install it with: npm install --global firebase-tools@14',
};

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export async function checkPrerequisites({ ports }: Endpoints): Promise<void> {
  for (const [program, message] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!(await which(program, { nothrow: true }))) exitWithMessage(message);
  }
  for (const [name, port] of Object.entries(ports)) {
    if ((await detect({ port, hostname: '127.0.0.1' })) !== port) {
      exitWithMessage(
        `Port ${port} (${name}) is in use. Stop its process, or set ICHIZEN_BASE_PORT to another base.`,
      );
    }
  }
}
