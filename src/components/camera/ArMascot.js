import { ViroNode } from '@reactvision/react-viro/dist/components/ViroNode';
import { useEffect, useEffectEvent } from 'react';
import { GROUND } from '../../utils/mascot/shape/staging';
import { ViroMascot } from '../mascot/ViroMascot';

/** A grown mascot reaches as far above its origin as the ground is below. */
const SCALE = 1 / (-2 * GROUND);

/**
 * The mascot, about one unit tall and standing on the origin.
 *
 * @param {{look: import('../../utils/mascot/look').Look, still: boolean, onShown: () => void}} props
 */
export function ArMascot({ look, still, onShown }) {
  const report = useEffectEvent(onShown);
  useEffect(() => report(), []);

  return (
    <ViroNode position={[0, -GROUND * SCALE, 0]} scale={[SCALE, SCALE, SCALE]}>
      <ViroMascot look={look} feeling="happy" reaction={null} still={still} drawsShadow={false} />
    </ViroNode>
  );
}
