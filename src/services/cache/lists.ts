import type {Page, RouteName, RouteResponse} from '@halqa/contract';

export type Identified = {id: string};

export type ListRouteName = {
  [Name in RouteName]: RouteResponse<Name> extends Page<Identified>
    ? Name
    : never;
}[RouteName];
export type ListItem<Name extends ListRouteName> =
  RouteResponse<Name> extends Page<infer Item> ? Item : never;

export type FetchedPage = Page<Identified> & {
  fallback?: boolean;
  etag?: string;
};

/**
 * All loaded pages as one array. Items past verifiedCount are left from an
 * earlier fetch: they show at once and offline, and are fetched again as the
 * reader reaches them. nextCursor continues after the verified items.
 */
export type CachedList<Item = Identified> = Page<Item> & {
  verifiedCount: number;
  fallback?: boolean;
  /** Set while the list starts with exactly the page that has this etag. */
  firstPage?: {etag: string; itemCount: number; nextCursor: string | null};
};

export function isCachedList(data: unknown): data is CachedList {
  return typeof data === 'object' && data !== null && 'verifiedCount' in data;
}

/** A feed grows only at its start, and listChanges covers everything it holds. */
function isFeed(name: RouteName): boolean {
  return name === 'listArticles' || name === 'listStories';
}

/** Items of two types, as in search results, can share an id. */
export function removeDuplicates<Item extends Identified & {type?: string}>(
  items: Item[],
): Item[] {
  const seenKeys = new Set<string>();
  return items.filter(({type, id}) => {
    const key = `${type}:${id}`;
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
}

function findJoinIndex(list: CachedList, earlierList: CachedList): number {
  const lastId = list.items.at(-1)?.id;
  return earlierList.items.findIndex(item => item.id === lastId);
}

/** Appends the earlier items that follow the list. Only a feed keeps them across a gap. */
function keepEarlierItems(
  name: RouteName,
  list: CachedList,
  earlierList: CachedList,
): CachedList {
  const joinIndex = findJoinIndex(list, earlierList);
  if (list.nextCursor === null || (joinIndex < 0 && !isFeed(name))) {
    return list;
  }
  const earlierItems = earlierList.items.slice(joinIndex + 1);
  return {...list, items: removeDuplicates([...list.items, ...earlierItems])};
}

/** Keeps the pages that were loaded after the first, so that none is downloaded twice. */
function keepVerifiedItems(
  list: CachedList,
  earlierList: CachedList,
): CachedList {
  const joinIndex = findJoinIndex(list, earlierList);
  const verifiedItems = earlierList.items.slice(
    joinIndex + 1,
    earlierList.verifiedCount,
  );
  if (list.nextCursor === null || joinIndex < 0 || verifiedItems.length === 0) {
    return list;
  }
  const items = removeDuplicates([...list.items, ...verifiedItems]);
  return {
    ...list,
    items,
    verifiedCount: items.length,
    nextCursor: earlierList.nextCursor,
  };
}

/** The first page as the server last sent it, if the list still holds it. */
export function getFirstPage({
  firstPage,
  ...list
}: CachedList): FetchedPage | undefined {
  return (
    firstPage && {
      ...list,
      items: list.items.slice(0, firstPage.itemCount),
      nextCursor: firstPage.nextCursor,
      etag: firstPage.etag,
    }
  );
}

export function applyFirstPage(
  name: RouteName,
  earlierList: CachedList | undefined,
  {etag, ...page}: FetchedPage,
): CachedList {
  const itemCount = page.items.length;
  const list = {
    ...page,
    verifiedCount: itemCount,
    ...(etag && {firstPage: {etag, itemCount, nextCursor: page.nextCursor}}),
  };
  // When fallback changes, the earlier items are in the other language.
  if (!earlierList || earlierList.fallback !== page.fallback) {
    return list;
  }
  return keepEarlierItems(
    name,
    isFeed(name) ? keepVerifiedItems(list, earlierList) : list,
    earlierList,
  );
}

export function applyNextPage(
  name: RouteName,
  list: CachedList,
  page: FetchedPage,
): CachedList {
  const items = removeDuplicates([
    ...list.items.slice(0, list.verifiedCount),
    ...page.items,
  ]);
  return keepEarlierItems(
    name,
    {...list, items, nextCursor: page.nextCursor, verifiedCount: items.length},
    list,
  );
}

/** Replaces the first matching item, or removes it when replacement is null. */
export function replaceListItem(
  list: CachedList,
  isMatch: (item: Identified) => boolean,
  replacement: Identified | null,
): CachedList {
  const index = list.items.findIndex(isMatch);
  if (index < 0) {
    return list;
  }
  const {firstPage, ...otherFields} = list;
  return {
    ...otherFields,
    ...(firstPage && index >= firstPage.itemCount && {firstPage}),
    items: list.items.flatMap((item, itemIndex) =>
      itemIndex === index ? (replacement ?? []) : item,
    ),
    verifiedCount:
      list.verifiedCount - (!replacement && index < list.verifiedCount ? 1 : 0),
  };
}
