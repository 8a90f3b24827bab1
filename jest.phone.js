/** Plain ES modules, which SWC transforms much faster than Babel. */
const ES_MODULE_PACKAGES = '@?firebase|lucide-react-native|uuid';
/** Name prefixes of the packages that need Expo's Babel preset. */
const REACT_NATIVE_PACKAGES =
  '@?react-native|@?expo|@react-navigation|standard-navigation|@notifee|@bugsnag';

/** Returns a Jest project that runs tests as on `platform`, which is `ios` or `android`. */
function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/{app,dev,tests}/**/*.test.tsx',
      '<rootDir>/app/src/adapters/**/*.test.ts',
    ],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      [`/node_modules/(${ES_MODULE_PACKAGES})/.+\\.m?js$`]: '@swc/jest',
      '\\.(js|jsx|ts|tsx)$': [
        babelJest,
        { ...babelOptions, configFile: require.resolve('./app/babel.config.js') },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${REACT_NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/phone/interceptFetch.ts',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/phone/setUpReactNative.ts',
      '<rootDir>/tests/support/phone/failOnConsoleOutput.ts',
    ],
    // `findBy` and `waitFor` advance fake timers, so no result depends on the machine's load.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

module.exports = { createPhoneProject };
