import { transformAsync } from '@babel/core';
import { rnw } from 'vite-plugin-rnw';

/** Vite runs no Babel, and without this step every Reanimated animation and drag does nothing. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-(reanimated|worklets|gesture-handler)[^?]*\.js$/,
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
