import { CELEBRATIONS } from '@/domain/celebrations/celebrations';
import { deletePost } from '@/functions/src/posts/deletePost';
import { getCollection } from '@/functions/src/runtime/database';
import { FieldValue } from 'firebase-admin/firestore';
import { callAsUser } from '../../server/callAsUser';
import { locateText, pressButton } from '../pageActions';
import { stallReads } from '../readFaults';
import type { ScenarioContext } from '../scenario';

async function openOwnProfile({ page, t, openApp }: ScenarioContext, uid: string): Promise<void> {
  await openApp('/', uid);
  await page.getByRole('tab', { name: t('shell.tabs.profile') }).click();
  await page.getByText(t('radar.axes.contribution.name'), { exact: true }).hover();
}

export async function captureOwnProfile(context: ScenarioContext): Promise<void> {
  const { page, t, capture } = context;
  await openOwnProfile(context, 'haruka');
  await capture('profile');
  await page.mouse.wheel(0, 620);
  await capture('profile-scrolled');

  await page.getByRole('button', { name: t('profile.badgesAndStamps') }).click();
  await locateText(page, t('badges.names.activities-1')).hover();
  await capture('badges');
  await page.mouse.wheel(0, 900);
  await capture('badges-scrolled');

  await pressButton(page, t('ui.back'));
  await page.getByRole('button', { name: t('radar.explanationTitle') }).click();
  await capture('profile-radar-sheet');
}

export async function captureMemberProfile(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  const radarLabel = page.getByText(t('radar.axes.contribution.name'), { exact: true });
  await openApp('/', 'haruka');
  await page.getByRole('tab', { name: t('shell.tabs.ranking') }).click();
  await page.getByRole('link', { name: t('ranking.medals.gold') }).click();
  await radarLabel.waitFor();
  await capture('profile-top-rank');
  await pressButton(page, t('profile.seeAll'));
  await page.getByTestId('activity-row').first().waitFor();
  await capture('profile-activities');

  await openApp('/user/shonan');
  await radarLabel.waitFor();
  await capture('profile-long-name');

  await openApp('/user/missing');
  await locateText(page, t('profile.unavailableTitle')).waitFor();
  await capture('profile-unavailable');
}

export async function captureEmptyProfile(context: ScenarioContext): Promise<void> {
  const { page, t, capture } = context;
  await openOwnProfile(context, 'nozomi');
  await capture('profile-empty');
  await page.mouse.wheel(0, 2_000);
  await capture('profile-empty-scrolled');

  await page.getByRole('button', { name: t('pointHistory.title') }).click();
  await locateText(page, t('pointHistory.emptyTitle')).waitFor();
  await capture('point-history-empty');
}

export async function captureProfileLoading(context: ScenarioContext): Promise<void> {
  const { page, t, capture } = context;
  await openOwnProfile(context, 'haruka');
  await stallReads(page);
  await page.reload();
  await locateText(page, t('ranks.titles.B')).waitFor();
  await capture('profile-loading');

  await page.context().setOffline(true);
  await capture('profile-offline');
}

export async function capturePointHistory(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/', 'haruka');
  await page
    .getByRole('button', { name: t('ranks.label', { rank: 'B' }) })
    .first()
    .click();
  await capture('ranks-sheet');

  await page.getByRole('button', { name: t('pointHistory.title') }).click();
  await locateText(page, t('pointHistory.reasons.post-published')).nth(4).waitFor();
  await capture('point-history');
  await page.context().setOffline(true);
  await capture('point-history-offline');
}

export async function capturePointReversal(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  await callAsUser(server, 'sora', deletePost, { postId: 'sora-1' });
  await openApp('/point-history', 'sora');
  await locateText(page, t('pointHistory.reasons.post-deleted')).first().waitFor();
  await capture('point-history-reversal');
}
capturePointReversal.changesSharedData = true;

export async function captureCelebrations(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  await getCollection(server, CELEBRATIONS)
    .doc('ren')
    .update({ shownIds: FieldValue.arrayRemove('rank-B', 'activities-10', 'hours-10') });
  await openApp('/', 'ren');
  await locateText(page, t('celebrations.continue')).waitFor();
  await capture('rank-up');

  await locateText(page, t('celebrations.continue')).click();
  await locateText(page, t('celebrations.newBadge', { count: 2 })).waitFor();
  await capture('badge-unlock');
}
captureCelebrations.changesSharedData = true;
