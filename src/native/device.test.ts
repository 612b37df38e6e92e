test.each([
  [['ar', 'en'], 'ar'],
  [['en', 'ar'], 'en'],
  [['fr'], 'en'],
])('maps the phone languages %j to %s', (languageCodes, expected) => {
  jest.resetModules();
  require('react-native-localize').getLocales.mockReturnValue(
    languageCodes.map(languageCode => ({languageCode})),
  );
  expect(require('./device').device.language).toBe(expected);
});
