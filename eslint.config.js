const reactNativeConfig = require('@react-native/eslint-config/flat');

const ROOT_IMPORTS = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: Metro bundles everything that the root exports.',
}));

/** Returns a config in which `files` cannot import from `directories` or from entry-only code. */
function restrictImports(files, directories) {
  const group = ['dev', 'test', 'platform/native', ...directories].map(name => `**/${name}/**`);
  return {
    files: [files],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { paths: ROOT_IMPORTS, patterns: [{ group }] }],
    },
  };
}

const INTERFACE_DIRECTORIES = [
  'screens',
  'navigation',
  'components',
  'hooks',
  'context',
  'theme',
  'i18n',
];

module.exports = [
  { ignores: ['android', 'ios', 'server', 'build', 'coverage', 'test-results', 'src/generated'] },
  ...reactNativeConfig,
  {
    // `no-shadow` rejects React's own idiom `const Row = memo(function Row() {})`.
    rules: { 'react/react-in-jsx-scope': 'off', '@typescript-eslint/no-shadow': 'off' },
  },
  restrictImports('src/**', []),
  restrictImports('src/{components,hooks,context}/**', ['screens']),
  restrictImports('src/services/**', INTERFACE_DIRECTORIES),
  restrictImports('src/domain/**', [...INTERFACE_DIRECTORIES, 'services', 'platform']),
];
