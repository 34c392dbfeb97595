import { addDays } from 'date-fns/addDays';
import { selectSeedText } from '../../seed/language';
import { arrangeThread } from '../arrangeThread';
import { openTimeline } from '../openTimeline';
import { getPhotoPath, locateField, locateText, pickPhotos, pressButton } from '../pageActions';
import type { ScenarioContext } from '../scenario';

const PHOTO_PATHS = ['beach-white-sand', 'litter-collected-shoes'].map(getPhotoPath);

async function fillPostForm({ page, t }: ScenarioContext): Promise<void> {
  await page
    .getByRole('radio', { name: t('categories.litter.full') })
    .last()
    .click();
  await locateField(page, t('composer.description')).fill(
    selectSeedText({
      en: 'Cleared the beach path with two neighbours.',
      ja: 'ご近所のお二人と、海沿いの道をそうじしました。',
    }),
  );
  await pickPhotos(page, t('photos.library'), PHOTO_PATHS);
  await locateText(page, t('photos.coverHint')).waitFor();
  await page.getByRole('radio', { name: t('units.minutes', { count: 60 }) }).click();
}

export async function captureOutbox(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  await openApp('/', (await arrangeThread(server)).uid);
  await page.getByTestId('post-card').first().hover();
  await page.mouse.wheel(0, 900);
  await pressButton(page, t('composer.title'));
  await fillPostForm(context);
  await capture('composer-filled');

  await page.context().setOffline(true);
  await pressButton(page, t('composer.submit'));
  await locateText(page, t('outbox.phases.waiting')).waitFor();
  await capture('outbox-waiting');
  await pressButton(page, t('outbox.discard'));
  await capture('outbox-discard');
  await pressButton(page, t('ui.cancel'));
  // A click that the closing dialog intercepts is retried with a scroll.
  await page.getByRole('alertdialog').waitFor({ state: 'detached' });
  await pressButton(page, t('outbox.edit'));
  await page.getByRole('radio', { name: t('units.minutes', { count: 120 }) }).click();
  await capture('outbox-edit');
  await pressButton(page, t('composer.save'));

  await page.route('**/uploadPhoto', (route) => route.abort());
  await page.context().setOffline(false);
  await locateText(page, t('outbox.willRetry')).waitFor();
  await capture('outbox-failed');

  await page.unroute('**/uploadPhoto');
  await page.route(
    '**/uploadPhoto',
    (route) => capture('outbox-uploading').then(() => route.continue()),
    { times: 1 },
  );
  const error = {
    status: 'FAILED_PRECONDITION',
    details: { code: 'activity-date-out-of-range', values: {} },
  };
  await page.route('**/createPost', (route) => route.fulfill({ status: 400, json: { error } }), {
    times: 1,
  });
  await locateText(page, t('outbox.phases.rejected')).waitFor();
  await capture('outbox-rejected');

  await pressButton(page, t('outbox.retry'));
  await page.getByTestId('queued-post-card').waitFor({ state: 'detached' });
  await capture('outbox-published');
}
captureOutbox.changesSharedData = true;

export async function captureDamagedOutbox(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { uid } = await arrangeThread(server);
  await page.route('**/uploadPhoto', (route) => route.abort());
  await openApp('/', uid);
  await pressButton(page, t('composer.title'));
  await fillPostForm(context);
  await pressButton(page, t('composer.submit'));
  await locateText(page, t('outbox.willRetry')).waitFor();

  await page.evaluate((key) => {
    localStorage.setItem(key, (localStorage.getItem(key) ?? '').slice(0, -60));
  }, `ichizen/${uid}/outbox/v2`);
  await page.reload();
  await locateText(page, t('outbox.phases.rejected')).waitFor();
  await capture('outbox-damaged');
}

export async function captureDraft(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;

  async function reopenAfter(dayCount: number): Promise<void> {
    await page.clock.setSystemTime(addDays(new Date(), dayCount));
    await pressButton(page, t('ui.close'));
    await pressButton(page, t('composer.title'));
    await locateText(page, t('composer.startOver')).waitFor();
    await locateText(page, t('composer.dailyProgress', { position: 1, limit: 5 })).waitFor();
  }

  await page.clock.install();
  await openApp('/', (await arrangeThread(server)).uid);
  await pressButton(page, t('composer.title'));
  await locateField(page, t('composer.description')).fill(
    selectSeedText({
      en: 'Walked the children to school.',
      ja: '子どもたちの登校に付き添いました。',
    }),
  );
  await page
    .getByRole('radio', { name: t('categories.children.full') })
    .last()
    .click();
  await pressButton(page, t('composer.submit'));
  await capture('composer-first-error');
  await fillPostForm(context);

  await reopenAfter(2);
  await capture('composer-draft');
  await reopenAfter(9);
  await pressButton(page, t('composer.submit'));
  await capture('composer-draft-expired');
}

export async function captureEditPost(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openTimeline(context);
  await openApp('/edit-post/haruka-0');
  await page.getByRole('radio', { name: t('units.minutes', { count: 15 }) }).click();
  await locateField(page, t('composer.description')).fill(
    selectSeedText({ en: 'It was quicker than I thought.', ja: '思ったより早く終わりました。' }),
  );
  await capture('edit-post');

  await page.context().setOffline(true);
  await pressButton(page, t('composer.save'));
  await capture('edit-post-offline');
  await pressButton(page, t('ui.close'));
  await capture('edit-post-unsaved');
}
