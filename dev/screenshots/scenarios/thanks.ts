import { DAILY_POST_COUNTS } from '@/domain/posts/dailyPostCounts';
import { getCollection } from '@/functions/src/runtime/database';
import { selectSeedText } from '../../seed/language';
import { createMember } from '../createMember';
import { locateField, locateText, pressButton } from '../pageActions';
import type { ScenarioContext } from '../scenario';

const POST_TEXT = selectSeedText({
  en: 'Morning flag duty at the school crossing.',
  ja: '朝の旗当番。今日もみんな元気でした。',
});

async function composeFlagDuty({ page, t }: ScenarioContext): Promise<void> {
  await pressButton(page, t('composer.title'));
  await page.getByRole('radio', { name: t('categories.traffic.full') }).click();
  await locateField(page, t('composer.description')).fill(POST_TEXT);
  await page.getByRole('radio', { name: t('units.minutes', { count: 30 }) }).click();
}

export async function captureThanks(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const uid = await createMember(server);
  await openApp('/', uid);
  await composeFlagDuty(context);
  await capture('composer-text');

  await pressButton(page, t('composer.submit'));
  await page.getByTestId('points-toast').waitFor();
  await capture('points-toast');
  await locateText(page, t('celebrations.newBadge', { count: 1 })).waitFor();
  await capture('first-badge');

  await getCollection(server, DAILY_POST_COUNTS).doc(uid).update({ postCount: 5 });
  await composeFlagDuty(context);
  await pressButton(page, t('composer.submit'));
  await locateText(page, t('thanks.title')).waitFor();
  await capture('points-toast-capped');
}
captureThanks.changesSharedData = true;
