import type { Page } from 'playwright-core';

// Firestore sends one-time reads and listeners over the same channel.
const READ_REQUESTS = '**/Listen/**';

/** Leaves every later Firestore read pending, which keeps a loading state on screen. */
export async function stallReads(page: Page): Promise<void> {
  await page.route(READ_REQUESTS, () => undefined);
}

/** Makes Firestore unreachable while the device stays online. */
export async function abortReads(page: Page): Promise<void> {
  await page.route(READ_REQUESTS, (route) => route.abort());
}

/** Fails later reads of `collectionPath`, by redirecting them to a path that the rules deny. */
export async function rejectReads(page: Page, collectionPath: string): Promise<void> {
  await page.route(READ_REQUESTS, (route, request) =>
    route.continue({ postData: request.postData()?.replaceAll(collectionPath, 'denied') }),
  );
}
