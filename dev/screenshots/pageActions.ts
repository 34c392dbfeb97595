import { joinPhrases } from '@/shared/i18n/joinPhrases';
import type { Locator, Page } from 'playwright-core';
import { getEndpoints, type Endpoints } from '../endpoints';

/** Presses the button called `name` on the topmost screen, sheet or dialog. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Locates `text` on the top screen, whether or not a PhraseText shows it. */
export function locateText(page: Page, text: string): Locator {
  return page
    .getByText(text)
    .or(page.getByText(joinPhrases(text)))
    .filter({ visible: true });
}

export function locateField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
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
