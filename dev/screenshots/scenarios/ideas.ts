import { getJstMonth } from '@/domain/time/calendar';
import { OWN_STATISTICS } from '@/domain/users/ownStatistics';
import { getCollection } from '@/functions/src/runtime/database';
import { seedRoutines } from '../../seed/routines';
import { createMember } from '../createMember';
import { openTimeline } from '../openTimeline';
import { locateText, pressButton } from '../pageActions';
import type { ScenarioContext } from '../scenario';

export async function captureIdeas(context: ScenarioContext): Promise<void> {
  const { page, t, capture } = context;
  await openTimeline(context);
  await capture('today-card');
  await page.getByTestId('week-row').click();
  await page.getByTestId('idea-row').first().waitFor();
  await capture('ideas');

  await pressButton(page, new RegExp(`^${t('reminder.title')}`));
  await page.getByRole('switch').click();
  await page.getByRole('radio', { name: '08:00' }).click();
  await page.getByRole('radiogroup').waitFor({ state: 'detached' });
  await page.getByRole('checkbox').last().click();
  await capture('reminder');
  await pressButton(page, t('ui.back'));

  await page.getByTestId('idea-row').first().click();
  await capture('idea');
  await pressButton(page, t('ideas.didIt'));
  await pressButton(page, t('routines.title'));
  await capture('routine-picker');
}

export async function captureRoutines(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const uid = await createMember(server);
  await openApp('/', uid);
  await page.getByTestId('post-card').first().waitFor();
  await capture('today-card-new-member');

  await seedRoutines(server, uid);
  const routineButtons = page.getByRole('button', {
    name: new RegExp(t('routines.postLabel', { text: '.+' })),
  });
  await routineButtons.first().click();
  await capture('routine-undo');
  await page.getByTestId('points-toast').waitFor();
  await capture('challenge-progress');

  await openApp('/routines');
  await locateText(page, t('routines.listHint')).waitFor();
  await capture('routines');
  await pressButton(page, new RegExp(t('routines.editLabel', { text: '.+' })));
  await capture('routine-editor');
}
captureRoutines.changesSharedData = true;

export async function captureFirstIdeas(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  await openApp('/ideas', await createMember(server));
  await page.getByTestId('idea-row').first().waitFor();
  await capture('ideas-new-member');
  await openApp('/routines');
  await locateText(page, t('routines.emptyTitle')).waitFor();
  await capture('routines-empty');
}

export async function captureStampCard(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/badges', 'haruka');
  const recapButton = page.getByRole('button', {
    name: new RegExp(t('challenges.recapRow', { month: '.+' })),
  });
  await recapButton.waitFor();
  await capture('stamp-card');
  await recapButton.click();
  await locateText(page, t('challenges.recapDaysCaption')).waitFor();
  await capture('recap');
}

export async function captureStampEarned(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const uid = await createMember(server);
  const month = getJstMonth(new Date());
  const postCountByDay = Object.fromEntries([1, 2, 3, 4, 5].map((day) => [`${month}-0${day}`, 1]));
  await getCollection(server, OWN_STATISTICS).doc(uid).set({ postCountByDay }, { merge: true });
  await openApp('/', uid);
  await locateText(page, t('challenges.openStampCard')).waitFor();
  await capture('stamp-earned');
}
