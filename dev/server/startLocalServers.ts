import type { Endpoints } from '../endpoints';
import { startInbox } from '../mail/startInbox';
import { startStripeStandIn } from '../stripe/startStripeStandIn';

/** Starts a provider's stand-in on its port, and resolves to a function that stops it. */
type StartServer = (endpoints: Endpoints, host: string) => Promise<() => void>;

const SERVER_STARTERS: StartServer[] = [startInbox, startStripeStandIn];

export async function startLocalServers(endpoints: Endpoints, host: string): Promise<() => void> {
  const stopFunctions = await Promise.all(
    SERVER_STARTERS.map((startServer) => startServer(endpoints, host)),
  );
  return () => stopFunctions.forEach((stopServer) => stopServer());
}
