import {useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {TextButton} from '../basics';
import {StackScreen} from '../layout/StackScreen';
import {useOverlays} from '../../context/overlays';
import {useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useIsPinLocked} from '../../hooks/useIsPinLocked';
import {useSignOut} from '../../hooks/useSignOut';
import {formatDuration} from '../../i18n/formats';
import {PinEntry} from './PinEntry';
import {useCountdown} from './useCountdown';

function UnlockScreen() {
  const {t} = useTranslation();
  const {pinLock} = useServices();
  const {dismissSheet} = useOverlays();
  const [failure, setFailure] = useState<{retryAt: number}>();
  const waitSeconds = useCountdown(failure?.retryAt ?? 0);
  const signOut = useSignOut('forgottenPin');
  const unlock = useAction(async (pin: string) => {
    const {isUnlocked, retryAt} = await pinLock.unlock(pin);
    setFailure(isUnlocked ? undefined : {retryAt});
  });

  // A sheet of the locked screen, such as "Remove the PIN?", would stay usable above the lock.
  useEffect(dismissSheet, [dismissSheet]);

  const error =
    waitSeconds > 0
      ? t('pin.wait', {time: formatDuration(waitSeconds)})
      : t('pin.wrong');
  return (
    <StackScreen title={t('pin.locked')}>
      <PinEntry
        prompt={t('pin.enter')}
        error={failure && error}
        isDisabled={waitSeconds > 0}
        onComplete={unlock.run}>
        <TextButton
          color="story"
          label={t('pin.forgot')}
          onPress={signOut.run}
        />
      </PinEntry>
    </StackScreen>
  );
}

/** Renders nothing of its children until the member's PIN, if any, is entered. */
export function PinGate({children}: PropsWithChildren) {
  return useIsPinLocked() ? <UnlockScreen /> : children;
}
