import { once } from 'node:events';
import express, { json, urlencoded } from 'express';
import type { Endpoints } from '../endpoints';
import { createAccountRoutes } from './accountRoutes';
import { createAccountStore } from './accountSettings';
import { createOnboardingRoutes } from './onboardingRoutes';
import { createTransferRoutes } from './transferRoutes';

/** Serves the part of Stripe's API that the payout provider calls. */
export async function startStripeStandIn(endpoints: Endpoints, host: string): Promise<() => void> {
  const accounts = createAccountStore();
  const server = express()
    .use(json(), urlencoded())
    .use(createAccountRoutes(accounts))
    .use(createOnboardingRoutes(accounts, endpoints))
    .use(createTransferRoutes(accounts))
    .listen(endpoints.ports.stripe, host);
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}
