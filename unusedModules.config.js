// Metro does no tree shaking, and each of these is reached only through a library's index. The
// phone bundles leave them empty, and so does Jest, so that using one fails a test.
const UNUSED = {
  'gesture-handler': [/^(v3.)?components.(?!GestureHandlerRootView)/],
  reanimated: [
    /^layoutReanimation.defaultAnimations./,
    /^layoutReanimation.defaultTransitions.(?!index|LinearTransition)/,
    /^screenTransition./,
  ],
  'reanimated-carousel': [/^components.Pagination/],
  sortables: [/^(components.SortableFlex|providers.flex)./],
  svg: [/^elements.filters/],
};

/** Metro reads a library's source, and Jest one of its builds. */
const LIBRARY_FILE = /node_modules.react-native-([a-z-]+)\W(?:src|(?:lib|dist)\W\w+)\W(.+)/;

/** @param {string} file */
module.exports = (file) => {
  const [, library, inside] = LIBRARY_FILE.exec(file) ?? [];
  return UNUSED[library]?.some((pattern) => pattern.test(inside)) ?? false;
};
