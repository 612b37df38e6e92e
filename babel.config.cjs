module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', {include: ['HALQA_API_URL']}],
    // zod uses `export * as`, which the preset leaves untransformed.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Leaves the Paper components that the app never imports out of the bundle.
    production: {plugins: ['react-native-paper/babel']},
  },
};
