import { locateText, pressButton } from '../pageActions';
import { stallReads } from '../readFaults';
import type { ScenarioContext } from '../scenario';

async function openRanking({ page, t, openApp }: ScenarioContext, uid: string): Promise<void> {
  await openApp('/', uid);
  await page.getByRole('tab', { name: t('shell.tabs.ranking') }).click();
}

async function captureLoadedRanking(
  { page, t, capture }: ScenarioContext,
  stateName: string,
): Promise<void> {
  await page.getByRole('link', { name: t('ranking.medals.gold') }).waitFor();
  await locateText(page, t('ranking.loadingPosition')).waitFor({ state: 'hidden' });
  await capture(stateName);
}

async function selectPrefecture(
  { page, t, capture }: ScenarioContext,
  name: RegExp,
): Promise<void> {
  await page.getByRole('button', { name: `${t('ranking.area')},` }).click();
  await capture('ranking-areas');
  // A scroll event cancels a press, so the hover scrolls the option into view first.
  await page.getByRole('radio', { name }).hover();
  await page.getByRole('radio', { name }).click();
  await page.getByRole('radio', { name }).waitFor({ state: 'hidden' });
}

export async function captureRanking(context: ScenarioContext): Promise<void> {
  const { page, t, capture } = context;
  await openRanking(context, 'haruka');
  await captureLoadedRanking(context, 'ranking');

  await page.getByRole('tab', { name: t('ranking.thisMonth') }).click();
  await captureLoadedRanking(context, 'ranking-month');
  await pressButton(page, t('history.previous.month'));
  await captureLoadedRanking(context, 'ranking-final');

  await page.getByRole('tab', { name: t('ranking.allTime') }).click();
  await selectPrefecture(context, /Hiroshima|広島/);
  await captureLoadedRanking(context, 'ranking-one-user');

  await locateText(page, t('ranking.otherPrefectureMessage')).click();
  await captureLoadedRanking(context, 'ranking-prefecture');

  await page.context().setOffline(true);
  await capture('ranking-offline');
  await page.getByRole('tab', { name: t('ranking.thisMonth') }).click();
  await capture('ranking-offline-uncached');
}

export async function captureUnrankedStates(context: ScenarioContext): Promise<void> {
  const { page, t, capture } = context;
  await openRanking(context, 'nozomi');
  await selectPrefecture(context, /Nagasaki|長崎/);
  await locateText(page, t('ranking.emptyTitle')).waitFor();
  await locateText(page, t('ranking.unrankedTitle')).waitFor();
  await capture('ranking-empty');

  await page.route('**/getOwnPosition', (route) => route.abort());
  await selectPrefecture(context, /Toyama|富山/);
  await captureLoadedRanking(context, 'ranking-position-error');

  await stallReads(page);
  await page.getByRole('tab', { name: t('ranking.thisMonth') }).click();
  await capture('ranking-loading');
}
