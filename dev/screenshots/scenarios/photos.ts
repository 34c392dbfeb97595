import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { arrangeThread } from '../arrangeThread';
import { getPhotoPath, locateText, pickPhotos, pressButton } from '../pageActions';
import type { ScenarioContext } from '../scenario';

const PHOTO_REQUESTS = '**/servePhoto/takeshi-0*/*';

/** Gives the page a camera that films one photo. */
async function connectCamera(page: Page, photoName: string): Promise<void> {
  await page.evaluate(
    async (base64) => {
      const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
      await image.decode();
      const { width, height } = image;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0), 200);
      navigator.mediaDevices.getUserMedia = () => Promise.resolve(canvas.captureStream());
    },
    readFileSync(getPhotoPath(photoName), 'base64'),
  );
}

export async function capturePhotoPicker(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  await openApp('/new-post', (await arrangeThread(server)).uid);
  await page.getByRole('radio', { name: t('categories.patrol.full') }).click();
  await pressButton(page, t('photos.camera'));
  await locateText(page, t('photos.denied.camera.title')).waitFor();
  await capture('photos-camera-denied');
  await pressButton(page, t('ui.cancel'));

  await pickPhotos(page, t('photos.library'), ['README.md']);
  await locateText(page, t('errors.photo-invalid')).scrollIntoViewIfNeeded();
  await capture('photos-picker-invalid');

  await pickPhotos(page, t('photos.library'), ['river-dusk', 'street-old-town'].map(getPhotoPath));
  await locateText(page, t('photos.coverHint')).scrollIntoViewIfNeeded();
  await capture('photos-picker');

  await connectCamera(page, 'street-night-lanterns');
  await pressButton(page, t('photos.camera'));
  await page.getByRole('button', { name: t('photos.takePhoto'), disabled: false }).waitFor();
  await capture('photos-camera');
  await pressButton(page, t('photos.takePhoto'));
  await locateText(page, t('photos.retake')).waitFor();
  await capture('photos-camera-review');
  await pressButton(page, t('photos.usePhoto'));
  await page.getByRole('radio', { name: t('photos.selectCover', { number: 3 }) }).click();
  await capture('photos-picker-cover');
}

export async function capturePhotoViewer(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/post/takeshi-0', 'haruka');
  const photoName = t('photos.position', { number: 2, total: 3 });
  await page.getByRole('button', { name: photoName }).scrollIntoViewIfNeeded();
  await capture('photos-carousel');

  await pressButton(page, photoName);
  await capture('photos-viewer');
  await page.getByRole('img', { name: photoName }).dblclick({ delay: 30 });
  await capture('photos-viewer-zoomed');
}

export async function capturePhotoStates(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  const abortFunctions: (() => Promise<void>)[] = [];
  await page.route(PHOTO_REQUESTS, (route) => abortFunctions.push(() => route.abort()));
  await openApp('/post/takeshi-0', 'haruka');
  await page.getByTestId('post-detail').getByTestId('photo-pager').waitFor();
  await capture('photos-loading');

  await Promise.all(abortFunctions.map((abortRequest) => abortRequest()));
  await locateText(page, t('photos.loadFailed')).first().waitFor();
  await capture('photos-failed');
}

export async function captureEditProfile(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/edit-profile', 'haruka');
  await locateText(page, t('profileForm.changePhoto')).waitFor();
  await capture('edit-profile');
  await pressButton(page, t('profileForm.changePhoto'));
  await capture('edit-profile-photo-menu');

  await pickPhotos(page, t('photos.chooseFromLibrary'), [getPhotoPath('cat-on-wall')]);
  await page.context().setOffline(true);
  await pressButton(page, t('profileForm.save'));
  await page.getByRole('alert').waitFor();
  await capture('edit-profile-offline');
}
