import './emulatorEnvironment';
import { once } from 'node:events';
import express, { json, raw, type Router } from 'express';
import type { Endpoints } from '../endpoints';
import { getFunctionUrl } from '../stripe/configuration';
import { createTestProject } from './createTestProject';

/** The body limit and the `rawBody` property of Cloud Functions. */
const BODY_OPTIONS: Parameters<typeof raw>[0] = {
  limit: '32mb',
  verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
};

/** Serves the Cloud Functions for any number of projects. The Functions emulator serves only one. */
export async function startFunctionsHost(stack: Endpoints): Promise<void> {
  const projects = new Map<string, Promise<Router>>();

  function getProject(projectId: string): Promise<Router> {
    const project = projects.get(projectId) ?? createTestProject(stack, projectId);
    projects.set(projectId, project);
    return project;
  }

  const server = express()
    .use(json(BODY_OPTIONS), raw({ ...BODY_OPTIONS, type: '*/*' }))
    // The Stripe stand-in sends its events to the stack's project. Each project ignores others' accounts.
    .post(`/${stack.projectId}/:region/receiveStripeEvent`, async (request, response) => {
      for (const projectId of projects.keys()) {
        await fetch(getFunctionUrl({ ...stack, projectId }, 'receiveStripeEvent'), {
          method: 'POST',
          headers: {
            'content-type': 'application/json',
            'stripe-signature': request.get('stripe-signature') ?? '',
          },
          body: JSON.stringify(request.body),
        });
      }
      response.sendStatus(200);
    })
    .use('/:projectId', async (request, response, next) => {
      const handleRequest = await getProject(request.params.projectId);
      handleRequest(request, response, next);
    })
    .listen(stack.ports.functions, '127.0.0.1');

  // A busy Jest worker notices a closed idle connection only after it has reused it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
}
