// Workers inherit this, so local dates are the same on every machine.
process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  // With a cold cache, the first render transforms React Native's lazily loaded modules.
  testTimeout: 180_000,
  // Each screen test file loads the whole app. Without a limit, a worker's heap can exceed 1 GB.
  workerIdleMemoryLimit: '400MB',
};
