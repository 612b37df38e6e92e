import {getOtherLanguage} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/basics';
import {LanguagesIcon} from '../../components/icons';
import {useAppLanguage, useServices} from '../../context/services';
import {useNavigationDraft} from '../../hooks/useRestartDraft';
import {applyLanguage} from '../../services/language';

type Props = {onBeforeRestart: () => void};

/** Restarts the app in the other language, on the same screens. */
export function LanguageSwitch({onBeforeRestart}: Props) {
  const {t} = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const navigationDraft = useNavigationDraft();
  const otherLanguage = getOtherLanguage(useAppLanguage());

  function switchLanguage() {
    onBeforeRestart();
    const routes = navigation.getState()?.routes ?? [];
    navigationDraft.storeValues({
      // The params of a nested navigator name an earlier screen, and would override its state.
      routes: routes.map(({name, params, state}) =>
        state ? {name, state} : {name, params},
      ),
    });
    applyLanguage(services, otherLanguage);
  }

  return (
    <PillButton
      icon={LanguagesIcon}
      label={t(`language.ownNames.${otherLanguage}`)}
      onPress={switchLanguage}
    />
  );
}
