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
        renderItem={album => (
          <AlbumCard
            album={album}
            onPress={() => navigation.navigate('Album', {id: album.id})}
          />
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
