import { useEffect } from 'react';
import { Provider } from 'react-redux';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Later } from '../components/Later';
import { SaveFailure } from '../components/SaveFailure';
import { ThemeProvider } from '../components/ThemeProvider';
import { useLaunch } from '../hooks/useLaunch';
import { lazy, useLazy } from '../hooks/useLazy';
import { useAppSelector } from '../hooks/useStore';
import { selectThemeColour } from '../services/store/selectors';
import { AGENCY_COLOUR } from '../utils/palette';
import { LaunchScreen } from './launch/LaunchScreen';

import { Navigator } from './Navigator';

const unopened = lazy(() => import('./launch/UnopenedScreen'));
const background = lazy(() => import('../services/background'));

/** @param {{store: import('../services/store/createStore').Store}} props */
function BackgroundWork({ store }) {
  const { startBackgroundWork } = useLazy(background) ?? {};
  useEffect(
    () => startBackgroundWork && store.dispatch(startBackgroundWork(store)),
    [startBackgroundWork, store],
  );
  return null;
}

/** @param {{store: import('../services/store/createStore').Store}} props */
function Running({ store }) {
  const colour = useAppSelector(selectThemeColour);
  // A fan's own data opens even if the content has been lost.
  const canStart = useAppSelector(({ fan, content }) => Boolean(fan.profile ?? content.head));
  return (
    <ThemeProvider colour={colour}>
      <ErrorBoundary>
        {canStart ? <Navigator /> : <LaunchScreen />}
        <SaveFailure />
        <Later>
          <BackgroundWork store={store} />
        </Later>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** @param {import('../services/launch').Unopened & {onRetry: () => void}} props */
function Unopened(props) {
  const { UnopenedScreen } = useLazy(unopened) ?? {};
  return UnopenedScreen ? <UnopenedScreen {...props} /> : null;
}

/** @param {{platform: import('../services/platform/types').Platform, launched?: import('../services/launch').Launch}} props */
export function Root({ platform, launched }) {
  const { result, retry } = useLaunch(platform, launched);
  if (!result) return null;
  if ('problem' in result) {
    return (
      <ThemeProvider colour={AGENCY_COLOUR}>
        <Unopened {...result} onRetry={retry} />
      </ThemeProvider>
    );
  }
  return (
    <Provider store={result.store}>
      <Running store={result.store} />
    </Provider>
  );
}
