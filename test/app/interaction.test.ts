import {act, fireEvent, screen} from '@testing-library/react-native/pure';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from 'react-native';
import {Toast} from '../../src/components/overlays/Toast';
import {
  flushUpdates,
  getNavigation,
  navigateTo,
  pressButton,
  resetStorage,
  resetToScreen,
  startApp,
  stopApp,
  t,
} from './support/app';
import {takeConsoleMessages} from './support/consoleMessages';
import {ids} from './support/content';

jest.mock('../../src/screens/More/HelpScreen', () => ({
  HelpScreen() {
    throw new Error('Render failure');
  },
}));

const getRouteName = () => getNavigation().getCurrentRoute().name;

beforeEach(() => resetStorage().then(() => startApp()));
afterEach(stopApp);

describe('a screen that throws', () => {
  const DRAFT_TEXT = 'The first half of a story';

  beforeEach(async () => {
    await navigateTo('StoryComposer', {});
    fireEvent.changeText(screen.getByLabelText(t('composer.body')), DRAFT_TEXT);
    await navigateTo('Help');
    expect(takeConsoleMessages()).toEqual([
      expect.stringContaining('Render failure'),
    ]);
  });

  test('shows a way back', async () => {
    await pressButton(t('common.goBack'));
    expect(getRouteName()).toBe('StoryComposer');
  });

  test('keeps a draft for the next start', async () => {
    await stopApp();
    await startApp();
    await navigateTo('StoryComposer', {});
    expect(screen.getByLabelText(t('composer.body')).props.value).toBe(
      DRAFT_TEXT,
    );
  });
});

test('a title wraps but takes no line break', async () => {
  await navigateTo('StoryComposer', {});
  fireEvent.changeText(
    screen.getByLabelText(t('composer.title')),
    'Pasted\ntitle',
  );
  await flushUpdates();
  expect(screen.getByLabelText(t('composer.title')).props).toMatchObject({
    multiline: true,
    value: 'Pasted title',
  });
});

test('the code step keeps the view that has measured the open keyboard', async () => {
  await resetToScreen('SignIn', {reason: 'general'});
  const keyboardView = screen.UNSAFE_getByType(KeyboardAvoidingView).instance;
  fireEvent.changeText(
    screen.getByLabelText(t('auth.email')),
    'you@example.org',
  );
  await pressButton(t('auth.haveCode'));

  expect(screen.queryByLabelText(t('auth.code'))).not.toBeNull();
  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).instance).toBe(
    keyboardView,
  );
});

test('a toast moves from the bottom to the top when the keyboard opens', async () => {
  await resetToScreen('TopicEditor', {id: 'new', isNew: true});
  await pressButton(t('common.save'));
  const getToastStyle = () =>
    StyleSheet.flatten(screen.UNSAFE_getByType(Toast).children[0].props.style);
  expect(getToastStyle()).toHaveProperty('bottom');

  const keyboardEvent = {endCoordinates: {screenY: 500, height: 300}};
  act(() => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  expect(getToastStyle()).toHaveProperty('top');
  act(() => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));
});

if (Platform.OS === 'android') {
  describe("Android's Back button", () => {
    async function pressBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await flushUpdates();
    }

    beforeEach(async () => {
      await navigateTo('Article', {id: ids.article});
      await pressButton(t('reading.textSize'));
      expect(screen.queryByText(t('reading.textSizes.largest'))).not.toBeNull();
    });

    test('closes a sheet and leaves its screen open', async () => {
      await pressBack();
      expect(screen.queryByText(t('reading.textSizes.largest'))).toBeNull();
      expect(getRouteName()).toBe('Article');
    });

    test('leaves the screen once its sheet is closed', async () => {
      await pressBack();
      await pressBack();
      expect(getRouteName()).toBe('Home');
    });
  });
}
