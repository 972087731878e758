/** Operations on an infinite query whose pages are `{items, nextCursor}`. */

const EMPTY_DATA = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

export function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function updatePages(data, updateItems) {
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
  };
}

/** Replaces the items that have the ids of `newItems`, and prepends the rest of `newItems`. */
export function upsertItems(data = EMPTY_DATA, newItems) {
  const existingIds = new Set(flattenPages(data).map(({ id }) => id));
  const addedItems = newItems.filter(({ id }) => !existingIds.has(id));
  const [firstPage, ...otherPages] = updatePages(data, (items) =>
    items.map((item) => newItems.find(({ id }) => id === item.id) ?? item),
  ).pages;
  const items = [...addedItems, ...firstPage.items];
  return { ...data, pages: [{ ...firstPage, items }, ...otherPages] };
}

/** For a list's `onEndReached`. After an error the student retries, or the list would loop. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
    query.fetchNextPage();
  }
}
