import {getOtherLanguage, type Language} from '@halqa/contract';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components/basics';
import {LanguagesIcon} from '../../../components/icons';
import type {EditorItemParams} from '../../../navigation/types';
import {createId} from '../../../utils/createId';
import type {LoadedItem} from './EditorItemLoader';

type Props = {
  screen: 'ArticleEditor' | 'QuizEditor';
  item: LoadedItem<{
    version: number;
    language: Language;
    translationOf: string | null;
  }>;
};

/** Opens the item's translation, or starts one from a copy of its text. */
export function TranslationLink({screen, item: {id, savedValues}}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const language = getOtherLanguage(savedValues.language);

  function openTranslation() {
    const params: EditorItemParams = savedValues.translationOf
      ? {id: savedValues.translationOf}
      : {
          id: createId(),
          isNew: true,
          template: {
            ...savedValues,
            version: 0,
            status: 'draft',
            language,
            translationOf: id,
          },
        };
    navigation.dispatch(StackActions.replace(screen, params));
  }

  return (
    savedValues.version > 0 && (
      <RowGroup>
        <ListRow
          icon={LanguagesIcon}
          label={t(
            savedValues.translationOf
              ? 'editor.openTranslation'
              : 'editor.addTranslation',
          )}
          value={t(`language.names.${language}`)}
          onPress={openTranslation}
        />
      </RowGroup>
    )
  );
}
