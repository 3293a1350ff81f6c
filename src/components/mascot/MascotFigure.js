import { useMemo } from 'react';
import { View } from 'react-native';
import { mascotLook } from '../../utils/mascot/look';
import { FlatMascot } from './FlatMascot';

/** @import { Feeling, Trait } from '../../utils/mascot/growth' */
/** @import { ReactionKind } from '../../utils/mascot/shape/types' */

/**
 * @param {object} props
 * @param {number} props.seed
 * @param {readonly Trait[]} props.grownWith
 * @param {Feeling} props.feeling
 * @param {number} props.size
 * @param {{ kind: ReactionKind, id: number } | null} [props.reaction]
 * @param {boolean} [props.live]
 * @param {boolean} [props.still]
 * @param {string} [props.backdrop] The colour of a round stage behind the mascot. Pass it wherever
 *   `live` can be true: a phone's 3D view can't be transparent.
 */
export function MascotFigure({ seed, grownWith, feeling, size, backdrop }) {
  const look = useMemo(() => mascotLook({ seed, grownWith }), [seed, grownWith]);
  return (
    <View
      aria-hidden
      testID="mascot-flat"
      style={{
        pointerEvents: 'none',
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: backdrop,
      }}
    >
      <FlatMascot look={look} feeling={feeling} size={size} />
    </View>
  );
}
