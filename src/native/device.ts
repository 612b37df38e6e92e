import {Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getVersion} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';
import type {Device} from '../services/platform';

export const device: Device = {
  operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
  language: getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en',
  appVersion: getVersion(),

  hideSplash() {
    BootSplash.hide({fade: true});
  },
};
