import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../navigation/types';
import {EditorFormScreen} from '../forms/EditorFormScreen';
import {EditorItemLoader, type LoadedItem} from '../forms/EditorItemLoader';
import {LocalizedField} from '../forms/LocalizedField';
import {useEditorForm} from '../forms/useEditorForm';
import {topicKind, type TopicValues} from './topicKind';

function TopicForm(item: LoadedItem<TopicValues>) {
  const {t} = useTranslation();
  const editor = useEditorForm(topicKind, item);
  return (
    <EditorFormScreen
      title={t(editor.isNew ? 'settings.newTopic' : 'common.topic')}
      editor={editor}
      deleteMessage={t('settings.deleteTopicMessage')}>
      <LocalizedField
        name="name"
        label={t('settings.name')}
        hint={t('editor.eitherLanguage')}
      />
      <LocalizedField
        name="description"
        label={t('editor.description')}
        multiline
        minHeight={88}
      />
    </EditorFormScreen>
  );
}

export function TopicEditorScreen({route}: ScreenProps<'TopicEditor'>) {
  const {t} = useTranslation();
  return (
    <EditorItemLoader
      title={t('common.topic')}
      kind={topicKind}
      params={route.params}>
      {item => <TopicForm {...item} />}
    </EditorItemLoader>
  );
}
