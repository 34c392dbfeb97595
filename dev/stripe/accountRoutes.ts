import { createHash } from 'node:crypto';
import { Router } from 'express';
import { accountSettingsSchema, type AccountSettings, type AccountStore } from './accountSettings';

const STATUS_DETAILS: Record<AccountSettings['status'], object[]> = {
  active: [],
  pending: [{ code: 'requirements_pending_verification', resolution: 'no_resolution' }],
  restricted: [{ code: 'requirements_past_due', resolution: 'provide_info' }],
  rejected: [{ code: 'rejected_other', resolution: 'contact_stripe' }],
};

export function createAccountRoutes(accounts: AccountStore): Router {
  const router = Router();

  router.post('/v2/core/accounts', (request, response) => {
    const keyHash = createHash('sha256').update(String(request.get('idempotency-key')));
    const id = `acct_${keyHash.digest('hex').slice(0, 16)}`;
    accounts.updateSettings(id, { status: 'restricted' });
    response.json({ id, object: 'v2.core.account' });
  });

  router.get('/v2/core/accounts/:id', ({ params: { id }, query }, response) => {
    const { status } = accounts.getSettings(id);
    const capability = { status, status_details: STATUS_DETAILS[status] };
    const capabilities = { stripe_balance: { stripe_transfers: capability, payouts: capability } };
    const isIncluded = Object.values(query).includes('configuration.recipient');
    const configuration = isIncluded ? { recipient: { applied: true, capabilities } } : null;
    response.json({ id, object: 'v2.core.account', configuration });
  });

  router.post('/settings/:id', ({ params, body }, response) => {
    accounts.updateSettings(params.id, accountSettingsSchema.partial().parse(body));
    response.sendStatus(204);
  });

  return router;
}
