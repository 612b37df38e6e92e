const reactNativeConfig = require('@react-native/eslint-config/flat');

const areas = [
  'Auth',
  'Editor',
  'Events',
  'Gallery',
  'Home',
  'More',
  'Quizzes',
  'Stories',
];
const unitTests = ['**/*.test.*'];

function restrictDirectories(directories, message) {
  return {regex: `^(\\.\\.?/)+(${directories.join('|')})(/|$)`, message};
}

const tooling = restrictDirectories(
  ['dev', 'test', 'bench'],
  'Product code must not import dev/, test/ or bench/.',
);
const appRestrictions = [
  tooling,
  restrictDirectories(
    ['server', 'contract'],
    'Import @halqa/contract instead.',
  ),
];
const portableRestrictions = [
  ...appRestrictions,
  restrictDirectories(
    ['native'],
    'Use the Platform that the entry point passes in.',
  ),
  {
    group: [
      '@d11/*',
      '@dr.pogodin/*',
      '@notifee/*',
      '@react-native-async-storage/*',
      '@react-native-community/*',
      'react-native-background-fetch',
      'react-native-bootsplash',
      'react-native-device-info',
      'react-native-image-picker',
      'react-native-keychain',
      'react-native-localize',
      'react-native-restart',
      'react-native-share',
      'react-native-video',
    ],
    message: 'Only src/native/ may import a native-only library.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/NAME; the barrel adds 1.9 MB.',
  },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: unitTests,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = [
  {ignores: ['android', 'ios', '.local']},
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...unitTests, 'test/**', 'bench/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index.js'], [tooling]),
  restrictImports(
    ['contract/**'],
    [
      tooling,
      restrictDirectories(
        ['src', 'server'],
        'The contract depends on neither side.',
      ),
    ],
  ),
  restrictImports(
    ['server/src/**'],
    [
      tooling,
      restrictDirectories(
        ['src', 'contract'],
        'Import @halqa/contract instead.',
      ),
    ],
  ),
  restrictImports(['src/**'], portableRestrictions),
  restrictImports(['src/native/**'], appRestrictions),
  restrictImports(
    ['src/{components,hooks,context}/**'],
    [
      ...portableRestrictions,
      restrictDirectories(['screens'], 'Shared code must not import screens.'),
    ],
  ),
  restrictImports(
    ['src/{services,store,utils,i18n,config}/**'],
    [
      ...portableRestrictions,
      restrictDirectories(
        ['screens', 'components', 'hooks', 'context', 'navigation'],
        'Services and the store must not import the UI.',
      ),
    ],
  ),
  ...areas.map(area =>
    restrictImports(
      [`src/screens/${area}/**`],
      [
        ...portableRestrictions,
        {
          ...restrictDirectories(
            ['screens', ...areas.filter(otherArea => otherArea !== area)],
            'One area must not import another; move the code to components/ or hooks/.',
          ),
          // Editor tools have lower-case directories, such as Editor/events.
          caseSensitive: true,
        },
      ],
    ),
  ),
];
