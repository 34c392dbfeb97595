import type { Endpoints } from '../endpoints';
import { startInbox } from '../mail/startInbox';

/** Starts a provider's stand-in on its port, and resolves to a function that stops it. */
type StartServer = (endpoints: Endpoints, host: string) => Promise<() => void>;

const SERVER_STARTERS: StartServer[] = [startInbox];

export async function startLocalServers(endpoints: Endpoints, host: string): Promise<() => void> {
  const stopFunctions = await Promise.all(
    SERVER_STARTERS.map((startServer) => startServer(endpoints, host)),
  );
  return () => stopFunctions.forEach((stopServer) => stopServer());
}
