import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Column, Row, Touchable} from '../basics';
import {useAppTheme} from '../../context/appTheme';
import {usePlatform} from '../../context/services';
import {radius} from '../../theme/metrics';

type Props = {
  isDisabled?: boolean;
  onDigit: (digit: string) => void;
  onClear: () => void;
};

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MAX_FONT_SCALE = 1.4;

export function PinKeypad({isDisabled, onDigit, onClear}: Props) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  // A keypad runs left to right in Arabic too.
  const rowStyle = usePlatform().layout.direction === 'rtl' && styles.reversed;

  function renderDigit(digit: string) {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, {backgroundColor: colors.surface}]}>
        <AppText
          variant="title"
          weight="regular"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Column gap={8} style={[styles.keypad, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits.join()} style={rowStyle}>
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row style={rowStyle}>
        <View style={styles.key} />
        {renderDigit('0')}
        <Touchable disabled={isDisabled} onPress={onClear} style={styles.key}>
          <AppText
            variant="label"
            color="inkSoft"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('common.clear')}
          </AppText>
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  keypad: {width: '100%', maxWidth: 300},
  disabled: {opacity: 0.35},
  reversed: {flexDirection: 'row-reverse'},
  key: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
