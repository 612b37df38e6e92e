import type {Language} from '@halqa/contract';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {PillButton, Row, Spinner} from '../../components/basics';
import {LanguagesIcon} from '../../components/icons';
import {useOverlays} from '../../context/overlays';
import {useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';

type Props = {translationId: string; language: Language};

/** Loads the translation first, so that a failure leaves the open article on screen. */
export function TranslationButton({translationId, language}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {items} = useServices();
  const {showToast} = useOverlays();

  const opening = useAction(async () => {
    const translation =
      items.listCopies('article').find(copy => copy.item.id === translationId)
        ?.item ?? (await items.fetchItem('article', translationId));
    if (!translation) {
      showToast(t('common.goneTitle'));
    } else if (navigation.isFocused()) {
      items.setItem('article', translation);
      navigation.dispatch(StackActions.replace('Article', {id: translationId}));
    }
  });

  return (
    <Row>
      <PillButton
        icon={LanguagesIcon}
        label={t(`language.readIn.${language}`)}
        onPress={opening.run}
      />
      {opening.isRunning && <Spinner />}
    </Row>
  );
}
