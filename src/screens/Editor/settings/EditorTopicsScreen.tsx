import {getOtherLanguage, selectText} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components/basics';
import {TagsIcon} from '../../../components/icons';
import {useAppLanguage} from '../../../context/services';
import {useList} from '../../../hooks/useList';
import type {ScreenProps} from '../../../navigation/types';
import {EditorListScreen} from '../lists/EditorListScreen';
import {topicKind} from './topicKind';

export function EditorTopicsScreen({navigation}: ScreenProps<'EditorTopics'>) {
  const {t} = useTranslation();
  const language = useAppLanguage();
  return (
    <EditorListScreen
      title={t('reading.topics')}
      icon={TagsIcon}
      newLabel={t('settings.newTopic')}
      editorScreen="TopicEditor"
      draftPrefix={topicKind.draftPrefix}
      list={useList('listEditorTopics', {})}
      renderItem={({id, name}) => (
        <RowGroup>
          <ListRow
            label={selectText(name, language)}
            value={
              name.ar && name.en
                ? name[getOtherLanguage(language)]
                : t('settings.notTranslated')
            }
            onPress={() => navigation.navigate('TopicEditor', {id})}
          />
        </RowGroup>
      )}
    />
  );
}
