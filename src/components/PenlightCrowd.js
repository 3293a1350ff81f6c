import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import { sparklePath } from './sparklePath';
import { layout } from './tokens';

/** The left half of the crowd: where each penlight is held, its lean in degrees and its length. */
const HALF = [
  [16, 250, -14, 58],
  [44, 286, 12, 70],
  [84, 296, -10, 50],
  [36, 172, 16, 40],
  [14, 120, -6, 28],
];
const PENLIGHTS = HALF.flatMap(([x, y, lean, length]) => [
  [x, y, lean, length],
  [360 - x, y - 6, -lean, length],
]);

/** @type {(from: number, to: number) => string} That stretch of every penlight, as path data. */
const stretch = (from, to) =>
  PENLIGHTS.map(([x, y, lean, length]) => {
    const angle = (lean * Math.PI) / 180;
    /** @param {number} along */
    const point = (along) =>
      `${(x + Math.sin(angle) * length * along).toFixed(1)} ${(y - Math.cos(angle) * length * along).toFixed(1)}`;
    return `M${point(from)}L${point(to)}`;
  }).join('');

const HANDLES = stretch(0, 0.3);
const TUBES = stretch(0.38, 1);
const SPARKLES = [
  sparklePath(62, 62, 13),
  sparklePath(84, 34, 6),
  sparklePath(304, 48, 9),
  sparklePath(292, 96, 5),
].join('');

/** A spotlight and the crowd's penlights, drawn behind whatever shares its parent. */
export const PenlightCrowd = memo(function PenlightCrowd() {
  const { glow, sparkle, onFill } = useTheme();
  return (
    <View aria-hidden style={layout.decoration}>
      <Svg width="100%" height="100%" viewBox="0 0 360 300">
        <Defs>
          <RadialGradient id="spotlight">
            <Stop offset="0.25" stopColor={sparkle} stopOpacity={0.5} />
            <Stop offset="1" stopColor={sparkle} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={180} cy={150} r={150} fill="url(#spotlight)" />
        <Path
          d={HANDLES}
          stroke={onFill}
          strokeOpacity={0.35}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Path
          d={TUBES}
          stroke={sparkle}
          strokeOpacity={0.12}
          strokeWidth={26}
          strokeLinecap="round"
        />
        <Path
          d={TUBES}
          stroke={sparkle}
          strokeOpacity={0.25}
          strokeWidth={17}
          strokeLinecap="round"
        />
        <Path d={TUBES} stroke={glow} strokeWidth={9} strokeLinecap="round" />
        <Path d={SPARKLES} fill={sparkle} />
      </Svg>
    </View>
  );
});
