import { Platform } from 'react-native';
import { ONBOARDING, ROUTES } from './routes';

/** The browser's addresses. They name a screen and never what the fan is reading on it. */
export const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],

  /** @param {{index?: number, routes: {name: string}[]}} state */
  getPathFromState({ index = 0, routes }) {
    const route = [ONBOARDING, ...ROUTES].find(({ name }) => name === routes[index].name);
    return `/${route?.path ?? ''}`;
  },

  /**
   * Fixed keys keep a screen, and text typed in it, through a Back to before the last reload.
   *
   * @param {string} address
   */
  getStateFromPath(address) {
    const path = address.replace(/^\/|\/?([?#].*)?$/g, '');
    const { name, list = name } = ROUTES.find((route) => route.path === path) ?? ROUTES[0];
    const index = ROUTES.findIndex((route) => route.name === list);
    // Back follows the address upwards, as from settings/licences to settings.
    const above = ROUTES.filter((route) => ROUTES[index].path.startsWith(`${route.path}/`));
    return {
      index,
      routes: ROUTES.map((route) => ({ name: route.name, key: route.name })),
      history: [...above, ROUTES[index]].map((route) => ({ type: 'route', key: route.name })),
    };
  },
};
