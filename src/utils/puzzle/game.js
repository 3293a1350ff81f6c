import { areAdjacent, findMove, isPlayable, makesMatch, swapped } from './board';
import { cascade } from './cascade';
import { deal, drawFor, reshuffle } from './deal';
import { MOVES } from './rules';

/** @import {Swap} from './board' */
/** @import {Game} from './rules' */

/**
 * @typedef {object} Turn
 * @property {Swap} swap
 * @property {import('./cascade').Step[]} steps
 * @property {import('./deal').Shuffle | null} shuffle
 * @property {number} points
 * @property {Game} game Afterwards.
 */

/** @type {(id: string, seed: number) => Game} */
export const newGame = (id, seed) => ({
  id,
  seed,
  board: deal(drawFor(seed, 0)),
  movesLeft: MOVES,
  score: 0,
  result: null,
});

/** @type {(game: Game) => Game} A saved board that play could not have left is put right. */
export const resume = (game) =>
  isPlayable(game.board)
    ? game
    : { ...game, board: reshuffle(game.board, drawFor(game.seed, 0)).board };

/** @type {(game: Game, swap: Swap) => Turn | null} Null for a swap that costs nothing. */
export function play(game, swap) {
  if (game.movesLeft === 0 || !areAdjacent(...swap) || !makesMatch(game.board, swap)) return null;
  const draw = drawFor(game.seed, game.movesLeft);
  const steps = cascade(swapped(game.board, swap), swap, draw);
  const settled = steps[steps.length - 1].board;
  const shuffle = findMove(settled) ? null : reshuffle(settled, draw);
  const points = steps.reduce((sum, step) => sum + step.points, 0);
  const board = shuffle?.board ?? settled;
  const after = { ...game, board, movesLeft: game.movesLeft - 1, score: game.score + points };
  return { swap, steps, shuffle, points, game: after };
}
