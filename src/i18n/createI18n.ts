import {createInstance} from 'i18next';
import {ar, en} from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    resources: {en: {translation: en}, ar: {translation: ar}},
    initAsync: false,
    // React Native renders text, never HTML.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
