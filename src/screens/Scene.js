import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { layout } from '../components/tokens';
import { useGoBack } from '../hooks/useGoBack';
import { KeepMountedContext } from '../hooks/useKeepMounted';
import { useLazy } from '../hooks/useLazy';
import { useTheme } from '../hooks/useTheme';

/** @typedef {Pick<import('./routes').Route, 'screen'>} Props */

/** @param {Props} props */
function LoadedScreen({ screen }) {
  const { onFill } = useTheme();
  const Screen = useLazy(screen);
  if (Screen) return <Screen />;
  return <ActivityIndicator aria-label="Loading" color={onFill} style={layout.fill} />;
}

/**
 * Tabs stay mounted once visited. This unmounts what is in one when the fan leaves, which stops
 * its 3D, drops its unsaved choices and spares it every later recolouring.
 *
 * @param {Props} props
 */
export function Scene({ screen }) {
  const focused = useIsFocused();
  const goBack = useGoBack();
  const [keepMounted, setKeepMounted] = useState(false);
  if (!focused && !keepMounted) return null;
  return (
    <View style={focused ? layout.fill : styles.hidden}>
      <KeepMountedContext value={setKeepMounted}>
        <ErrorBoundary onBack={goBack}>
          <LoadedScreen screen={screen} />
        </ErrorBoundary>
      </KeepMountedContext>
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
