import { FUNCTIONS_REGION } from '@/domain/api/contract';
import { createFunctions } from '@/functions/src/createFunctions';
import { Router, type RequestHandler } from 'express';
import type { Endpoints } from '../endpoints';
import { startMailbox } from '../mail/mailbox';
import { createTestProjectServices } from './createTestProjectServices';
import { startTriggers } from './startTriggers';

/** Returns the routes of one test file's project: its functions, its triggers and its mail. */
export async function createTestProject(stack: Endpoints, projectId: string): Promise<Router> {
  const { port, mails } = await startMailbox({ port: 0 });
  const ports = { ...stack.ports, smtp: port };
  const services = createTestProjectServices({ ...stack, ports }, projectId);
  const router = Router();
  let stopTriggers: (() => Promise<void>) | undefined;

  for (const [name, cloudFunction] of Object.entries(createFunctions(services))) {
    // An HTTPS function is an Express handler, and no test requests any other kind.
    router.use(`/${FUNCTIONS_REGION}/${name}`, cloudFunction as RequestHandler);
  }

  return router
    .put('/triggers', async (_request, response) => {
      stopTriggers = await startTriggers(services);
      response.sendStatus(204);
    })
    .delete('/triggers', async (_request, response) => {
      await stopTriggers?.();
      response.sendStatus(204);
    })
    .get('/codes/:email', ({ params }, response) =>
      response.send(mails.findLast(({ recipients }) => recipients.includes(params.email))?.code),
    );
}
