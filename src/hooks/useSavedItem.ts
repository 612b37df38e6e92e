import type {Article, Story} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/overlays';
import {useAppSelector, useServices} from '../context/services';
import {pinSavedImages} from '../services/cache/prefetch';
import {addSavedItem, removeSavedItem, type SavedItem} from '../store/offline';
import {ignoreFailure} from '../utils/async';

export function useSavedItem(type: SavedItem['type'], item: Article | Story) {
  const {t} = useTranslation();
  const services = useServices();
  const {showToast} = useOverlays();
  const isSaved = useAppSelector(state =>
    state.offline.savedItems.some(saved => saved.id === item.id),
  );

  function toggleSaved() {
    services.items.setItem(type, item);
    services.store.dispatch(
      isSaved
        ? removeSavedItem({type, id: item.id})
        : addSavedItem({type, id: item.id}),
    );
    pinSavedImages(services).catch(ignoreFailure);
    if (!isSaved) {
      showToast(t('reading.savedToast'));
    }
  }

  return {
    isSaved,
    toggleSaved,
    label: t(isSaved ? 'reading.unsave' : 'reading.save'),
  };
}
