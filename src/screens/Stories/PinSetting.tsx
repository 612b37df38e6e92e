import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Column,
  Icon,
  Row,
  TextSpan,
  Touchable,
} from '../../components/basics';
import {LockIcon} from '../../components/icons';
import {useOverlays} from '../../context/overlays';
import {useAppSelector, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {selectActivity} from '../../store/selectors';
import {TOUCH_TARGET} from '../../theme/metrics';

export function PinSetting() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pinLock} = useServices();
  const {askToConfirm} = useOverlays();
  const {hasPin} = useAppSelector(selectActivity);
  const actionLabel = t(hasPin ? 'pin.remove' : 'pin.set');

  const removal = useAction(async () => {
    const isConfirmed = await askToConfirm({
      title: t('pin.removeTitle'),
      message: t('pin.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) {
      await pinLock.removePin();
    }
  });

  return (
    <Touchable
      aria-label={actionLabel}
      onPress={hasPin ? removal.run : () => navigation.navigate('SetPin')}
      style={styles.button}>
      <Row>
        <Icon icon={LockIcon} size={16} />
        <Column isFlexible>
          <AppText variant="meta" color="inkSoft">
            {t(hasPin ? 'pin.isOn' : 'pin.sharedPhone')}{' '}
            <TextSpan color="story" weight="semiBold">
              {actionLabel}
            </TextSpan>
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginVertical: -8,
    paddingHorizontal: 4,
  },
});
