import {selectText, truncateText, type LocalizedText} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/basics';
import {PencilIcon} from '../../../components/icons';
import {useAppLanguage} from '../../../context/services';
import {useDrafts} from '../../../hooks/useDraft';

export type UnsavedDraftsProps = {
  editorScreen:
    | 'ArticleEditor'
    | 'EventEditor'
    | 'QuizEditor'
    | 'AlbumEditor'
    | 'TopicEditor';
  draftPrefix: string;
};

type DraftValues = {
  version: number;
  title?: string | LocalizedText;
  name?: LocalizedText;
};

const TITLE_LENGTH = 60;

export function UnsavedDrafts({editorScreen, draftPrefix}: UnsavedDraftsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const language = useAppLanguage();
  const drafts = useDrafts<DraftValues>(draftPrefix);

  function getDraftTitle(values: DraftValues) {
    const text = values.title ?? values.name ?? '';
    return (
      (typeof text === 'string' ? text : selectText(text, language)) ||
      t('editor.untitled')
    );
  }

  return drafts.map(({id, values}) => (
    <Notice
      key={id}
      color="warn"
      icon={PencilIcon}
      lead={t('editor.unsavedLead')}
      text={truncateText(getDraftTitle(values), TITLE_LENGTH)}
      action={{
        label: t('common.continue'),
        onPress: () =>
          navigation.navigate(editorScreen, {id, isNew: values.version === 0}),
      }}
    />
  ));
}
