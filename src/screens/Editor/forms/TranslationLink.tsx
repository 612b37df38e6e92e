import {getOtherLanguage} from '@halqa/contract';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components/basics';
import {LanguagesIcon} from '../../../components/icons';
import type {LoadedItem} from './EditorItemLoader';
import {
  getTranslationParams,
  type TranslatableValues,
} from './translationParams';

type Props = {
  screen: 'ArticleEditor' | 'QuizEditor';
  item: LoadedItem<TranslatableValues>;
};

/** Opens the item's translation, or starts one from a copy of its text. */
export function TranslationLink({screen, item: {id, savedValues}}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const language = getOtherLanguage(savedValues.language);

  function openTranslation() {
    navigation.dispatch(
      StackActions.replace(screen, getTranslationParams(id, savedValues)),
    );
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
