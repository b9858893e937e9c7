/** Packages that are published as ES modules or untranspiled source. Each entry matches as a prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'sonner-native',
  'react-error-boundary',
  '@scure',
  '@noble',
  '@peculiar',
  'asn1js',
  'mime',
  'modern-tar',
  'p-limit',
  'yocto-queue',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a test file transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
