import { useEffect, useId, useMemo } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { REACTIONS, reactionMovement, stretchScale } from '../../utils/mascot/shape/motion';
import { GROUND, SHADOW } from '../../utils/mascot/shape/staging';
import { MascotDrawing } from './MascotDrawing';

/** @import { Movement } from '../../utils/mascot/shape/motion' */
/** @import { PlayingReaction, Showing } from './types' */

/** @type {object | undefined} Without it a browser paints every path again for each frame. */
const MOVING = Platform.select({ web: { willChange: 'transform' } });
const KEYFRAMES = Array.from({ length: 31 }, (_, index) => index / 30);

/**
 * @param {PlayingReaction} reaction
 * @param {number} size
 */
function animationOf({ kind }, size) {
  const progress = new Animated.Value(0);
  const movements = KEYFRAMES.map((t) => reactionMovement(kind, t));
  /** @param {(movement: Movement) => number | string} read */
  const follow = (read) =>
    progress.interpolate({
      inputRange: KEYFRAMES,
      outputRange: /** @type {number[]} */ (movements.map(read)),
    });
  const unit = size / 2;

  return {
    progress,
    // The two vertical moves put the pivot at the feet.
    transform: [
      { translateY: follow(({ lift }) => -(GROUND + lift) * unit) },
      { rotate: follow(({ tilt }) => `${(-tilt).toFixed(4)}rad`) },
      { scaleX: follow(({ stretch }) => stretchScale(stretch)[0]) },
      { scaleY: follow(({ stretch }) => stretchScale(stretch)[1]) },
      { translateY: GROUND * unit },
    ],
  };
}

/** @param {Showing} props */
export function FlatMascot({ look, feeling, reaction, still, size }) {
  const shadowId = useId();
  const animation = useMemo(
    () => (reaction && !still ? animationOf(reaction, size) : null),
    [reaction, still, size],
  );

  useEffect(() => {
    if (!animation || !reaction) return undefined;
    const timing = Animated.timing(animation.progress, {
      toValue: 1,
      duration: REACTIONS[reaction.kind].duration,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    timing.start();
    return () => timing.stop();
  }, [animation, reaction]);

  return (
    <>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Defs>
          <RadialGradient id={shadowId}>
            <Stop offset={SHADOW.core} stopColor={SHADOW.colour} stopOpacity={SHADOW.opacity} />
            <Stop offset={1} stopColor={SHADOW.colour} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse
          cy={-GROUND * 100}
          rx={SHADOW.width * 100}
          ry={SHADOW.height * 100}
          fill={`url(#${shadowId})`}
        />
      </Svg>
      <Animated.View
        style={[StyleSheet.absoluteFill, animation && [MOVING, { transform: animation.transform }]]}
      >
        <MascotDrawing look={look} feeling={feeling} reaction={reaction?.kind} size={size} />
      </Animated.View>
    </>
  );
}
