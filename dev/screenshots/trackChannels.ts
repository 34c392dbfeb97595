import type { Page } from 'playwright-core';

/**
 * The Firestore emulator keeps serving the channels of a page that has closed or reloaded, until
 * new queries time out. Returns a function that terminates each channel that `page` has opened.
 */
export function trackChannels(page: Page): () => Promise<void> {
  const terminationUrls = new Set<string>();

  page.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (sessionId === null || !pathname.endsWith('/channel')) return;
    const query = new URLSearchParams({ VER: '8', SID: sessionId, RID: '0', TYPE: 'terminate' });
    terminationUrls.add(`${origin}${pathname}?${query}`);
  });

  return async function terminateChannels() {
    await Promise.all([...terminationUrls].map((url) => fetch(url, { method: 'POST' })));
  };
}
