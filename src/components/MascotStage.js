import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { layout } from './tokens';
import { MascotFigure } from './mascot/MascotFigure';
import { PenlightCrowd } from './PenlightCrowd';

/**
 * A mascot in the spotlight, at a size that suits the window.
 *
 * @param {Pick<Parameters<typeof MascotFigure>[0], 'seed' | 'grownWith' | 'feeling' | 'reaction'> & {
 *   share: number,
 * }} props `share` is the part of the window's height that it may take.
 */
export function MascotStage({ share, ...figure }) {
  const { width, height } = useWindowDimensions();
  const inForeground = useAppSelector((state) => state.device.inForeground);
  const still = useReducedMotion();
  const { spotlight } = useTheme();
  const size = Math.round(Math.max(140, Math.min(320, height * share, width * 0.78)));
  return (
    <View style={[layout.centre, styles.stage]}>
      <PenlightCrowd />
      <MascotFigure
        {...figure}
        size={size}
        live={inForeground}
        still={still}
        backdrop={spotlight}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stage: { alignSelf: 'stretch' } });
