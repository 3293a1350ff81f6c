import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { rnw } from 'vite-plugin-rnw';

const CAROUSEL_SOURCE = fileURLToPath(
  new URL('../node_modules/react-native-reanimated-carousel/src/index.tsx', import.meta.url),
);

const SVG = fileURLToPath(new URL('svg.js', import.meta.url));

/** Vite runs no Babel, and without this step every Reanimated animation and drag does nothing. */
const worklets = {
  name: 'worklets',
  // The carousel's own build holds worklets in an older format, whose reactions never fire.
  config: () => ({ resolve: { alias: { 'react-native-reanimated-carousel': CAROUSEL_SOURCE } } }),
  transform: {
    filter: {
      id: /node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables)[^?]*\.(js|tsx?)$/,
      code: /worklet|useAnimated|useDerivedValue|Gesture\./,
    },
    handler: (code, id) =>
      transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      }),
  },
};

/**
 * Gesture Handler `require`s the motion libraries. The bundler would then wrap them, and all of
 * react-native-web under them, in lazy initialisers, and drop none of their unused code.
 */
const staticMotionImports = {
  name: 'static-motion-imports',
  enforce: 'pre',
  transform: {
    filter: { id: /react-native-gesture-handler.*reanimatedWrapper\.js$/ },
    handler: (code) =>
      `import * as worklets from 'react-native-worklets';
      import * as reanimated from 'react-native-reanimated';
      ${code.replace(/require\('react-native-(worklets|reanimated)'\)/g, '$1')}`,
  },
};

const plainSvg = {
  name: 'plain-svg',
  config: () => ({ resolve: { alias: [{ find: /^react-native-svg$/, replacement: SVG }] } }),
};

/** What Vite needs to build React Native code for a browser. */
export const reactNativePlugins = () => [staticMotionImports, rnw(), worklets, plainSvg];
