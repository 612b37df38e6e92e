import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText, Column, IconDisc, Row} from '../basics';
import {LockIcon} from '../icons';
import {ScrollBody} from '../layout/ScrollBody';
import {useAppTheme} from '../../context/appTheme';
import {PIN_LENGTH} from '../../services/pinLock';
import {radius} from '../../theme/metrics';
import {PinKeypad} from './PinKeypad';

type Props = PropsWithChildren<{
  prompt: string;
  error?: string;
  isDisabled?: boolean;
  onComplete: (pin: string) => void;
}>;

const MIN_HEIGHT_FOR_ICON = 700;

function PinDots({digitCount}: {digitCount: number}) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <Row
      gap={16}
      accessible
      role="img"
      aria-label={t('common.position', {index: digitCount, total: PIN_LENGTH})}>
      {Array.from({length: PIN_LENGTH}, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            {borderColor: colors.story},
            index < digitCount && {backgroundColor: colors.story},
          ]}
        />
      ))}
    </Row>
  );
}

export function PinEntry({
  prompt,
  error,
  isDisabled,
  onComplete,
  children,
}: Props) {
  const [digits, setDigits] = useState('');
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;

  function addDigit(digit: string) {
    const pin = digits + digit;
    if (pin.length < PIN_LENGTH) {
      setDigits(pin);
    } else {
      setDigits('');
      onComplete(pin);
    }
  }

  return (
    <ScrollBody>
      <Column gap={12} style={styles.content}>
        {hasIcon && <IconDisc icon={LockIcon} color="story" size={64} />}
        <AppText variant="heading" aria-live="polite" isCentered>
          {prompt}
        </AppText>
        <PinDots digitCount={digits.length} />
        <AppText
          role="alert"
          variant="meta"
          color="danger"
          isCentered
          style={styles.error}>
          {error}
        </AppText>
        <PinKeypad
          isDisabled={isDisabled}
          onDigit={addDigit}
          onClear={() => setDigits('')}
        />
        {children}
      </Column>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  dot: {width: 16, height: 16, borderWidth: 2, borderRadius: radius.round},
  // Reserved, so that the keypad does not move when an error appears.
  error: {minHeight: 22},
});
