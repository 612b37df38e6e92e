import type {Page, RouteName, RouteResponse} from '@halqa/contract';

export type Identified = {id: string};

export type ListRouteName = {
  [Name in RouteName]: RouteResponse<Name> extends Page<Identified>
    ? Name
    : never;
}[RouteName];
export type ListItem<Name extends ListRouteName> =
  RouteResponse<Name> extends Page<infer Item> ? Item : never;

/**
 * All loaded pages as one array. Items past verifiedCount are left from an
 * earlier visit: they show at once and offline, and are fetched again as the
 * reader reaches them. nextCursor continues after the verified items.
 */
export type CachedList<Item = Identified> = Page<Item> & {
  verifiedCount: number;
};

export function isCachedList(data: unknown): data is CachedList {
  return typeof data === 'object' && data !== null && 'verifiedCount' in data;
}

/** Adds the earlier items that follow the list's last item, if they leave no gap. */
export function keepEarlierItems<Item extends Identified>(
  list: CachedList<Item>,
  earlierItems: Item[],
): CachedList<Item> {
  const joinIndex = earlierItems.findIndex(
    item => item.id === list.items.at(-1)?.id,
  );
  if (list.nextCursor === null || joinIndex < 0) {
    return list;
  }
  return {
    ...list,
    items: removeRepeats([...list.items, ...earlierItems.slice(joinIndex + 1)]),
  };
}

export function removeRepeats<Item extends Identified>(items: Item[]): Item[] {
  const seenIds = new Set<string>();
  return items.filter(item => !seenIds.has(item.id) && seenIds.add(item.id));
}

export function applyFirstPage<Item extends Identified>(
  list: CachedList<Item> | undefined,
  page: Page<Item>,
): CachedList<Item> {
  return keepEarlierItems(
    {...page, verifiedCount: page.items.length},
    list?.items ?? [],
  );
}

export function applyNextPage<Item extends Identified>(
  list: CachedList<Item>,
  page: Page<Item>,
): CachedList<Item> {
  const items = removeRepeats([
    ...list.items.slice(0, list.verifiedCount),
    ...page.items,
  ]);
  return keepEarlierItems(
    {...list, items, nextCursor: page.nextCursor, verifiedCount: items.length},
    list.items,
  );
}

/** Replaces the item with this id, or removes it when replacement is null. */
export function replaceListItem<Item extends Identified>(
  list: CachedList<Item>,
  id: string,
  replacement: Item | null,
): CachedList<Item> {
  const index = list.items.findIndex(item => item.id === id);
  if (index < 0) {
    return list;
  }
  return {
    ...list,
    items: list.items.flatMap(item =>
      item.id === id ? (replacement ?? []) : item,
    ),
    verifiedCount:
      list.verifiedCount - (!replacement && index < list.verifiedCount ? 1 : 0),
  };
}
