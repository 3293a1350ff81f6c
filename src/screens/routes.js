import { lazy } from '../hooks/useLazy';
import { HomeScreen } from './home/HomeScreen';

/**
 * @typedef {object} Route
 * @property {keyof ReactNavigation.RootParamList} name
 * @property {string} path Its address in a browser.
 * @property {import('../hooks/useLazy').Lazy<React.ComponentType>} screen
 */

/** @type {Route} */
export const ONBOARDING = {
  name: 'Onboarding',
  path: 'welcome',
  screen: lazy(async () => (await import('./onboarding/OnboardingScreen')).OnboardingScreen),
};

/** @type {Route[]} */
export const ROUTES = [
  { name: 'Home', path: '', screen: { value: HomeScreen, load: async () => HomeScreen } },
  {
    name: 'Calendar',
    path: 'calendar',
    screen: lazy(async () => (await import('./calendar/CalendarScreen')).CalendarScreen),
  },
  {
    name: 'Mascot',
    path: 'mascot',
    screen: lazy(async () => (await import('./mascot/MascotScreen')).MascotScreen),
  },
  {
    name: 'Favourite',
    path: 'favourite',
    screen: lazy(async () => (await import('./favourite/FavouriteScreen')).FavouriteScreen),
  },
  {
    name: 'Settings',
    path: 'settings',
    screen: lazy(async () => (await import('./settings/SettingsScreen')).SettingsScreen),
  },
  {
    name: 'Licences',
    path: 'settings/licences',
    screen: lazy(async () => (await import('./settings/LicencesScreen')).LicencesScreen),
  },
];
