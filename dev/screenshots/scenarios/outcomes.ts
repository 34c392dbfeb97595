import { getJstDate } from '@/domain/time/calendar';
import { startAccountDeletion } from '@/functions/src/accountDeletion/deletionJobs';
import { cancelPayout } from '@/functions/src/operator/payoutCommands';
import { addDays } from 'date-fns/addDays';
import {
  cashOutPoints,
  enablePayoutAccount,
  purchasePack,
  refundPurchase,
  tipUser,
} from '../../billing/moneyActions';
import { createMember } from '../createMember';
import { locateField, locateText, pressButton } from '../pageActions';
import type { ScenarioContext } from '../scenario';

const DELAY_DAYS = 14;

export async function captureUnconfirmedTip(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const uid = await createMember(server, { emailVerified: true });
  await purchasePack(server, uid, 'points_500');
  await openApp('/user/shonan', uid);
  await page.route('**/sendTip', (route) => route.abort());
  await pressButton(page, t('tips.profileAction'));
  await pressButton(page, t('tips.send', { count: 50 }));
  await pressButton(page, t('tips.confirm'));
  await locateText(page, t('outcomes.waitingMessage')).waitFor();
  await capture('tip-waiting');

  await page.mouse.click(20, 8);
  await pressButton(page, t('tips.profileAction'));
  await locateText(page, t('tips.earlierUnknown')).waitFor();
  await capture('tip-earlier-unknown');

  await page.unroute('**/sendTip');
  await locateText(page, t('tips.sendAnother')).waitFor();
  await capture('tip-earlier-sent');
}

export async function captureUnconfirmedPurchase(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  await page.route('**/verifyReceipt', (route) => route.abort());
  await openApp('/shop', await createMember(server, { emailVerified: true }));
  await pressButton(page, /¥800/);
  await locateText(page, t('shop.unconfirmed')).waitFor();
  await capture('shop-unconfirmed');

  await openApp('/delete-account');
  await locateText(page, t('accountDeletion.unconfirmedPurchase')).waitFor();
  await capture('delete-account-unconfirmed-purchase');

  await page.route('**/deleteAccount', () => undefined);
  await page.route('**/deleteAccount', (route) => route.abort(), { times: 1 });
  await pressButton(page, t('accountDeletion.start'));
  await pressButton(page, t('accountDeletion.confirm'));
  await locateText(page, t('outcomes.checking')).last().waitFor();
  await capture('delete-account-checking');
}

export async function capturePayoutReview(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const buyerId = await createMember(server, { emailVerified: true });
  const heroId = await createMember(server, { emailVerified: true });
  const storeTxId = await purchasePack(server, buyerId, 'points_3000');
  await tipUser(server, buyerId, { toId: heroId, amount: 3_400 });
  await enablePayoutAccount(server, heroId);
  const result = { transferDate: getJstDate(addDays(server.getNow(), DELAY_DAYS)) };
  await page.route('**/getTransferDate', (route) => route.fulfill({ json: { result } }));
  await openApp('/earnings', heroId);
  await page.getByRole('tab', { name: t('wallet.lists.payouts') }).click();

  const payoutId = await cashOutPoints(
    { ...server, getPayoutDelayDays: () => DELAY_DAYS },
    heroId,
    3_400,
  );
  await page.getByTestId('wallet-record').waitFor();
  await capture('earnings-payout-scheduled');

  await refundPurchase(server, storeTxId);
  await locateText(page, t('earnings.payoutUnderReview')).waitFor();
  await capture('earnings-payout-under-review');

  await cancelPayout(server, [payoutId]);
  await locateText(page, t('earnings.payoutCancelled')).waitFor();
  await capture('earnings-payout-cancelled');
  await page.getByTestId('wallet-record').scrollIntoViewIfNeeded();
  await capture('earnings-payout-row');

  await pressButton(page, t('earnings.request'));
  await capture('earnings-confirmation-under-review');
}

export async function captureEndedSession(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const uid = await createMember(server);
  await openApp('/edit-profile', uid);
  await page.route('**/updateProfile', (route) => route.abort());
  await page.getByRole('textbox').first().fill('Aoi Hayashi');
  await pressButton(page, t('profileForm.save'));
  await locateText(page, t('outcomes.waitingMessage')).waitFor();
  await capture('edit-profile-waiting');

  // On about:blank, the script that signs the page in has no localStorage.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await startAccountDeletion(server, uid);
  await server.auth.deleteUsers([uid]);
  await openApp('/');
  await locateText(page, t('auth.endReasons.deleted')).waitFor();
  await capture('welcome-account-deleted');

  await pressButton(page, t('auth.signInWithEmail'));
  await locateField(page, t('auth.email')).fill('taro..yamada@docomo.ne.jp');
  await pressButton(page, t('auth.sendCode'));
  await capture('sign-in-misplaced-dot');
}
