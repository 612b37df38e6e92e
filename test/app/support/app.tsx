import './consoleMessages';
import {NavigationContainer} from '@react-navigation/native';
// The pure entry point does not unmount after each test.
import {
  act,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native/pure';
import axios from 'axios';
import {createApp} from '../../../src/App';
import {createI18n} from '../../../src/i18n/createI18n';
import {nativePlatform} from '../../../src/native/platform';
import {NOW, user} from './content';
import {createHandlers} from './handlers';
import {createInMemoryApi} from './inMemoryApi';

// React commits at the end of each act(), and a commit can start more requests.
const FLUSH_ROUND_COUNT = 4;
const FLUSH_ROUND_MS = 250;

export const {language} = nativePlatform.device;
export const t = createI18n().getFixedT(language);

// React captures a stack for each element, which is slow at Jest's limit of 100.
Error.stackTraceLimit = 10;
jest.useFakeTimers({now: new Date(NOW)});
global.WebSocket = class IdleSocket {
  close() {}
};

/** Runs pending requests, animations and storage writes on the fake clock. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_ROUND_MS));
  }
}

/** Leaves nothing on the phone but an editor's session. */
export async function resetStorage() {
  await nativePlatform.storage.clear();
  await nativePlatform.secrets.setItem('token', 'test-token');
  await nativePlatform.storage.setItem(
    'state',
    JSON.stringify({session: JSON.stringify({user, hasExpired: false})}),
  );
}

export async function startApp({contentLanguage = language} = {}) {
  axios.defaults.adapter = createInMemoryApi(createHandlers(contentLanguage));
  const {App} = createApp(nativePlatform);
  render(<App />);
  await flushUpdates();
}

export async function stopApp() {
  screen.unmount();
  await flushUpdates();
}

export function getNavigation() {
  return screen.UNSAFE_getByType(NavigationContainer).props.ref.current;
}

export async function navigateTo(name, params) {
  act(() => getNavigation().navigate(name, params));
  await flushUpdates();
}

/** Unmounts every other screen. Without tabName, the screen is the root stack's. */
export async function resetToScreen(name, params, tabName) {
  const screenState = {routes: [{name, params}]};
  const tabsState = {routes: [{name: tabName, state: screenState}]};
  act(() =>
    getNavigation().resetRoot(
      tabName ? {routes: [{name: 'Tabs', state: tabsState}]} : screenState,
    ),
  );
  await flushUpdates();
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await flushUpdates();
}
