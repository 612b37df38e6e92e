import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {TextButton} from '../../components/basics';
import {StackScreen} from '../../components/layout/StackScreen';
import {useAppSelector, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useSignOut} from '../../hooks/useSignOut';
import {formatDuration} from '../../i18n/formats';
import {selectActivity, selectOwnerId} from '../../store/selectors';
import {PinEntry} from './PinEntry';

function UnlockScreen() {
  const {t} = useTranslation();
  const {pinLock} = useServices();
  const [error, setError] = useState<string>();
  const signOut = useSignOut('forgottenPin');
  const unlock = useAction(async (pin: string) => {
    const {isUnlocked, retryAt} = await pinLock.unlock(pin);
    const waitSeconds = Math.ceil((retryAt - Date.now()) / 1000);
    if (!isUnlocked) {
      setError(
        waitSeconds > 0
          ? t('pin.wait', {time: formatDuration(waitSeconds)})
          : t('pin.wrong'),
      );
    }
  });
  return (
    <StackScreen title={t('pin.locked')}>
      <PinEntry
        label={t('pin.label')}
        message={t('pin.unlockMessage')}
        error={error}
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
  const isLocked = useAppSelector(
    state =>
      selectActivity(state).hasPin &&
      state.runtime.unlockedUserId !== selectOwnerId(state),
  );
  return isLocked ? <UnlockScreen /> : children;
}
