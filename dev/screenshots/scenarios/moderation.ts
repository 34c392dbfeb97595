import { MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { setCaseDecision } from '@/functions/src/moderation/setCaseDecision';
import { getCollection } from '@/functions/src/runtime/database';
import { callAsUser } from '../../server/callAsUser';
import { locateText } from '../pageActions';
import { stallReads } from '../readFaults';
import type { ScenarioContext } from '../scenario';

export async function captureModeration(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/moderation', 'naomi');
  const card = page.getByTestId('case-card').first();
  await card.locator('img').waitFor();
  await capture('moderation');

  await card.getByRole('button', { name: t('moderation.actions.suspend') }).click();
  await capture('moderation-suspend-dialog');
  await page.getByRole('button', { name: t('ui.cancel') }).click();

  await card.getByRole('button').first().click();
  await page.getByRole('dialog').locator('img').waitFor();
  await capture('moderation-details');
  await page.getByRole('button', { name: t('ui.close') }).click({ position: { x: 160, y: 10 } });

  await page.getByRole('tab', { name: t('moderation.resolved.tab') }).click();
  await page
    .getByRole('button', { name: t('moderation.undo') })
    .first()
    .waitFor();
  await capture('moderation-resolved');
  await page.context().setOffline(true);
  await capture('moderation-offline-loaded');
}

export async function captureModerationEmpty(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { docs } = await getCollection(server, MODERATION_CASES)
    .where('status', '==', 'open')
    .get();
  const openCases = docs.map((document) => document.data());
  for (const { id: caseId, revision } of openCases) {
    await callAsUser(server, 'naomi', setCaseDecision, { caseId, revision, decision: 'dismiss' });
  }

  try {
    await openApp('/moderation', 'naomi');
    await locateText(page, t('moderation.open.emptyTitle')).waitFor();
    await capture('moderation-empty');
  } finally {
    for (const { id: caseId, revision } of openCases) {
      await callAsUser(server, 'naomi', setCaseDecision, {
        caseId,
        revision: revision + 1,
        decision: null,
      });
    }
  }

  await stallReads(page);
  await page.getByRole('tab', { name: t('moderation.resolved.tab') }).click();
  await capture('moderation-loading');

  await page.context().setOffline(true);
  await capture('moderation-offline');
}
captureModerationEmpty.changesSharedData = true;
