import type { ScenarioContext } from '../scenario';

export async function captureAccountDeletion(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  const startButton = page.getByRole('button', { name: t('accountDeletion.start') });
  await openApp('/delete-account', 'takeshi');
  await startButton.waitFor();
  await capture('delete-account');

  await startButton.click();
  await capture('delete-account-confirmation');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('accountDeletion.confirm') }).click();
  await capture('delete-account-offline');
}
