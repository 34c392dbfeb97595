import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod';
import type { AccountStore } from './accountSettings';

const transferParametersSchema = z.object({
  amount: z.coerce.number().int().positive(),
  currency: z.literal('jpy'),
  destination: z.string(),
  transfer_group: z.string(),
});
type TransferParameters = z.infer<typeof transferParametersSchema>;

interface TransferResult {
  status: number;
  body: object;
}

/** Like Stripe, it replays the result of an executed request, failed or not, for the same key. */
export function createTransferRoutes(accounts: AccountStore): Router {
  const router = Router();
  const transfers: TransferParameters[] = [];
  const resultsByKey = new Map<string, TransferResult>();

  function executeTransfer(parameters: TransferParameters): TransferResult {
    const { status, transferFault } = accounts.getSettings(parameters.destination);
    if (transferFault === 'server-error') return buildErrorReply(500, 'api_error');
    if (transferFault === 'underfunded') return buildErrorReply(400, 'balance_insufficient');
    if (status !== 'active') return buildErrorReply(400, 'insufficient_capabilities_for_transfer');

    const transfer = { ...parameters, id: `tr_${randomUUID()}`, object: 'transfer' };
    transfers.push(transfer);
    return { status: 200, body: transfer };
  }

  /** Returns `null` when the connection is to be dropped. */
  function handleTransfer(parameters: TransferParameters, key: string): TransferResult | null {
    const { transferFault } = accounts.getSettings(parameters.destination);
    if (transferFault === 'outage') return null;
    if (transferFault === 'rate-limit') return buildErrorReply(429, 'rate_limit');

    const result = resultsByKey.get(key) ?? executeTransfer(parameters);
    resultsByKey.set(key, result);
    return transferFault === 'lost-response' ? null : result;
  }

  router.post('/v1/transfers', (request, response) => {
    const key = request.get('idempotency-key') ?? randomUUID();
    const result = handleTransfer(transferParametersSchema.parse(request.body), key);
    if (result) {
      response.status(result.status).json(result.body);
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
    for (const key of resultsByKey.keys()) if (key.includes(params.text)) resultsByKey.delete(key);
    response.sendStatus(204);
  });

  return router;
}

function buildErrorReply(status: number, code: string): TransferResult {
  const type = status >= 500 ? 'api_error' : 'invalid_request_error';
  return { status, body: { error: { type, code, message: code } } };
}
