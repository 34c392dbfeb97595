import { endAt, limit, query, startAfter, type Query, type Unsubscribe } from 'firebase/firestore';
import { DEFAULT_PAGE_SIZE, parsePage, type PageCursor, type ResultPage } from './fetchPage';
import { watchQuery, type Observer } from './firestoreReads';

interface PagedSource<Item> {
  orderedQuery: Query<Item>;
  /** The rules must allow a list of twice this size, because a loaded page can grow. */
  pageSize?: number;
  /** Fetches what the rows of `items` show, before they appear. */
  preloadItems?: (items: Item[]) => Promise<unknown>;
}

export interface LivePages<Item> {
  items: Item[];
  /** Also true while the next page is loading. */
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  loadNextPage: () => void;
}

interface LivePage<Item> {
  /** Everything after the previous page. */
  remainder: Query<Item>;
  /** Where the next page starts, once that is loaded. */
  endCursor?: PageCursor;
  content?: ResultPage<Item>;
  /** The latest snapshot, which becomes `content` once it is preloaded. */
  incomingContent?: ResultPage<Item>;
  unsubscribe?: Unsubscribe;
}

/**
 * Subscribes to a query with one listener per loaded page. When an insertion or removal shifts the
 * end of a page, the page changes from a fixed size to a fixed range, so that no gap follows it.
 */
export function watchPages<Item extends { id: string }>(
  { orderedQuery, pageSize = DEFAULT_PAGE_SIZE, preloadItems }: PagedSource<Item>,
  { onValue, onError }: Observer<LivePages<Item>>,
): Unsubscribe {
  const pages: LivePage<Item>[] = [];

  function addPage(remainder: Query<Item>): void {
    const page: LivePage<Item> = { remainder };
    pages.push(page);
    watchPage(page, remainder, pageSize, (content) => {
      if (page.endCursor && page.endCursor.id !== content.nextCursor?.id) watchRange(page);
      else void updatePage(page, content);
    });
  }

  function watchRange(page: LivePage<Item>): void {
    watchPage(page, query(page.remainder, endAt(page.endCursor)), 2 * pageSize, (content) => {
      // A full range may be truncated, so the pages after it have to load again.
      if (content.nextCursor) pages.splice(pages.indexOf(page) + 1).forEach(stopPage);
      void updatePage(page, {
        ...content,
        nextCursor: content.nextCursor ?? page.endCursor ?? null,
      });
    });
  }

  function watchPage(
    page: LivePage<Item>,
    source: Query<Item>,
    maxSize: number,
    onContent: (content: ResultPage<Item>) => void,
  ): void {
    stopPage(page);
    page.unsubscribe = watchQuery(
      query(source, limit(maxSize)),
      (snapshot) => parsePage(snapshot, maxSize),
      { onValue: onContent, onError },
    );
  }

  function stopPage(page: LivePage<Item>): void {
    page.unsubscribe?.();
    page.incomingContent = undefined;
  }

  async function updatePage(page: LivePage<Item>, content: ResultPage<Item>): Promise<void> {
    page.incomingContent = content;
    // Rows have fallbacks for what failed to preload, so a rejection does not fail the list.
    await Promise.allSettled([preloadItems?.(content.items)]);
    if (page.incomingContent !== content) return;
    page.content = content;
    publishPages();
  }

  function loadNextPage(): void {
    const lastPage = pages.at(-1);
    const cursor = lastPage?.content?.nextCursor;
    if (!cursor) return;
    lastPage.endCursor ??= cursor;
    addPage(query(orderedQuery, startAfter(cursor)));
    publishPages();
  }

  function publishPages(): void {
    const lastContent = pages.at(-1)?.content;
    // A document that moves between pages is briefly in both.
    const entries = pages
      .flatMap((page) => page.content?.items ?? [])
      .map((item) => [item.id, item] as const);
    onValue({
      items: [...new Map(entries).values()],
      hasNextPage: lastContent?.nextCursor !== null,
      isLoadingNextPage: !lastContent,
      loadNextPage,
    });
  }

  addPage(orderedQuery);
  return () => pages.splice(0).forEach(stopPage);
}
