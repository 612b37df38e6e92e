import {selectTextLanguage, selectText} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {AlbumCard} from '../../../components/gallery/AlbumCard';
import {ImagesIcon} from '../../../components/icons';
import {useAppLanguage} from '../../../context/services';
import {useList} from '../../../hooks/useList';
import type {ScreenProps} from '../../../navigation/types';
import {EditorListScreen} from '../lists/EditorListScreen';
import {useListFilters} from '../lists/useListFilters';
import {albumKind} from './albumKind';

export function EditorAlbumsScreen({navigation}: ScreenProps<'EditorAlbums'>) {
  const {t} = useTranslation();
  const language = useAppLanguage();
  const {query, ...filterProps} = useListFilters([]);
  return (
    <EditorListScreen
      {...filterProps}
      title={t('albumEditor.listTitle')}
      icon={ImagesIcon}
      newLabel={t('albumEditor.new')}
      emptyMessage={t('editor.emptyMessages.albums')}
      editorScreen="AlbumEditor"
      draftPrefix={albumKind.draftPrefix}
      list={useList('listEditorAlbums', {query: {q: query.q}})}
      renderItem={album => (
        <AlbumCard
          album={{
            ...album,
            title: selectText(album.title, language),
            language: selectTextLanguage(album.title, language),
          }}
          onPress={() => navigation.navigate('AlbumMedia', {id: album.id})}
        />
      )}
    />
  );
}
