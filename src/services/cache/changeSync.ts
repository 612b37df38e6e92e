import type {Change, Language} from '@halqa/contract';
import type {Store} from '../../store/createStore';
import {setChangesSince} from '../../store/offline';
import type {Api} from '../api/createApi';
import type {ItemCache, ItemType} from './items';
import type {CachePersistence} from './persistence';
import type {Queries} from './queries';

type Dependencies = {
  api: Api;
  store: Store;
  queries: Queries;
  items: ItemCache;
  persistence: CachePersistence;
};

async function applyItemChanges(
  {items}: Dependencies,
  type: ItemType,
  changes: Change[],
) {
  const cachedCopies = items.listCopies(type);
  const cachedIds = new Set(cachedCopies.map(copy => copy.item.id));
  for (const {id, version} of changes.filter(change =>
    cachedIds.has(change.id),
  )) {
    if (version === null) {
      items.removeItem(type, id);
      continue;
    }
    const outdatedCopies = cachedCopies.filter(
      ({item}) => item.id === id && item.version < version,
    );
    const getLocale = (copy: (typeof outdatedCopies)[number]) =>
      copy.queryKey[1].query?.locale as Language | undefined;
    for (const locale of new Set(outdatedCopies.map(getLocale))) {
      const item = await items.fetchItem(type, id, locale);
      outdatedCopies
        .filter(copy => getLocale(copy) === locale)
        .forEach(copy => items.replaceCopy(copy, item));
    }
  }
}

async function applyChanges(dependencies: Dependencies, changes: Change[]) {
  for (const type of new Set(changes.map(change => change.type))) {
    const changesOfType = changes.filter(change => change.type === type);
    if (type === 'media') {
      changesOfType.forEach(({id}) =>
        dependencies.queries.replaceInLists('listAlbumMedia', id, null),
      );
    } else {
      await applyItemChanges(dependencies, type, changesOfType);
    }
  }
}

/** Drops or refetches every cached item that was withdrawn or edited. */
export async function syncChanges(dependencies: Dependencies) {
  const {api, store, persistence} = dependencies;
  await persistence.restoreAll();
  const since = store.getState().offline.changesSince ?? undefined;
  const firstPage = await api.request('listChanges', {query: {since}});
  const changes = [...firstPage.items];
  for (let cursor = firstPage.nextCursor; cursor;) {
    const page = await api.request('listChanges', {query: {since, cursor}});
    changes.push(...page.items);
    cursor = page.nextCursor;
  }

  // Withdrawals go first, because they need no further request that could fail.
  await applyChanges(
    dependencies,
    changes.filter(change => change.version === null),
  );
  await applyChanges(
    dependencies,
    changes.filter(change => change.version !== null),
  );
  // The day advances only once the stored cache is correct too.
  await persistence.flush();
  store.dispatch(setChangesSince(firstPage.nextSince));
}
