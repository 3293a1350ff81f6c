import { useEffect, useMemo, useState } from 'react';
import { REACTIONS } from '../../utils/mascot/shape/motion';

/** @import { PlayingReaction, Reaction } from './types' */

/** @type {(reaction?: Reaction | null) => PlayingReaction | null} Null again once it has played. */
export function usePlayingReaction(reaction) {
  const { id, kind } = reaction ?? {};
  const latest = useMemo(
    () => (kind && id !== undefined ? { id, kind, startedAt: Date.now() } : null),
    [id, kind],
  );
  const [finishedId, setFinishedId] = useState(/** @type {number | null} */ (null));

  useEffect(() => {
    if (!latest) return undefined;
    const timer = setTimeout(() => setFinishedId(latest.id), REACTIONS[latest.kind].duration);
    return () => clearTimeout(timer);
  }, [latest]);

  return latest?.id === finishedId ? null : latest;
}
