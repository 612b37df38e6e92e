import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StackScreen} from '../../components/layout/StackScreen';
import {useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import type {ScreenProps} from '../../navigation/types';
import {PIN_LENGTH} from '../../services/pinLock';
import {PinEntry} from './PinEntry';

export function SetPinScreen({navigation}: ScreenProps<'SetPin'>) {
  const {t} = useTranslation();
  const {pinLock} = useServices();
  const [firstPin, setFirstPin] = useState<string>();
  const [hasMismatch, setMismatch] = useState(false);

  const entry = useAction(async (pin: string) => {
    if (pin === firstPin) {
      await pinLock.setPin(pin);
      navigation.goBack();
    } else {
      setMismatch(firstPin !== undefined);
      setFirstPin(firstPin ? undefined : pin);
    }
  });

  return (
    <StackScreen isModal title={t('pin.setTitle')}>
      <PinEntry
        label={
          firstPin ? t('pin.repeat') : t('pin.choose', {length: PIN_LENGTH})
        }
        message={t('pin.setMessage')}
        error={hasMismatch ? t('pin.mismatch') : undefined}
        onComplete={entry.run}
      />
    </StackScreen>
  );
}
