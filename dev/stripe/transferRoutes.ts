import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { AccountStore } from './accountSettings';

const transferParametersSchema = z.object({
  amount: z.coerce.number().int().positive(),
  currency: z.literal('jpy'),
  destination: z.string(),
  transfer_group: z.string(),
});
type TransferParameters = z.infer<typeof transferParametersSchema>;

interface Reply {
  status: number;
  body: object;
}

/** Like Stripe, it replays the reply of an executed request, failed or not, for the same key. */
export function createTransferRoutes(accounts: AccountStore): Router {
  const router = Router();
  const transfers: TransferParameters[] = [];
  const repliesByKey = new Map<string, Reply>();

  function executeTransfer(parameters: TransferParameters): Reply {
    const { status, transferFault } = accounts.getSettings(parameters.destination);
    if (transferFault === 'server-error') return buildErrorReply(500, 'api_error');
    if (transferFault === 'underfunded') return buildErrorReply(400, 'balance_insufficient');
    if (status !== 'active') return buildErrorReply(400, 'insufficient_capabilities_for_transfer');

    const transfer = { ...parameters, id: `tr_${randomUUID()}`, object: 'transfer' };
    transfers.push(transfer);
    return { status: 200, body: transfer };
  }

  /** Returns `null` when the connection is to be dropped. */
  function handleTransfer(parameters: TransferParameters, key: string): Reply | null {
    const { transferFault } = accounts.getSettings(parameters.destination);
    if (transferFault === 'outage') return null;
    if (transferFault === 'rate-limit') return buildErrorReply(429, 'rate_limit');

    const reply = repliesByKey.get(key) ?? executeTransfer(parameters);
    repliesByKey.set(key, reply);
    return transferFault === 'lost-reply' ? null : reply;
  }

  router.post('/v1/transfers', (request, response) => {
    const key = request.get('idempotency-key') ?? randomUUID();
    const reply = handleTransfer(transferParametersSchema.parse(request.body), key);
    if (reply) {
      response.status(reply.status).json(reply.body);
    } else {
      request.socket.destroy();
    }
  });

  router.get('/v1/transfers', ({ query }, response) => {
    const data = transfers.filter(({ transfer_group }) => transfer_group === query.transfer_group);
    response.json({ object: 'list', data, has_more: false });
  });

  // Expires the keys that contain `text`, as Stripe does after 24 hours.
  router.delete('/idempotency-keys/:text', ({ params }, response) => {
    for (const key of repliesByKey.keys()) if (key.includes(params.text)) repliesByKey.delete(key);
    response.sendStatus(204);
  });

  return router;
}

function buildErrorReply(status: number, code: string): Reply {
  const type = status >= 500 ? 'api_error' : 'invalid_request_error';
  return { status, body: { error: { type, code, message: code } } };
}
