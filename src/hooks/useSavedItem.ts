import type {Article, Story} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/overlays';
import {useAppSelector, useServices} from '../context/services';
import {pinSavedImages} from '../services/cache/prefetch';
import {addSavedItem, removeSavedItem, type SavedItem} from '../store/offline';
import {selectIsSaved} from '../store/selectors';
import {ignoreFailure} from '../utils/async';

export function useSavedItem(type: SavedItem['type'], item: Article | Story) {
  const {t} = useTranslation();
  const services = useServices();
  const {showToast} = useOverlays();
  const address = {type, id: item.id};
  const isSaved = useAppSelector(state => selectIsSaved(state, address));

  function toggleSaved() {
    services.items.setItem(type, item);
    services.store.dispatch(
      isSaved ? removeSavedItem(address) : addSavedItem(address),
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
