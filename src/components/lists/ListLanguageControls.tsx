import {useTranslation} from 'react-i18next';
import type {ListLanguage} from '../../hooks/useListLanguage';
import {IconButton, Notice} from '../basics';
import {LanguagesIcon} from '../icons';

type Props = {listLanguage: ListLanguage; isFallback?: boolean};

export function ListLanguageButton({
  listLanguage: {isSwitched, toggleLanguage},
}: Props) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={LanguagesIcon}
      background="surface"
      color={isSwitched ? 'accent' : 'ink'}
      label={t(isSwitched ? 'language.showOwn' : 'language.showOther')}
      onPress={toggleLanguage}
    />
  );
}

export function ListLanguageNotice({
  listLanguage: {isSwitched, toggleLanguage},
  isFallback,
}: Props) {
  const {t} = useTranslation();
  if (isSwitched) {
    return (
      <Notice
        color="accent"
        icon={LanguagesIcon}
        text={t(isFallback ? 'language.otherIsEmpty' : 'language.showingOther')}
        action={{label: t('language.switchBack'), onPress: toggleLanguage}}
      />
    );
  }
  return isFallback ? (
    <Notice color="accent" icon={LanguagesIcon} text={t('language.fallback')} />
  ) : null;
}
