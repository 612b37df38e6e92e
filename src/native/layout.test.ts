import {I18nManager} from 'react-native';
import RNRestart from 'react-native-restart';
import {layout} from './layout';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test.each([
  ['rtl', true],
  ['ltr', false],
])('stores %s whatever the language of the phone', (direction, isRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
  layout.restartInDirection(direction);
  expect(allowRtl).toHaveBeenCalledWith(isRtl);
  expect(forceRtl).toHaveBeenCalledWith(isRtl);
});

test('delays the restart for the preference write', () => {
  layout.restartInDirection('rtl');
  expect(RNRestart.restart).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(RNRestart.restart.mock.calls).toEqual([['layoutDirection']]);
});
