/** From the top down. A layer imports only itself and the layers below it. */
const LAYERS = [
  ['index.ts', 'App.tsx'],
  ['screens'],
  ['features'],
  ['components', 'context', 'hooks'],
  ['stores'],
  ['services'],
  ['render'],
  ['core'],
];

const HEADLESS_PATHS = ['stores', 'services', 'render', 'core'];
const APP_PATHS = [...LAYERS.flat(), 'navigation', 'constants', 'assets'];

const ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point one way: screens, features, stores, services, render, core.',
  })),
  {
    target: HEADLESS_PATHS,
    from: 'navigation',
    message: 'Stores and the layers below them import no React components.',
  },
  {
    target: APP_PATHS,
    from: ['dev', 'test', 'bench'],
    message: 'The app must build without dev/, test/ and bench/.',
  },
];

const DEVICE_SERVICES = {
  regex: '^(@/|\\.).*\\bdevice(/|$)',
  message: 'Only index.ts imports the device services. Use the injected `Services`.',
};
const NODE_MODULES = { regex: '^node:', message: 'A phone has no Node modules.' };
const PLATFORM_PACKAGES = {
  regex: '^(react|expo|@expo|@react-native|@react-navigation|onnxruntime)($|[-/])',
  message: 'This layer also runs in Node. Reach the platform through the injected `Services`.',
};
const SKIA_VALUES = {
  regex: '^@shopify/react-native-skia$',
  allowTypeImports: true,
  message: 'Take `skia` as a parameter, and import enums from render/skia.ts.',
};
const SKIA_PACKAGE = { regex: '^@shopify/react-native-skia', message: 'core/ does not use Skia.' };

function convertToGlobs(paths) {
  return paths.map((path) => (path.includes('.') ? path : `${path}/**/*.{ts,tsx}`));
}

function restrictImports(paths, patterns) {
  return {
    files: convertToGlobs(paths),
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const APP_FILES = convertToGlobs(APP_PATHS);

/** For a file that several entries match, the last entry's patterns replace the earlier ones. */
const LAYER_CONFIGS = [
  { files: APP_FILES, rules: { 'import/no-restricted-paths': ['error', { zones: ZONES }] } },
  restrictImports(['dev', 'bench'], [DEVICE_SERVICES]),
  restrictImports(APP_PATHS, [NODE_MODULES, DEVICE_SERVICES]),
  restrictImports(HEADLESS_PATHS, [NODE_MODULES, DEVICE_SERVICES, PLATFORM_PACKAGES, SKIA_VALUES]),
  restrictImports(['core'], [NODE_MODULES, PLATFORM_PACKAGES, SKIA_PACKAGE]),
  restrictImports(['index.ts', 'services/device'], [NODE_MODULES]),
];

module.exports = { APP_FILES, LAYER_CONFIGS };
