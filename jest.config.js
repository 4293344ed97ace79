const { transform } = require('jest-expo/jest-preset');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const [babelTransformer, babelOptions] = transform[SOURCE_FILE_PATTERN];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/{screens,contract}/**/*.test.{ts,tsx}'],
    transform: {
      // The platform presets omit Expo's Babel preset, which the base preset supplies.
      [SOURCE_FILE_PATTERN]: [
        babelTransformer,
        { ...babelOptions, caller: { ...babelOptions.caller, platform } },
      ],
      '\\.onnx$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
  // Each test file instantiates CanvasKit, whose WebAssembly memory is not returned to the system.
  workerIdleMemoryLimit: '1GB',
};
