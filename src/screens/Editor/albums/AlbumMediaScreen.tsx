import {selectText, type MediaItem} from '@halqa/contract';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Button,
  IconButton,
  Row,
  RowGroup,
} from '../../../components/basics';
import {
  GRID_COLUMN_COUNT,
  MediaTile,
} from '../../../components/gallery/MediaTile';
import {ImagePlusIcon, PencilIcon, StarIcon} from '../../../components/icons';
import {StackScreen} from '../../../components/layout/StackScreen';
import {ItemList} from '../../../components/lists/ItemList';
import {
  useAppLanguage,
  useAppSelector,
  useServices,
} from '../../../context/services';
import {useAction} from '../../../hooks/useAction';
import {useList} from '../../../hooks/useList';
import {useRouteQuery} from '../../../hooks/useRouteQuery';
import type {ScreenProps} from '../../../navigation/types';
import {ALBUM_ROUTES} from '../../../services/queue/uploadQueue';
import {selectOwnerId} from '../../../store/selectors';
import {UploadRow} from './UploadRow';
import {useMediaMenu} from './useMediaMenu';

const CONVERSION_CHECK_INTERVAL_MS = 2_000;

export function AlbumMediaScreen({
  navigation,
  route,
}: ScreenProps<'AlbumMedia'>) {
  const {t} = useTranslation();
  const {platform, queries, uploadQueue} = useServices();
  const language = useAppLanguage();
  const {id} = route.params;
  const {data: album} = useRouteQuery('getEditorAlbum', {params: {id}});
  const media = useList(
    'listEditorAlbumMedia',
    {params: {id}},
    {
      getRefetchInterval: items =>
        items.some(item => item.status === 'processing') &&
        CONVERSION_CHECK_INTERVAL_MS,
    },
  );
  const ownerId = useAppSelector(selectOwnerId);
  const uploads = useAppSelector(state => state.uploads).filter(
    upload => upload.albumId === id && upload.ownerId === ownerId,
  );
  const menu = useMediaMenu(media.items.length);
  const picking = useAction(async () =>
    uploadQueue.addFiles(
      id,
      await platform.mediaPicker.pickFiles('photosAndVideos'),
    ),
  );

  // A finished conversion changes the album's counts and what readers see.
  const readyCount = media.items.filter(item => item.status === 'ready').length;
  useEffect(() => {
    queries.invalidateRoutes(...ALBUM_ROUTES);
  }, [queries, readyCount]);

  function renderItem(item: MediaItem, index: number) {
    return (
      <MediaTile
        item={item}
        index={index}
        onPress={() => menu.run(item, index)}>
        {item.status !== 'ready' && (
          <Badge
            color={item.status === 'failed' ? 'danger' : 'accent'}
            label={t(`albumEditor.statuses.${item.status}`)}
          />
        )}
        {item.id === album?.coverId && (
          <Row style={styles.coverBadge}>
            <Badge icon={StarIcon} label={t('editor.cover')} />
          </Row>
        )}
      </MediaTile>
    );
  }

  return (
    <StackScreen
      title={album ? selectText(album.title, language) : t('albumEditor.album')}
      actions={
        <IconButton
          icon={PencilIcon}
          label={t('common.edit')}
          onPress={() => navigation.navigate('AlbumEditor', {id})}
        />
      }
      footer={
        <Button
          icon={ImagePlusIcon}
          label={t('albumEditor.addMedia')}
          onPress={picking.run}
        />
      }>
      <ItemList
        source={media}
        items={media.items}
        numColumns={GRID_COLUMN_COUNT}
        renderItem={renderItem}
        header={
          <>
            {uploads.length > 0 && (
              <RowGroup>
                {uploads.map(upload => (
                  <UploadRow key={upload.id} upload={upload} />
                ))}
              </RowGroup>
            )}
            {media.items.length > 0 && (
              <AppText variant="meta" color="inkSoft">
                {t('albumEditor.gridHint')}
              </AppText>
            )}
          </>
        }
        empty={{
          icon: ImagePlusIcon,
          title: t('gallery.emptyAlbum'),
          message: t('albumEditor.emptyMessage'),
        }}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  coverBadge: {position: 'absolute', top: 6, start: 6},
});
