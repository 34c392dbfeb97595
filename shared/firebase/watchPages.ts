import { endAt, limit, query, startAfter, type Query, type Unsubscribe } from 'firebase/firestore';
import { watchDocuments, type Observer } from './firestoreReads';

const PAGE_SIZE = 20;
// A page with a fixed end grows when documents are inserted into its range.
const MAX_PAGE_SIZE = 100;

interface PagedSource<Item> {
  orderedQuery: Query<Item>;
  /** Returns the values of the query's `orderBy` fields, which must be unique together. */
  getCursor: (item: Item) => unknown[];
  /** Fetches what the rows of `items` show, before they appear. */
  preloadItems: (items: Item[]) => Promise<unknown>;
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
  items?: Item[];
  /** The latest snapshot, which becomes `items` once it is preloaded. */
  incomingItems?: Item[];
  unsubscribe?: Unsubscribe;
}

/**
 * Subscribes to a query with one listener per loaded page. Loading a page fixes the end of the one before
 * it, so that a later insertion or removal leaves no gap between the two.
 */
export function watchPages<Item extends { id: string }>(
  { orderedQuery, getCursor, preloadItems }: PagedSource<Item>,
  { onValue, onError }: Observer<LivePages<Item>>,
): Unsubscribe {
  let lastPage: LivePage<Item> = { remainder: orderedQuery };
  const pages = [lastPage];

  function watchPage(page: LivePage<Item>, pageQuery: Query<Item>): void {
    page.unsubscribe = watchDocuments(pageQuery, {
      onValue: (items) => void updatePage(page, items),
      onError,
    });
  }

  function stopPage(page: LivePage<Item>): void {
    page.unsubscribe?.();
    page.incomingItems = undefined;
  }

  async function updatePage(page: LivePage<Item>, items: Item[]): Promise<void> {
    page.incomingItems = items;
    // Rows have fallbacks for what failed to preload, so a rejection does not fail the list.
    await Promise.allSettled([preloadItems(items)]);
    if (page.incomingItems !== items) return;
    page.items = items;
    publishPages();
  }

  function loadNextPage(): void {
    const lastItem = lastPage.items?.[PAGE_SIZE - 1];
    if (!lastItem) return;

    const cursor = getCursor(lastItem);
    stopPage(lastPage);
    watchPage(lastPage, query(lastPage.remainder, endAt(...cursor), limit(MAX_PAGE_SIZE)));
    lastPage = { remainder: query(orderedQuery, startAfter(...cursor)) };
    pages.push(lastPage);
    watchPage(lastPage, query(lastPage.remainder, limit(PAGE_SIZE)));
    publishPages();
  }

  function publishPages(): void {
    // A document that moves between pages is briefly in both.
    const entries = pages
      .flatMap((page) => page.items ?? [])
      .map((item) => [item.id, item] as const);
    onValue({
      items: [...new Map(entries).values()],
      hasNextPage: !lastPage.items || lastPage.items.length === PAGE_SIZE,
      isLoadingNextPage: !lastPage.items,
      loadNextPage,
    });
  }

  watchPage(lastPage, query(orderedQuery, limit(PAGE_SIZE)));
  return () => pages.forEach(stopPage);
}
