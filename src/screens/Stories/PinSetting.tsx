import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Row, TextButton} from '../../components/basics';
import {LockIcon} from '../../components/icons';
import {useOverlays} from '../../context/overlays';
import {useAppSelector, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {selectActivity} from '../../store/selectors';

export function PinSetting() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pinLock} = useServices();
  const {askToConfirm} = useOverlays();
  const {hasPin} = useAppSelector(selectActivity);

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
    <Row style={styles.row}>
      <Icon icon={LockIcon} size={16} />
      <Row isFlexible isWrapping gap={4} style={styles.text}>
        <AppText variant="meta" color="inkSoft">
          {t(hasPin ? 'pin.isOn' : 'pin.sharedPhone')}
        </AppText>
        <TextButton
          variant="meta"
          color="story"
          label={t(hasPin ? 'pin.remove' : 'pin.set')}
          onPress={hasPin ? removal.run : () => navigation.navigate('SetPin')}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginVertical: -8, paddingStart: 4},
  text: {rowGap: 0},
});
