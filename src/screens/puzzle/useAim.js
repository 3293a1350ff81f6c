import { useEffect, useMemo, useState } from 'react';
import { areAdjacent, findMove } from '../../utils/puzzle/board';

const IDLE_MS = 5000;

/** @typedef {{selected?: number, hint?: 'idle' | 'asked'}} Aim */

/**
 * What comes before a move: the chosen tile and the hint. Both lapse when the board changes.
 *
 * @param {number[] | null} board Null while it takes no input.
 * @param {(from: number, to: number) => void} onSwap
 */
export function useAim(board, onSwap) {
  const [aim, setAim] = useState(/** @type {Aim & {board?: number[] | null}} */ ({}));
  const { selected = null, hint } = board && aim.board === board ? aim : /** @type {Aim} */ ({});

  useEffect(() => {
    if (!board || hint) return undefined;
    const showHint = () => setAim({ board, selected: selected ?? undefined, hint: 'idle' });
    const timer = setTimeout(showHint, IDLE_MS);
    return () => clearTimeout(timer);
  }, [board, selected, hint]);

  /** @type {typeof onSwap} */
  function swap(from, to) {
    setAim({});
    onSwap(from, to);
  }

  return {
    selected,
    hint: useMemo(() => (board && hint ? findMove(board) : null), [board, hint]),
    hintWasAsked: hint === 'asked',
    askForHint: () => setAim({ board, hint: 'asked' }),
    swap,
    /** @param {number} cell */
    tap(cell) {
      if (selected !== null && areAdjacent(selected, cell)) swap(selected, cell);
      else setAim({ board, hint, selected: cell === selected ? undefined : cell });
    },
  };
}
