import {useTranslation} from 'react-i18next';
import {MediaViewer} from '../../components/gallery/MediaViewer';
import {PendingScreen} from '../../components/layout/PendingScreen';
import {useItem} from '../../hooks/useRouteQuery';
import type {ScreenProps} from '../../navigation/types';
import {useAlbumMedia} from './albumMedia';

export function MediaViewerScreen({
  navigation,
  route,
}: ScreenProps<'MediaViewer'>) {
  const {t} = useTranslation();
  const {albumId, mediaId} = route.params;
  const {data: album} = useItem('album', albumId);
  const media = useAlbumMedia(albumId);
  const currentItem = media.items.find(item => item.id === mediaId);
  if (!currentItem) {
    return <PendingScreen title={t('gallery.title')} source={media} />;
  }
  return (
    <MediaViewer
      items={media.items}
      currentItem={currentItem}
      totalCount={
        album && media.data?.nextCursor
          ? album.photoCount + album.videoCount
          : undefined
      }
      onItemChange={(item, index) => {
        navigation.setParams({mediaId: item.id});
        media.loadThrough?.(index);
      }}
    />
  );
}
