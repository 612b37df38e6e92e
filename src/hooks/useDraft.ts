import {useMemo} from 'react';
import {useAppSelector, useServices} from '../context/services';
import {deleteDraft, saveDraft, type Draft} from '../store/drafts';
import {
  selectDrafts,
  selectHasLocalData,
  selectOwnerId,
} from '../store/selectors';

/** The draft as it was when the screen opened, bound to the account that opened it. */
export function useDraft<Values>(key: string) {
  const {store} = useServices();
  return useMemo(() => {
    const ownerId = selectOwnerId(store.getState());
    return {
      initialDraft: selectDrafts(store.getState())[key] as
        Draft<Values> | undefined,
      storeValues(values: Values) {
        // A form that is still mounted must not restore what a sign-out erased.
        if (selectHasLocalData(store.getState(), ownerId)) {
          // The copy keeps Redux from freezing an object that the form still mutates.
          const copy = JSON.parse(JSON.stringify(values));
          store.dispatch(saveDraft({ownerId, key, values: copy}));
        }
      },
      discardDraft: () => store.dispatch(deleteDraft({ownerId, key})),
    };
  }, [store, key]);
}

/** The current account's drafts whose keys start with prefix. */
export function useDrafts<Values>(prefix: string) {
  const drafts = useAppSelector(selectDrafts);
  return Object.entries(drafts)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, draft]) => ({
      ...(draft as Draft<Values>),
      key,
      id: key.slice(prefix.length),
    }));
}
