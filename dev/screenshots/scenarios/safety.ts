import { USERS } from '@/domain/users/user';
import { getCollection } from '@/functions/src/runtime/database';
import { createMember } from '../createMember';
import { locateField, locateText, pressButton } from '../pageActions';
import type { ScenarioContext } from '../scenario';

export async function captureReporting(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  await openApp('/post/riku-0', await createMember(server));
  await pressButton(page, t('posts.menu'));
  await capture('report-menu');

  await page.getByRole('button', { name: t('safety.report.post') }).click();
  await page.getByRole('radio', { name: t('safety.reasons.fake') }).click();
  await capture('report-sheet');

  await locateField(page, t('safety.note')).fill('This photo is from a travel site.');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('safety.sendReport') }).click();
  await capture('report-sheet-offline');
}

export async function captureBlocking(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  await openApp('/user/shonan', await createMember(server));
  await page.getByRole('button', { name: t('posts.menu') }).click();
  await page.getByRole('button', { name: t('safety.blockAction') }).click();
  await page.getByRole('alertdialog').waitFor();
  await capture('block-dialog');

  await pressButton(page, t('safety.block'));
  const unblockButton = page.getByRole('button', { name: t('safety.unblock') });
  await unblockButton.waitFor();
  await capture('blocked-profile');

  await openApp('/blocked-users');
  await unblockButton.waitFor();
  await capture('blocked-users');

  await unblockButton.click();
  await locateText(page, t('safety.noBlocksTitle')).waitFor();
  await capture('blocked-users-empty');
}

export async function captureAccountStatus(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const uid = await createMember(server);
  const reference = getCollection(server, USERS).doc(uid);
  await reference.update({ isUnderReview: true });
  await openApp('/', uid);
  await page.getByTestId('post-card').first().waitFor();
  await capture('account-under-review');

  await reference.update({ isHiddenByModerator: true });
  await locateText(page, t('accountStatus.hiddenTitle')).waitFor();
  await capture('account-hidden');

  await reference.update({ status: 'suspended' });
  await locateText(page, t('accountStatus.suspendedTitle')).waitFor();
  await capture('account-suspended');
}
