import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/basics';
import {MediaViewer} from '../../../components/gallery/MediaViewer';
import {TrashIcon} from '../../../components/icons';
import {PendingScreen} from '../../../components/layout/PendingScreen';
import {useAction} from '../../../hooks/useAction';
import {useGoBackIfFocused} from '../../../hooks/useGoBackIfFocused';
import {useList} from '../../../hooks/useList';
import type {ScreenProps} from '../../../navigation/types';
import {useRemoveMedia} from './useRemoveMedia';

/** The readers' viewer over the editor's own list, with a Remove button. */
export function MediaPreviewScreen({
  navigation,
  route,
}: ScreenProps<'MediaPreview'>) {
  const {t} = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const {albumId, mediaId} = route.params;
  const media = useList('listEditorAlbumMedia', {params: {id: albumId}});
  const items = media.items.filter(item => item.status === 'ready');
  const index = items.findIndex(item => item.id === mediaId);
  const currentItem = items[index];
  const removeMedia = useRemoveMedia();

  const removal = useAction(async () => {
    const adjacentItem = items[index + 1] ?? items[index - 1];
    if (!(await removeMedia(mediaId))) {
      return;
    }
    if (adjacentItem) {
      navigation.setParams({mediaId: adjacentItem.id});
    } else {
      goBackIfFocused();
    }
  });

  if (!currentItem) {
    return <PendingScreen title={t('albumEditor.album')} source={media} />;
  }
  return (
    <MediaViewer
      items={items}
      currentItem={currentItem}
      action={
        <IconButton
          icon={TrashIcon}
          background="scrim"
          label={t('common.remove')}
          onPress={removal.run}
        />
      }
      onItemChange={item => navigation.setParams({mediaId: item.id})}
    />
  );
}
