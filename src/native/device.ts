import {Appearance, Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getVersion} from 'react-native-device-info';
import {getLocales, getTimeZone} from 'react-native-localize';
import type {Device} from '../services/platform';

export const device: Device = {
  operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
  language: getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en',
  timeZone: getTimeZone(),
  appVersion: getVersion(),

  setColorScheme(scheme) {
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
  },

  hideSplash() {
    BootSplash.hide({fade: true});
  },
};
