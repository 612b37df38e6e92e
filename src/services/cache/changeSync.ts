import type {Article, Change, RouteResponse} from '@halqa/contract';
import {updateSyncProgress} from '../../store/offline';
import type {CoreServices} from '../coreServices';
import {
  getCopyLocale,
  itemTypes,
  type Item,
  type ItemCache,
  type ItemCopy,
  type ItemType,
} from './items';

const EARLIEST_DAY = '2000-01-01';

type ChangePage = RouteResponse<'listChanges'> & {etag?: string};

/** Never from the phone's clock, which may be wrong. Undefined means the server's today. */
function getSinceDay({store, items}: CoreServices): string | undefined {
  const hasCachedItems = () =>
    itemTypes.some(type => items.listCopies(type).length > 0);
  return (
    store.getState().offline.changesSince ??
    (hasCachedItems() ? EARLIEST_DAY : undefined)
  );
}

async function fetchAllChanges(
  {api}: CoreServices,
  since: string | undefined,
  firstPage: ChangePage,
) {
  const changes = [...firstPage.items];
  for (let cursor = firstPage.nextCursor; cursor;) {
    const page = await api.request('listChanges', {query: {since, cursor}});
    changes.push(...page.items);
    cursor = page.nextCursor;
  }
  return changes;
}

function removeWithdrawnItems(
  {items, queries}: CoreServices,
  changes: Change[],
) {
  const listWithdrawnIds = (type: Change['type']) =>
    changes
      .filter(change => change.type === type && change.version === null)
      .map(change => change.id);
  for (const type of itemTypes) {
    items.removeItems(type, listWithdrawnIds(type));
  }
  for (const id of listWithdrawnIds('media')) {
    queries.replaceInLists('listAlbumMedia', id, null);
    queries.removeFromPendingPages('listAlbumMedia', id);
  }
}

function isOutdated(item: Item, change: Change | undefined): boolean {
  if (!change?.version) {
    return false;
  }
  // Publishing or withdrawing a translation does not raise the original's version.
  const hasOtherTranslation =
    change.type === 'article' &&
    (item as Article).translationId !== (change.translationId ?? null);
  return item.version < change.version || hasOtherTranslation;
}

async function refetchEditedItems(
  items: ItemCache,
  type: ItemType,
  changes: Change[],
) {
  const changesById = new Map(
    changes
      .filter(change => change.type === type)
      .map(change => [change.id, change]),
  );
  const listOutdatedCopies = () =>
    items
      .listCopies(type)
      .filter(({item}) => isOutdated(item, changesById.get(item.id)));
  const outdatedCopies = listOutdatedCopies();
  for (const id of new Set(outdatedCopies.map(copy => copy.item.id))) {
    const hasId = (copy: ItemCopy) => copy.item.id === id;
    for (const locale of new Set(
      outdatedCopies.filter(hasId).map(getCopyLocale),
    )) {
      const item = await items.fetchItem(type, id, locale);
      // Listed again, because the cache may have changed during the request.
      listOutdatedCopies()
        .filter(copy => hasId(copy) && getCopyLocale(copy) === locale)
        .forEach(copy => items.replaceCopy(copy, item));
    }
  }
}

/** A saved item's stored value can be lost to a crash or to damage. */
async function fetchMissingSavedItems({
  store,
  queryClient,
  items,
}: CoreServices) {
  for (const {type, id} of store.getState().offline.savedItems) {
    await queryClient.ensureQueryData(items.getOptions(type, id));
  }
}

/** The result drops or refetches every cached item that was withdrawn or edited. */
export function createChangeSync(services: CoreServices) {
  const {api, store, items, persistence} = services;
  // The server lists a whole day's changes each time, so most responses are 304.
  let firstPage: ChangePage = {
    items: [],
    nextCursor: null,
    nextSince: EARLIEST_DAY,
  };

  return async function syncChanges() {
    await persistence.restoreAll();
    const since = getSinceDay(services);
    firstPage =
      (await api.requestIfChanged(
        'listChanges',
        {query: {since}},
        firstPage.etag,
      )) ?? firstPage;
    const changes = await fetchAllChanges(services, since, firstPage);
    // Withdrawals go first, because they need no further request that could fail.
    removeWithdrawnItems(services, changes);
    for (const type of itemTypes) {
      await refetchEditedItems(items, type, changes);
    }
    await fetchMissingSavedItems(services);
    // The day advances only once the stored cache is correct too.
    if (await persistence.flush()) {
      store.dispatch(updateSyncProgress({changesSince: firstPage.nextSince}));
    }
  };
}
