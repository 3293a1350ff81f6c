import { plural } from '../plural';
import { columnOf, kindOf, lineOf, rowOf } from './board';
import { KINDS, POINTS_PER_XP, XP_A_DAY, xpWorth } from './rules';

/** @import {Board, Tile} from './rules' */

/** @type {(tile: Tile, cell: number) => string} */
export function cellLabel(tile, cell) {
  const place = `${KINDS[kindOf(tile)]}, row ${rowOf(cell) + 1}, column ${columnOf(cell) + 1}`;
  return lineOf(tile) ? `${place}, clears its ${lineOf(tile)}` : place;
}

/** @type {(board: Board, swap: import('./board').Swap) => string} The first cell is left or above. */
export function hintText(board, [first, second]) {
  const side = rowOf(first) === rowOf(second) ? 'right' : 'down';
  const kind = KINDS[kindOf(board[first])].toLowerCase();
  return `Move the ${kind} in row ${rowOf(first) + 1}, column ${columnOf(first) + 1} ${side}.`;
}

/** @param {import('./game').Turn} turn */
export const turnText = ({ points, steps, shuffle, game }) =>
  [
    `${points} points${steps.length > 1 ? ` from a combo of ${steps.length}!` : '.'}`,
    steps.some(({ made }) => made.size > 0) && 'You made a line tile.',
    shuffle && 'No match was left, so the tiles were reshuffled.',
    `${plural(game.movesLeft, 'move')} left.`,
  ]
    .filter(Boolean)
    .join(' ');

/** @type {(score: number, xp: number) => string} */
export const xpReason = (score, xp) =>
  xp < xpWorth(score)
    ? `This game was worth ${xpWorth(score)} XP, but puzzles give up to ${XP_A_DAY} XP a day.`
    : `Every ${POINTS_PER_XP} points earn 1 XP.`;
