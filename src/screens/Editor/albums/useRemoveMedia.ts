import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../../context/overlays';
import {useServices} from '../../../context/services';
import {ALBUM_ROUTES} from '../../../services/queue/uploadQueue';

export function useRemoveMedia() {
  const {t} = useTranslation();
  const {api, queries} = useServices();
  const {askToConfirm} = useOverlays();

  /** Asks first, and resolves to whether the item was removed. */
  return async function removeMedia(id: string): Promise<boolean> {
    const isConfirmed = await askToConfirm({
      title: t('albumEditor.removeTitle'),
      message: t('albumEditor.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) {
      await api.request('deleteMedia', {params: {id}});
      queries.replaceInLists('listEditorAlbumMedia', id, null);
      queries.invalidateRoutes(...ALBUM_ROUTES);
    }
    return isConfirmed;
  };
}
