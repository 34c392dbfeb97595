import type { Page } from 'playwright-core';
import { getEndpoints, type Endpoints } from '../endpoints';

/** Presses the button called `name` on the topmost screen, sheet or dialog. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function pickPhotos(page: Page, buttonName: string, paths: string[]): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(paths);
}

export function getPhotoPath(photoName: string): string {
  return `dev/seed/photos/${photoName}.jpg`;
}

export function getPageEndpoints(page: Page): Endpoints {
  return getEndpoints(Number(new URL(page.url()).port));
}
