// Workers inherit this, so no test depends on the machine's time zone.
process.env.TZ = 'Europe/Athens';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'marked',
  'github-slugger',
  'react-error-boundary',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/libraryMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/testLifecycle.js'],
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
