import type {Language} from '@halqa/contract';
import {createInstance, type FormatterModule} from 'i18next';
import {isolateOtherScript} from '../utils/textDirection';
import {ar, en} from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Applied to every interpolated value. Messages use no named formats. */
const valueFormatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, language) =>
    typeof value === 'string'
      ? isolateOtherScript(value, language as Language)
      : value,
};

export function createI18n() {
  const i18n = createInstance().use(valueFormatter);
  i18n.init({
    lng: 'en',
    resources: {en: {translation: en}, ar: {translation: ar}},
    initAsync: false,
    // React Native renders text, never HTML, so nothing is escaped.
    interpolation: {escapeValue: false, alwaysFormat: true},
  });
  return i18n;
}
