import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/basics';
import {StackScreen} from '../../components/layout/StackScreen';
import {PinEntry} from '../../components/pin/PinEntry';
import {useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import type {ScreenProps} from '../../navigation/types';
import {PIN_LENGTH} from '../../services/pinLock';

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
        prompt={
          firstPin ? t('pin.repeat') : t('pin.choose', {length: PIN_LENGTH})
        }
        error={hasMismatch ? t('pin.mismatch') : undefined}
        onComplete={entry.run}>
        <AppText variant="meta" color="inkSoft" isCentered>
          {t('pin.setMessage')}
        </AppText>
      </PinEntry>
    </StackScreen>
  );
}
