import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';
import { skipN } from 'pure-rand/utils/skipN';
import { ALL_CELLS, columnOf, findMove, isPlayable, lineOf, rowOf, tileOf } from './board';
import { CELLS, KINDS, SIZE } from './rules';

/** @import {Board} from './rules' */

/** @typedef {(count: number) => number} Draw A whole number below `count`. */
/** @typedef {{board: Board, sources: number[]}} Shuffle With the cell that each tile came from. */

const SHUFFLE_TRIES = 200;
/** Neighbouring seeds start out alike, and take a few steps to part. */
const WARM_UP_STEPS = 16;

/**
 * Each turn has a stream of its own, so a saved game needs only its seed.
 *
 * @type {(seed: number, turn: number) => Draw}
 */
export function drawFor(seed, turn) {
  const random = xoroshiro128plusFromState([(seed / 2 ** 32) | 0, seed | 0, turn, 0x6a09e667]);
  skipN(random, WARM_UP_STEPS);
  return (count) => uniformInt(random, 0, count - 1);
}

/** @type {(draw: Draw) => Board} A board with no match and at least one move. */
export function deal(draw) {
  /** @type {Board} */
  const board = [];
  /** @type {(cell: number, stride: number) => boolean} */
  const endsRun = (cell, stride) =>
    board[cell] === board[cell - stride] && board[cell] === board[cell - 2 * stride];
  do {
    for (const cell of ALL_CELLS) {
      do board[cell] = draw(KINDS.length);
      while ((columnOf(cell) > 1 && endsRun(cell, 1)) || (rowOf(cell) > 1 && endsRun(cell, SIZE)));
    }
  } while (!findMove(board));
  return board;
}

/** @type {(board: Board, draw: Draw) => Shuffle} */
export function reshuffle(board, draw) {
  const sources = ALL_CELLS.slice();
  for (let tries = 0; tries < SHUFFLE_TRIES; tries++) {
    // lodash's shuffle can't be seeded.
    for (let last = CELLS - 1; last > 0; last--) {
      const pick = draw(last + 1);
      const picked = sources[pick];
      sources[pick] = sources[last];
      sources[last] = picked;
    }
    const shuffled = sources.map((source) => board[source]);
    if (isPlayable(shuffled)) return { board: shuffled, sources };
  }
  const built = deal(draw).map((kind, cell) => tileOf(kind, lineOf(board[sources[cell]])));
  return { board: built, sources };
}
