import {I18nManager} from 'react-native';
import type {Layout} from '../services/platform';
import {restartApp} from './restart';

// On Android, I18nManager queues its disk write and gives no completion signal,
// and the restart kills the process.
const PREFERENCE_WRITE_DELAY_MS = 500;

export const layout: Layout = {
  direction: I18nManager.isRTL ? 'rtl' : 'ltr',

  restartInDirection(direction) {
    const isRtl = direction === 'rtl';
    // forceRTL(false) alone leaves a phone set to Arabic in right-to-left.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    setTimeout(restartApp, PREFERENCE_WRITE_DELAY_MS);
  },
};
