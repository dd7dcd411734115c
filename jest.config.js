const {availableParallelism} = require('node:os');
const reactNativePreset = require('@react-native/jest-preset');

// East of UTC and with daylight saving, so a date that is parsed in the wrong zone fails a test.
process.env.TZ = 'Australia/Sydney';

// Components and screens are the PascalCase files.
const ALL_SCREENS_PATTERN = '[A-Z]*';
const MAIN_SCREENS_PATTERN =
  '{OnboardingNavigator,DashboardScreen,ActivityFormScreen,ActivityDetailScreen,EvidenceSection,ScanScreen,ScanCamera,CourseDetailScreen,SummaryPreviewScreen,ReminderScheduler}';
const ANDROID_TEST_PATTERNS = [
  `<rootDir>/js/**/${process.env.ANDROID_TESTS === 'all' ? ALL_SCREENS_PATTERN : MAIN_SCREENS_PATTERN}.test.js`,
  '<rootDir>/js/**/*.android.test.js',
  '<rootDir>/js/native/**/*.test.js',
];
const ALL_TEST_PATTERNS = ['<rootDir>/**/*.test.js'];

// These packages publish Flow, JSX, ES modules or assets, which Node cannot load without a transform.
const TRANSFORMED_PACKAGES = ['react-native', '@react-native', '@react-navigation', '@notifee'];
// Some of them also publish a CommonJS build.
const COMPILED_MODULE_PATTERN = '/lib/commonjs/.+\\.js$';

function createProject(platform, testMatch, testPathIgnorePatterns = []) {
  return {
    displayName: platform,
    testMatch,
    testPathIgnorePatterns,
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/cpd-rules', '<rootDir>/js', '<rootDir>/test'],
    haste: {...reactNativePreset.haste, defaultPlatform: platform},
    moduleNameMapper: {
      '\\.ttf$': '<rootDir>/test/setup/fontStub.js',
      // Metro bundles joi's browser build, which differs from its Node build: it has no list of top-level domains.
      '^joi$': 'joi/dist/joi-browser.min.js',
    },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`, COMPILED_MODULE_PATTERN],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/setUpEnvironment.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.js'],
  };
}

module.exports = {
  // The first render in a file also loads React Native's lazily required modules.
  testTimeout: 60000,
  // The default leaves one core idle, which on two cores doubles the run.
  maxWorkers: availableParallelism(),
  // A worker retains memory from each test file; past this size, garbage collection dominates its time.
  workerIdleMemoryLimit: '800MB',
  projects: [
    createProject('ios', ALL_TEST_PATTERNS, ['\\.android\\.test\\.js$']),
    createProject('android', ANDROID_TEST_PATTERNS),
  ],
};
