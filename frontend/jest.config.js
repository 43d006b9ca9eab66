/** iOS runs every test. Android repeats those of device behaviour, background work and delivery. */
const TEST_PATTERNS = {
  ios: ['**/*.test.*'],
  android: [
    '**/{adapters,alerts,components,location,panic,session}/*.test.*',
    '**/{delivery,sending,receiving,*Service,*SiteMap,destination}.test.*',
  ],
};

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

module.exports = {
  // With an empty cache, the first test that mounts the app also transpiles React Native.
  testTimeout: 300_000,
  projects: Object.entries(TEST_PATTERNS).map(([platform, testMatch]) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/tests'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./babel.config.js'),
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    // The react-native build of axios resolves without sending under jest-expo's mocked XHR.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  })),
};
