import {version} from '../../package.json';
import type {Platform} from '../../src/services/platform';
import {DateTimePicker} from './standIns/DateTimePicker';
import {mediaPicker, sharing} from './standIns/files';
import {layout} from './standIns/layout';
import {CachedImage, imageCache, VideoView} from './standIns/media';
import {links, push} from './standIns/push';
import {createStorage} from './standIns/storage';

export const browserPlatform: Platform = {
  // Vite proxies the API, so the server needs no CORS.
  apiUrl: location.origin,
  storage: createStorage('storage:'),
  secrets: createStorage('secrets:'),
  connectivity: {
    subscribe(listener) {
      const controller = new AbortController();
      addEventListener('online', () => listener(true), controller);
      addEventListener('offline', () => listener(false), controller);
      return () => controller.abort();
    },
  },
  device: {
    operatingSystem: 'android',
    language: navigator.language.startsWith('ar') ? 'ar' : 'en',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    appVersion: version,
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme =
        scheme === 'system' ? 'light dark' : scheme;
    },
    hideSplash() {},
  },
  layout,
  sharing,
  mediaPicker,
  imageCache,
  links,
  push,
  CachedImage,
  VideoView,
  DateTimePicker,
};
