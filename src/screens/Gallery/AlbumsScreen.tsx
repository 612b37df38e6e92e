import type {Album} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AlbumCard} from '../../components/gallery/AlbumCard';
import {ImagesIcon} from '../../components/icons';
import {StackScreen} from '../../components/layout/StackScreen';
import {ItemList} from '../../components/lists/ItemList';
import {
  ListLanguageButton,
  ListLanguageNotice,
} from '../../components/lists/ListLanguageControls';
import {useList} from '../../hooks/useList';
import {useListLanguage} from '../../hooks/useListLanguage';
import type {ScreenProps} from '../../navigation/types';
import {usePrefetchAlbumMedia} from './albumMedia';

// Prefetching every listed album would cost megabytes of mobile data.
const PREFETCHED_ALBUM_COUNT = 3;

function ListedAlbum({album, index}: {album: Album; index: number}) {
  const navigation = useNavigation();
  usePrefetchAlbumMedia(album.id, index < PREFETCHED_ALBUM_COUNT);
  return (
    <AlbumCard
      album={album}
      onPress={() => navigation.navigate('Album', {id: album.id})}
    />
  );
}

export function AlbumsScreen({navigation, route}: ScreenProps<'Albums'>) {
  const {t} = useTranslation();
  const listLanguage = useListLanguage();
  const albums = useList('listAlbums', {
    query: {locale: listLanguage.locale, eventId: route.params.eventId},
  });
  return (
    <StackScreen
      title={t('gallery.title')}
      actions={<ListLanguageButton listLanguage={listLanguage} />}>
      <ItemList
        source={albums}
        items={albums.items}
        renderItem={(album, index) => (
          <ListedAlbum album={album} index={index} />
        )}
        header={
          <ListLanguageNotice
            listLanguage={listLanguage}
            isFallback={albums.data?.fallback}
          />
        }
        empty={{
          icon: ImagesIcon,
          title: t('gallery.empty'),
          message: t('gallery.emptyMessage'),
          action: {label: t('common.goBack'), onPress: navigation.goBack},
        }}
      />
    </StackScreen>
  );
}
