// What Node and Chromium have but the phone lacks: Hermes 250829098.0.17 with the polyfills of
// React Native 0.86 and Expo 57. Hermes lists its built-ins in include/hermes/VM/NativeFunctions.def.

const MESSAGE = "The phone's JavaScript runtime lacks it.";

const MISSING_GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'Buffer',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
  'Worker',
  'crypto',
  'document',
  'localStorage',
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Symbol: ['asyncDispose', 'dispose'],
  Uint8Array: ['fromBase64', 'fromHex'],
  signal: ['reason'],
};

const MISSING_METHODS = [
  'getOrInsert',
  'getOrInsertComputed',
  'throwIfAborted',
  'toBase64',
  'toSorted',
  'transferToFixedLength',
];

const MISSING_SYNTAX = [
  // Iterator helpers, such as `map.values().filter(...)`.
  'MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!="next"]',
  'Literal[regex.flags=/v/]',
  'VariableDeclaration[kind=/using/]',
];

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message: MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: MESSAGE })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message: MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...MISSING_SYNTAX.map((selector) => ({ selector, message: MESSAGE })),
  ],
};

module.exports = { HERMES_RULES };
