import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { AfterPaint } from '../components/AfterPaint';
import { useAppSelector } from '../hooks/useStore';
import { GrowthCelebration } from './mascot/GrowthCelebration';
import { RingingAlarm } from './calendar/RingingAlarm';
import { ONBOARDING, ROUTES } from './routes';
import { Scene } from './Scene';

const Tabs = createBottomTabNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: 'transparent' } };

const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    screens: Object.fromEntries([ONBOARDING, ...ROUTES].map(({ name, path }) => [name, path])),
  },
};

const DOCUMENT_TITLE = {
  /** @type {(options: unknown, route?: {name: string}) => string} */
  formatter: (_options, route) => (route ? `${route.name} · Idol Fan` : 'Idol Fan'),
};

/** Fetches the screens one tap from Home, so that the tap never waits for code. */
function Preload() {
  useEffect(() => {
    const timers = ROUTES.filter(({ name }) => name !== 'Licences').map(({ screen }, index) =>
      // A failure shows when the screen is opened.
      setTimeout(() => screen.load().catch(() => {}), index * 50),
    );
    return () => timers.forEach(clearTimeout);
  }, []);
  return null;
}

export function Navigator() {
  const navigation = useNavigationContainerRef();
  const [routeName, setRouteName] = useState(/** @type {string | undefined} */ (undefined));
  const hasFan = useAppSelector(({ fan, device }) => fan.profile !== null && !device.savingNewFan);
  const requestedEntryId = useAppSelector((state) => state.device.requestedEntryId);
  const showsMascot = routeName === 'Home' || routeName === 'Mascot';
  const noteRoute = () => setRouteName(navigation.getCurrentRoute()?.name);

  useEffect(() => {
    if (requestedEntryId && hasFan && routeName && routeName !== 'Calendar') {
      navigation.navigate('Calendar');
    }
  }, [requestedEntryId, hasFan, routeName, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
      onReady={noteRoute}
      onStateChange={noteRoute}
    >
      {/* Home's tiles are the menu, so there is no tab bar. */}
      <Tabs.Navigator
        tabBar={() => null}
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
      >
        {(hasFan ? ROUTES : [ONBOARDING]).map(({ name, screen }) => (
          <Tabs.Screen key={name} name={name}>
            {() => <Scene screen={screen} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      {hasFan && (
        <AfterPaint>
          {routeName !== 'Calendar' && <RingingAlarm />}
          {showsMascot && !requestedEntryId && <GrowthCelebration />}
          <Preload />
        </AfterPaint>
      )}
    </NavigationContainer>
  );
}
