import {Linking} from 'react-native';
import type {Links} from '../services/platform';
import {createBufferedEmitter} from './bufferedEmitter';
import {wasRestarted} from './restart';

async function getLaunchUrl() {
  return (await wasRestarted()) ? null : Linking.getInitialURL();
}

export function createLinks(): Links {
  const openedUrls = createBufferedEmitter<string>();
  let hasReceivedUrlEvent = false;

  Linking.addEventListener('url', ({url}) => {
    hasReceivedUrlEvent = true;
    openedUrls.emit(url);
  });
  getLaunchUrl().then(url => {
    // After a headless start on Android, the first link arrives both ways.
    if (url && !hasReceivedUrlEvent) {
      openedUrls.emit(url);
    }
  });

  return {onOpen: openedUrls.subscribe};
}
