// Mocks the libraries under src/native/, so that tests run the real adapters.
import {jest} from '@jest/globals';

jest.mock('@notifee/react-native', () => {
  const mock = require('@notifee/react-native/jest-mock');
  // The published mock starts with sample notifications.
  mock.default.getInitialNotification.mockResolvedValue(null);
  mock.default.getTriggerNotificationIds.mockResolvedValue([]);
  return mock;
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('react-native-device-info', () => ({
  ...require('react-native-device-info/jest/react-native-device-info-mock'),
  getVersion: () => '1.0.0',
}));

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The libraries below publish no module mock.

jest.mock('@d11/react-native-fast-image', () =>
  Object.assign(require('./createViewMock').createViewMock('fast-image'), {
    preload: jest.fn(),
  }),
);

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemMock'));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('./createViewMock').createViewMock('date-time-picker'),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn(async () => true)},
}));

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(async () => 2),
  stop: jest.fn(async () => true),
}));

jest.mock('react-native-bootsplash', () => ({hide: jest.fn(async () => {})}));

// Node has crypto.getRandomValues.
jest.mock('react-native-get-random-values', () => ({}));

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(async () => ({didCancel: true})),
}));

jest.mock('react-native-keychain', () => require('./keychainMock'));

jest.mock('react-native-restart', () => ({
  getReason: jest.fn(async () => null),
  restart: jest.fn(),
}));

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true, message: ''})),
}));

jest.mock('react-native-video', () =>
  require('./createViewMock').createViewMock('video'),
);
