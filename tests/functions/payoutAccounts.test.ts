import { buildAccountEvent } from '@/dev/stripe/accountEvent';
import { getStripeStandInConfiguration } from '@/dev/stripe/configuration';
import { PAYOUT_ACCOUNTS } from '@/domain/money/payoutAccount';
import { createPayoutAccountLink } from '@/functions/src/payouts/createPayoutAccountLink';
import { receiveStripeEvent } from '@/functions/src/payouts/receiveStripeEvent';
import { refreshPayoutAccount } from '@/functions/src/payouts/refreshPayoutAccount';
import { callWebhook, configureStripe, createHero, createSupporter } from '../support/money';
import { endpoints, readDocument } from '../support/server';

jest.mock('firebase-functions/logger');

const { webhookSecret } = getStripeStandInConfiguration(endpoints);

async function readStatus(user) {
  return (await readDocument(PAYOUT_ACCOUNTS, user.id)).status;
}

test.each([
  ['restricted', 'pending'],
  ['pending', 'pending'],
  ['active', 'enabled'],
  ['rejected', 'restricted'],
])(
  'refreshPayoutAccount stores a new account that is %s at Stripe as %s',
  async (status, expected) => {
    const user = await createSupporter();
    await user.call(createPayoutAccountLink, null);
    await configureStripe(await readDocument(PAYOUT_ACCOUNTS, user.id), { status });

    await user.call(refreshPayoutAccount, null);

    expect(await readStatus(user)).toBe(expected);
  },
);

test('createPayoutAccountLink links to the existing account', async () => {
  const hero = await createHero();

  const { url } = await hero.call(createPayoutAccountLink, null);

  expect(url).toContain(hero.providerAccountId);
});

describe('receiveStripeEvent, after Stripe restricts an enabled account,', () => {
  let hero;

  beforeEach(async () => {
    hero = await createHero();
    await configureStripe(hero, { status: 'restricted' });
  });

  function sendEvent({ body, headers }) {
    return callWebhook(receiveStripeEvent, { rawBody: Buffer.from(body), headers });
  }

  test('stores the restriction', async () => {
    expect(await sendEvent(buildAccountEvent(hero.providerAccountId, webhookSecret))).toBe(200);
    expect(await readStatus(hero)).toBe('restricted');
  });

  test('keeps the current status when an old event is repeated after a newer one', async () => {
    const oldEvent = buildAccountEvent(hero.providerAccountId, webhookSecret);
    await sendEvent(oldEvent);
    await configureStripe(hero, { status: 'active' });
    await sendEvent(buildAccountEvent(hero.providerAccountId, webhookSecret));

    await sendEvent(oldEvent);

    expect(await readStatus(hero)).toBe('enabled');
  });

  test.each([
    ['a wrong signature', () => buildAccountEvent(hero.providerAccountId, 'whsec_other')],
    [
      'no signature',
      () => ({ ...buildAccountEvent(hero.providerAccountId, webhookSecret), headers: {} }),
    ],
  ])('rejects an event with %s', async (_name, buildEvent) => {
    expect(await sendEvent(buildEvent())).toBe(400);
    expect(await readStatus(hero)).toBe('enabled');
  });

  test('ignores a live event in test mode', async () => {
    await sendEvent(buildAccountEvent(hero.providerAccountId, webhookSecret, true));

    expect(await readStatus(hero)).toBe('enabled');
  });
});
