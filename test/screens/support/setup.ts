jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The package's mock replaces `Canvas` with a `View`. Drawing code gets real Skia from `Services`.
jest.mock('@shopify/react-native-skia', () =>
  require('@shopify/react-native-skia/lib/commonjs/mock').Mock(),
);

require('react-native-reanimated').setUpTests();

// Screens wait for real image decoding and drawing, which is slow on a machine with two cores.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// Real services update the tree on their own schedule, outside any `act` scope. Testing Library
// still sets the flag for the duration of each `render`, `fireEvent` and `act` call.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
