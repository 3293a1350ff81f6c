import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// Otherwise a screen could pass its tests on code that the phones don't get.
test.each([
  ['react-native-gesture-handler', 'RectButton', 'GestureHandlerRootView'],
  ['react-native-reanimated', 'FadeIn', 'LinearTransition'],
  ['react-native-reanimated-carousel', 'Pagination', 'Carousel'],
  ['react-native-sortables', 'useFlexLayoutContext', 'useItemContext'],
  ['react-native-svg', 'FeBlend', 'Path'],
])('as on a phone, %s lacks %s and has %s', (name, emptied, kept) => {
  const library = require(name);
  expect(library[kept]).toBeDefined();
  // An empty module stands in for its own default export.
  expect(library[emptied] ?? {}).toEqual({});
});
