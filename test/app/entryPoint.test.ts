import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {createI18n} from '../../src/i18n/createI18n';

jest.mock('../../src/App', () => ({
  createApp: () => ({App: jest.fn(), runBackgroundSync: jest.fn()}),
}));

beforeAll(() => {
  // Hermes has no Intl.PluralRules.
  delete Intl.PluralRules;
  require('../../index');
});

test('registers the app under the name that the native projects start', () => {
  expect(AppRegistry.getAppKeys()).toContain(appName);
});

test.each([
  [0, 'لا أسئلة'],
  [1, 'سؤال واحد'],
  [2, 'سؤالان'],
  [3, '3 أسئلة'],
  [11, '11 سؤالًا'],
  [100, '100 سؤال'],
])('the count %i takes its own Arabic plural form', (count, expected) => {
  expect(createI18n().getFixedT('ar')('quizzes.questions', {count})).toBe(
    expected,
  );
});
