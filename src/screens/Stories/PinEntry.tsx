import {normalizeDigits} from '@halqa/contract';
import {useState, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Column, IconDisc} from '../../components/basics';
import {Field} from '../../components/forms/Field';
import {TextBox} from '../../components/forms/TextField';
import {LockIcon} from '../../components/icons';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {PIN_LENGTH} from '../../services/pinLock';

type Props = PropsWithChildren<{
  label: string;
  message: string;
  error?: string;
  onComplete: (pin: string) => void;
}>;

export function PinEntry({label, message, error, onComplete, children}: Props) {
  const [digits, setDigits] = useState('');

  function changeDigits(text: string) {
    const pin = normalizeDigits(text).replace(/\D/g, '');
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) {
      onComplete(pin);
    }
  }

  return (
    <ScrollBody padding={28}>
      <Column gap={12} style={styles.centered}>
        <IconDisc icon={LockIcon} color="story" size={64} />
        <AppText color="inkSoft" isCentered>
          {message}
        </AppText>
      </Column>
      <Field label={label} error={error}>
        <TextBox
          aria-label={label}
          value={digits}
          onChangeText={changeDigits}
          hasError={Boolean(error)}
          language="en"
          focusColor="story"
          inputMode="numeric"
          autoComplete="off"
          secureTextEntry
          autoFocus
        />
      </Field>
      <Column style={styles.centered}>{children}</Column>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({centered: {alignItems: 'center'}});
