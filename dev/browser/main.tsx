import {createRoot} from 'react-dom/client';
import {StyleSheet, View} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {browserPlatform} from './platform';
import {applyDirection} from './standIns/layout';

const {direction} = browserPlatform.layout;
// Libraries read the direction as they load, so the app is imported afterwards.
applyDirection(direction);
// As on a phone, a covered screen is detached.
enableScreens();
const {createApp} = await import('../../src/App');
const {App} = createApp(browserPlatform);

const styles = StyleSheet.create({root: {flex: 1}});

createRoot(document.querySelector('#root') as HTMLElement).render(
  <View {...{dir: direction}} style={styles.root}>
    <App />
  </View>,
);
