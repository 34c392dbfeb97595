import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod';
import type { Endpoints } from '../endpoints';
import { buildAccountEvent } from './accountEvent';
import { accountSettingsSchema, type AccountStore } from './accountSettings';
import { getFunctionUrl, getStripeStandInConfiguration } from './configuration';

const linkParametersSchema = z.object({ account: z.string() });

/** Serves single-use account links, and the page on which a developer picks the account's status. */
export function createOnboardingRoutes(accounts: AccountStore, endpoints: Endpoints): Router {
  const router = Router();
  const { returnUrl, webhookSecret } = getStripeStandInConfiguration(endpoints);
  const unusedLinkIds = new Set<string>();

  /** The preview cannot see where its cross-origin frame navigates, so the page also tells it. */
  function buildReturnPage(hostname: string): string {
    const url = JSON.stringify(returnUrl.replace('127.0.0.1', hostname));
    return `<script>parent.postMessage(${url}, '*'); location.replace(${url});</script>`;
  }

  router.post('/v2/core/account_links', ({ body }, response) => {
    const { account } = linkParametersSchema.parse(body);
    const linkId = randomUUID();
    unusedLinkIds.add(linkId);
    const url = `http://127.0.0.1:${endpoints.ports.stripe}/onboarding/${account}/${linkId}`;
    response.json({ object: 'v2.core.account_link', account, url });
  });

  router
    .route('/onboarding/:accountId/:linkId')
    .get(({ params, hostname }, response) => {
      if (unusedLinkIds.delete(params.linkId)) {
        response.sendFile('onboarding.html', { root: __dirname });
      } else {
        response.send(buildReturnPage(hostname));
      }
    })
    .post(async ({ params: { accountId }, body, hostname }, response) => {
      accounts.updateSettings(accountId, accountSettingsSchema.pick({ status: true }).parse(body));
      await fetch(getFunctionUrl(endpoints, 'receiveStripeEvent'), {
        method: 'POST',
        ...buildAccountEvent(accountId, webhookSecret),
      });
      response.send(buildReturnPage(hostname));
    });

  return router;
}
