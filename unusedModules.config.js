// Parts of libraries that the app never uses and that no bundler can tell are unused. Every build
// leaves them empty, and so does Jest, so that using one fails a test.
const UNUSED = {
  'bottom-tabs': [/^views.(BottomTabItem|TabBarIcon)/],
  elements: [/^(Badge|Button|PlatformPressable|Header.Header(\.|BackButton|Button|SearchBar))/],
  'gesture-handler': [/^(v3.)?components.(?!GestureHandlerRootView)/],
  reanimated: [
    /^layoutReanimation.defaultAnimations./,
    /^layoutReanimation.defaultTransitions.(?!index|LinearTransition)/,
    /^screenTransition./,
  ],
  'reanimated-carousel': [/^components.Pagination/],
  sortables: [/^(components.SortableFlex|providers.flex)./],
  svg: [/^elements.filters/],
  web: [/^react-native.Animated.components.Animated(FlatList|Image|SectionList)/],
};

/** Metro reads a library's source, and the others one of its builds. */
const LIBRARY_FILE =
  /node_modules.(?:react-native-|@react-navigation.)([a-z-]+)\W(?:src|(?:lib|dist)\W\w+)\W(.+)/;

/** @param {string} file */
module.exports = (file) => {
  const [, library, inside] = LIBRARY_FILE.exec(file) ?? [];
  return UNUSED[library]?.some((pattern) => pattern.test(inside)) ?? false;
};
