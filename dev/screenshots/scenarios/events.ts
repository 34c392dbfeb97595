import { createMember } from '../createMember';
import { locateField, locateText, pressButton } from '../pageActions';
import type { ScenarioContext } from '../scenario';

export async function captureEventSearch({
  page,
  t,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  await openApp('/', 'haruka');
  await page.getByRole('tab', { name: t('timeline.tabs.events') }).click();
  await locateText(page, t('events.next')).waitFor();
  await capture('events');

  await page.getByRole('radio', { name: t('events.dateFilter.nextWeekend') }).click();
  await capture('events-date-filter');
  await pressButton(page, t('events.myEvents'));
  await capture('my-events');

  await page.getByRole('tab', { name: t('events.past.title') }).click();
  const finishedRow = page.getByRole('link', { name: t('events.peopleCount', { count: 25 }) });
  await finishedRow.waitFor();
  await capture('my-events-past');

  await finishedRow.click();
  const postButton = page.getByRole('button', { name: t('eventResult.post') });
  await postButton.waitFor();
  await capture('event-result');

  await pressButton(page, t('eventResult.seeAll'));
  await capture('event-posts');
}

export async function captureEventParticipation(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  await openApp('/event/river', await createMember(server));
  await locateText(page, t('events.privacyNote')).waitFor();
  await capture('event');

  await pressButton(page, t('events.join'));
  await locateText(page, t('events.joined')).waitFor();
  await capture('event-going');
  await pressButton(page, t('events.leave'));
  await pressButton(page, t('events.confirmLeave'));
  await locateText(page, t('events.privacyNote')).waitFor();

  await openApp('/event/beach-running');
  await locateText(page, t('events.privacyNote')).waitFor();
  await capture('event-running');
  await pressButton(page, t('checkIn.action'));
  await page.getByLabel(t('auth.code'), { exact: true }).fill('000000');
  await pressButton(page, t('checkIn.action'));
  await page.getByRole('alert').waitFor();
  await capture('event-check-in-code');
}

export async function captureEventHosting({
  page,
  t,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  await openApp('/event/beach-running', 'takeshi');
  await locateText(page, t('events.announce')).waitFor();
  await capture('event-host');

  await pressButton(page, t('checkIn.title'));
  await pressButton(page, t('checkIn.addGuest'));
  await capture('event-check-in');

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { checked: false }).first().click();
  await capture('event-check-in-offline');

  await pressButton(page, t('eventResult.finish'));
  await capture('event-finish');
}

export async function captureEventForm({
  page,
  t,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  await openApp('/event/river-finished', 'takeshi');
  await locateText(page, t('eventResult.seeAll')).waitFor();
  await capture('event-result-host');

  await pressButton(page, t('events.hostAgain'));
  await locateField(page, t('eventForm.labels.title')).waitFor();
  await capture('event-form');

  await locateField(page, t('eventForm.labels.minutes')).fill('5');
  await pressButton(page, t('eventForm.publish'));
  await capture('event-form-invalid');
  await locateText(page, t('eventForm.publicNote')).scrollIntoViewIfNeeded();
  await capture('event-form-end');
}
