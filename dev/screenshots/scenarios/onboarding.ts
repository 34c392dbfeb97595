import { selectSeedText } from '../../seed/language';
import { locateField, locateText, pressButton } from '../pageActions';
import type { ScenarioContext } from '../scenario';

export async function captureFirstPost(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/');
  await locateText(page, t('auth.tagline')).waitFor();
  await capture('welcome');
  await page.route('**/accounts:signUp*', (route) => route.abort(), { times: 1 });
  await pressButton(page, t('auth.continueAnonymously'));
  await page.getByRole('alert').waitFor();
  await capture('welcome-error');

  await page.getByRole('button', { name: t('auth.continueAnonymously') }).click();
  await locateField(page, t('profileForm.displayName')).fill('林');
  await pressButton(page, t('profileForm.start'));
  await capture('profile-setup-invalid');

  await locateField(page, t('profileForm.displayName')).fill('Aoi');
  await page.getByRole('button', { name: t('profileForm.prefecture') }).click();
  await capture('profile-setup-prefectures');
  await page.getByRole('radio').nth(4).click();
  await capture('profile-setup');
  await pressButton(page, t('profileForm.start'));

  const submitButton = page.getByRole('button', { name: t('composer.submit'), exact: true });
  await pressButton(page, t('composer.title'));
  await submitButton.click();
  await capture('new-post-invalid');

  await page.getByRole('radio', { name: t('categories.litter.full') }).click();
  await locateField(page, t('composer.description')).fill(
    selectSeedText({
      en: 'Cleared the beach path with two neighbours.',
      ja: 'ご近所のお二人と、海沿いの道をそうじしました。',
    }),
  );
  await page.getByRole('radio', { name: t('units.minutes', { count: 60 }) }).click();
  await capture('new-post');

  await submitButton.click();
  await page
    .getByRole('alert')
    .and(locateText(page, t('units.pointsEarned', { count: 16 })))
    .waitFor();
  await capture('timeline-points-toast');
}
captureFirstPost.changesSharedData = true;
