import {act, fireEvent, screen} from '@testing-library/react-native/pure';
import {
  flushUpdates,
  getNavigation,
  navigateTo,
  pressButton,
  resetStorage,
  startApp,
  stopApp,
  t,
} from './support/app';
import {user} from './support/content';

const getButton = name => screen.getByRole('button', {name});

beforeEach(() => resetStorage().then(() => startApp()));
afterEach(stopApp);

test('a sheet ignores the second tap of a double tap', async () => {
  await navigateTo('StoryComposer', {});
  fireEvent.changeText(screen.getByLabelText(t('composer.body')), 'A draft');
  await flushUpdates();

  fireEvent.press(getButton(t('common.discardDraft')));
  await act(() => jest.advanceTimersByTimeAsync(100));
  fireEvent.press(getButton(t('common.discard')));
  await flushUpdates();

  expect(screen.queryByText(t('common.discardTitle'))).not.toBeNull();
});

test('closing sign-in during its request leaves the tabs open', async () => {
  await navigateTo('SignIn', {
    reason: 'story',
    destination: {name: 'StoryComposer', params: {}},
  });
  await pressButton(t('auth.usePassword'));
  fireEvent.changeText(screen.getByLabelText(t('auth.email')), user.email);
  fireEvent.changeText(
    screen.getByLabelText(t('auth.passwordLabels.password')),
    'a long password',
  );

  fireEvent.press(getButton(t('auth.signIn')));
  await pressButton(t('common.close'));

  const {routes} = getNavigation().getRootState();
  expect(routes.map(route => route.name)).toEqual(['Tabs']);
});
