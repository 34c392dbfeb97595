import type { Page } from 'playwright-core';
import { FAKE_BILLING_MODE_KEY, type FakeBillingMode } from '../../billing/fakeBillingMode';
import {
  grantBalance,
  purchasePack,
  refundPurchase,
  tipUser,
  enablePayoutAccount,
  cashOutPoints,
} from '../../billing/moneyActions';
import { getSeedName } from '../../seed/people';
import { configureStripeAccount, type AccountSettings } from '../../stripe/accountSettings';
import { createMember } from '../createMember';
import { getPageEndpoints, locateField, locateText, pressButton } from '../pageActions';
import { stallReads } from '../readFaults';
import type { ScenarioContext } from '../scenario';

function setBillingMode(page: Page, mode: FakeBillingMode): Promise<void> {
  return page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: FAKE_BILLING_MODE_KEY,
    value: mode,
  });
}

function configureStripe(
  page: Page,
  accountId: string,
  changes: Partial<AccountSettings>,
): Promise<void> {
  return configureStripeAccount(getPageEndpoints(page), accountId, changes);
}

export async function captureTipSheet(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  await openApp('/post/takeshi-0', await createMember(server, { emailVerified: true }));
  await pressButton(page, t('tips.action'));
  await locateText(page, t('tips.shortfall', { count: 50 })).waitFor();
  await capture('tip-short-balance');

  await pressButton(page, t('tips.openShop'));
  await pressButton(page, /¥800/);
  await page.getByLabel(`${t('shop.balance')}, 525`).waitFor();
  await capture('shop-purchased');
  await page.goBack();
  await page
    .getByRole('button', { name: t('tips.send', { count: 50 }), disabled: false })
    .waitFor();
  await capture('tip-sheet');

  await locateField(page, t('tips.customAmount')).fill('20000');
  await pressButton(page, t('tips.sendWithoutAmount'));
  await capture('tip-invalid');
  await locateField(page, t('tips.customAmount')).fill('300');
  await page.context().setOffline(true);
  await capture('tip-offline');
}

export async function captureTipConfirmation(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const uid = await createMember(server, { emailVerified: true });
  await purchasePack(server, uid, 'points_500');
  await openApp('/user/shonan', uid);
  await pressButton(page, t('tips.profileAction'));
  await pressButton(page, t('tips.send', { count: 50 }));
  await capture('tip-confirmation');

  await pressButton(page, t('tips.confirm'));
  await locateText(page, t('tips.thanksTitle')).waitFor();
  await capture('tip-sent');
}

export async function captureVerificationPrompts(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/post/takeshi-0', 'sora');
  await pressButton(page, t('tips.action'));
  await capture('tip-anonymous');
  for (const screenName of ['shop', 'earnings']) {
    await openApp(`/${screenName}`);
    await locateText(page, t('auth.promptTitle')).waitFor();
    await page.getByRole('progressbar', { name: t('ui.loading') }).waitFor({ state: 'hidden' });
    await capture(`${screenName}-anonymous`);
  }
}

export async function capturePointShop(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const uid = await createMember(server, { emailVerified: true });
  await purchasePack(server, uid, 'points_100');
  const storeTxId = await purchasePack(server, uid, 'points_500');
  await tipUser(server, uid, { toId: 'kenji', postId: 'kenji-0', amount: 500 });
  await refundPurchase(server, storeTxId);
  await openApp('/shop', uid);
  await setBillingMode(page, 'pending');
  await pressButton(page, /¥1,900/);
  await locateText(page, t('shop.pending')).waitFor();
  await capture('shop-negative-and-pending');

  await page.route('**/preparePurchase', () => undefined);
  await pressButton(page, /¥160/);
  await capture('shop-purchasing');

  await setBillingMode(page, 'unavailable');
  await page.reload();
  await page.getByTestId('wallet-record').first().waitFor({ state: 'attached' });
  await capture('shop-unavailable');
  await page.mouse.wheel(0, 2_000);
  await capture('shop-purchases');
  await page.getByRole('tab', { name: t('wallet.lists.tipsSent') }).click();
  await page.getByTestId('wallet-record').getByText(getSeedName('kenji')).waitFor();
  await page.context().setOffline(true);
  await capture('shop-tips-sent-offline');
}

export async function captureEarnings(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/earnings', 'takeshi');
  await page.getByTestId('wallet-record').first().waitFor();
  await capture('earnings');
  await pressButton(page, t('earnings.request'));
  await capture('earnings-confirmation');

  await stallReads(page);
  await page.reload();
  await locateText(page, t('earnings.balance')).waitFor();
  await capture('earnings-loading');
  await page.context().setOffline(true);
  await capture('earnings-offline');
}

export async function capturePayoutOnboarding(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const stripePage = page.frameLocator('iframe');
  await openApp('/earnings', await createMember(server, { emailVerified: true }));
  await locateText(page, t('wallet.emptyMessages.tipsReceived')).hover();
  await capture('earnings-empty');

  await pressButton(page, t('earnings.accountActions.missing'));
  await stripePage.getByRole('heading').waitFor();
  await capture('earnings-onboarding');
  await stripePage.getByText('Leave it in verification').click();
  await locateText(page, t('earnings.accountMessages.verifying')).waitFor();
  await capture('earnings-account-verifying');

  await page.route('**/createPayoutAccountLink', (route) => route.abort());
  await pressButton(page, t('earnings.accountActions.verifying'));
  await page.getByRole('button', { name: t('ui.retry') }).waitFor();
  await capture('earnings-onboarding-error');
  await page.unroute('**/createPayoutAccountLink');
  await pressButton(page, t('ui.retry'));
  await stripePage.getByText('Reject the account').click();
  await locateText(page, t('earnings.accountMessages.rejected')).waitFor();
  await capture('earnings-account-rejected');
}

export async function capturePayoutStatuses(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const uid = await createMember(server, { emailVerified: true });
  const accountId = await enablePayoutAccount(server, uid);
  await grantBalance(server, uid, 'receivedBalance', 12_345);
  await openApp('/earnings', uid);
  await page.getByRole('tab', { name: t('wallet.lists.payouts') }).click();

  await configureStripe(page, accountId, { status: 'restricted' });
  await cashOutPoints(server, uid, 12_345);
  await locateText(page, t('earnings.payoutFailed')).waitFor();
  await locateText(page, t('earnings.accountMessages.restricted')).waitFor();
  await capture('earnings-payout-failed');

  await configureStripe(page, accountId, { status: 'active', transferFault: 'outage' });
  await page.reload();
  await pressButton(page, t('earnings.request'));
  await pressButton(page, t('earnings.confirm'));
  await locateText(page, t('earnings.payoutDelayed')).hover();
  await capture('earnings-payout-delayed');
}
