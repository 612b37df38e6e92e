import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/overlays';
import {describeErrorCode} from '../i18n/errorText';
import {getErrorCode} from '../services/api/RequestError';

/** Runs one action at a time, and tells the user when it fails. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const {t} = useTranslation();
  const {showToast} = useOverlays();
  const [isRunning, setRunning] = useState(false);
  // State would update too late to stop a double tap.
  const isLocked = useRef(false);

  async function run(...args: Args) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setRunning(true);
    try {
      await action(...args);
    } catch (error) {
      const code = getErrorCode(error);
      // The sign-in screen explains an ended session.
      if (code !== 'cancelled' && code !== 'unauthenticated') {
        showToast(describeErrorCode(t, code));
      }
    } finally {
      isLocked.current = false;
      setRunning(false);
    }
  }

  return {run, isRunning};
}
