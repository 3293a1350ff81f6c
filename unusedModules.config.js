// Metro does no tree shaking, and each of these is reached only through a library's index. The
// phone bundles leave them empty, and so does Jest, so that using one fails a test.
const UNUSED = [
  /react-native-gesture-handler.src.(v3.)?components.(?!GestureHandlerRootView)/,
  /react-native-reanimated-carousel.src.components.Pagination/,
  /react-native-reanimated.src.layoutReanimation.defaultAnimations./,
  /react-native-reanimated.src.layoutReanimation.defaultTransitions.(?!index|LinearTransition)/,
  /react-native-reanimated.src.screenTransition./,
  /react-native-sortables.src.(components.SortableFlex|providers.flex)./,
  /react-native-svg.src.(xml|elements.filters)/,
];

/** @param {string} file */
module.exports = (file) => UNUSED.some((pattern) => pattern.test(file));
