import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { rnw } from 'vite-plugin-rnw';

const CAROUSEL_SOURCE = fileURLToPath(
  new URL('../node_modules/react-native-reanimated-carousel/src/index.tsx', import.meta.url),
);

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

/** What Vite needs to build React Native code for a browser. */
export const reactNativePlugins = () => [rnw(), worklets];
