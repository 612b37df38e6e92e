// The polyfills load first: other modules read these globals as they load.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {createApp} from './src/App';
import {registerBackgroundSync} from './src/native/backgroundSync';
import {nativePlatform} from './src/native/platform';

const {App, runBackgroundSync} = createApp(nativePlatform);

AppRegistry.registerComponent(appName, () => App);
registerBackgroundSync(runBackgroundSync);
