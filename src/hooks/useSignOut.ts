import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/overlays';
import {useServices} from '../context/services';
import type {RootState} from '../store/createStore';
import {draftPrefixes} from '../store/drafts';
import {selectDrafts, selectOwnerId} from '../store/selectors';
import {useAction} from './useAction';
import {useIsPinLocked} from './useIsPinLocked';

function hasUnsentWork(state: RootState): boolean {
  const ownerId = selectOwnerId(state);
  return (
    Object.keys(selectDrafts(state)).some(
      key => !key.startsWith(draftPrefixes.quizProgress),
    ) ||
    [...state.queue, ...state.uploads].some(item => item.ownerId === ownerId)
  );
}

/** Resets every tab, so that none is left on a screen that needs an account. */
export function useReturnToMore() {
  const navigation = useNavigation();
  return () =>
    navigation.reset({routes: [{name: 'Tabs', params: {screen: 'MoreTab'}}]});
}

export function useSignOut(
  occasion: 'thisPhone' | 'everywhere' | 'forgottenPin',
) {
  const {t} = useTranslation();
  const {store, account} = useServices();
  const {askToConfirm} = useOverlays();
  const returnToMore = useReturnToMore();
  const isPinLocked = useIsPinLocked();
  return useAction(async () => {
    // Whoever lacks the PIN must not learn from this warning that a draft exists.
    const warning =
      isPinLocked || hasUnsentWork(store.getState())
        ? `\n\n${t('account.unsentWarning')}`
        : '';
    if (
      await askToConfirm({
        title: t('account.signOutTitle'),
        message: t(`account.signOutMessages.${occasion}`) + warning,
        confirmLabel: t('account.signOut'),
      })
    ) {
      await (occasion === 'everywhere'
        ? account.signOutEverywhere()
        : account.signOut());
      returnToMore();
    }
  });
}
