import {selectText, type MediaItem} from '@halqa/contract';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  IconButton,
  type BadgeProps,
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
import {UploadList} from './UploadList';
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
  const menu = useMediaMenu({
    albumId: id,
    coverId: album?.coverId,
    itemCount: media.items.length,
  });
  const picking = useAction(async () =>
    uploadQueue.addFiles(
      id,
      await platform.mediaPicker.pickFiles('photosAndVideos'),
    ),
  );

  // A finished conversion changes the album's counts and what readers see.
  const readyVideoCount = media.items.filter(
    item => item.type === 'video' && item.status === 'ready',
  ).length;
  const hasNewVideo = album !== undefined && readyVideoCount > album.videoCount;
  useEffect(() => {
    if (hasNewVideo) {
      queries.invalidateRoutes(...ALBUM_ROUTES);
    }
  }, [queries, hasNewVideo]);

  function getBadge(item: MediaItem): BadgeProps | undefined {
    if (item.status !== 'ready') {
      return {
        color: item.status === 'failed' ? 'danger' : 'accent',
        label: t(`albumEditor.statuses.${item.status}`),
      };
    }
    return item.id === album?.coverId
      ? {icon: StarIcon, label: t('editor.cover')}
      : undefined;
  }

  function renderItem(item: MediaItem, index: number) {
    return (
      <MediaTile
        item={item}
        index={index}
        badge={getBadge(item)}
        onPress={() => menu.run(item, index)}
      />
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
          isBusy={picking.isRunning}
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
            {uploads.length > 0 && <UploadList uploads={uploads} />}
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
