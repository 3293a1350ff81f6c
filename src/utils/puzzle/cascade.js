import { findRuns, kindOf, laneThrough, lineOf, tileOf } from './board';
import { CELLS, KINDS, SIZE } from './rules';

/** @import {Run} from './board' */
/** @import {Draw} from './deal' */
/** @import {Board, Line, Tile} from './rules' */

/**
 * @typedef {object} Step One clearing of the board's runs, and the fall after it.
 * @property {Run[]} runs
 * @property {number[]} cleared The runs' cells, and those that line tiles swept.
 * @property {{cell: number, line: Line}[]} fired The line tiles that went off.
 * @property {Map<number, Tile>} made The line tiles left behind, by cell.
 * @property {number} multiplier
 * @property {number} points
 * @property {Board} board After the fall.
 * @property {number[]} drops How many rows each of that board's tiles fell.
 */

const SWEPT_TILE_POINTS = 10;

/** @param {Run} run */
const pointsOf = ({ cells }) => (cells.length >= 5 ? 100 : cells.length === 4 ? 60 : 30);

/** @type {(board: Board, runs: Run[], swappedCells: number[]) => Step['made']} */
function lineTilesFrom(board, runs, swappedCells) {
  const made = new Map();
  for (const { cells, line } of runs) {
    if (cells.length !== 4) continue;
    // Two runs that cross can't both leave their tile on the crossing.
    const free = cells.filter((cell) => !made.has(cell));
    const place = free.find((cell) => swappedCells.includes(cell)) ?? free[0];
    made.set(place, tileOf(kindOf(board[cells[0]]), line));
  }
  return made;
}

/** @type {(board: Board, matched: Set<number>) => Pick<Step, 'cleared' | 'fired'>} */
function sweep(board, matched) {
  const cleared = [...matched];
  const fired = [];
  // The list grows as it is read, which is how one line tile sets off the next.
  for (let index = 0; index < cleared.length; index++) {
    const cell = cleared[index];
    const line = lineOf(board[cell]);
    if (!line) continue;
    fired.push({ cell, line });
    cleared.push(...laneThrough(cell, line).filter((other) => !cleared.includes(other)));
  }
  return { cleared, fired };
}

/** @type {(holed: (Tile | null)[], draw: Draw) => Pick<Step, 'board' | 'drops'>} */
function fall(holed, draw) {
  const board = Array(CELLS).fill(0);
  const drops = Array(CELLS).fill(0);
  for (let column = 0; column < SIZE; column++) {
    let gap = 0;
    for (let cell = CELLS - SIZE + column; cell >= 0; cell -= SIZE) {
      while (holed[cell - gap * SIZE] === null) gap++;
      const source = cell - gap * SIZE;
      board[cell] = source >= 0 ? holed[source] : draw(KINDS.length);
      drops[cell] = gap;
    }
  }
  return { board, drops };
}

/**
 * Clears and refills a board until it has no run.
 *
 * @type {(board: Board, swappedCells: number[], draw: Draw) => Step[]}
 */
export function cascade(board, swappedCells, draw) {
  /** @type {Step[]} */
  const steps = [];
  for (let runs = findRuns(board); runs.length > 0; runs = findRuns(board)) {
    const matched = new Set(runs.flatMap(({ cells }) => cells));
    const { cleared, fired } = sweep(board, matched);
    const made = lineTilesFrom(board, runs, steps.length === 0 ? swappedCells : []);
    const swept = (cleared.length - matched.size) * SWEPT_TILE_POINTS;
    const multiplier = 1 + 0.5 * steps.length;
    const points = multiplier * runs.reduce((sum, run) => sum + pointsOf(run), swept);

    /** @type {(Tile | null)[]} */
    const holed = board.slice();
    for (const cell of cleared) holed[cell] = made.get(cell) ?? null;
    const fallen = fall(holed, draw);
    steps.push({ runs, cleared, fired, made, multiplier, points, ...fallen });
    board = fallen.board;
  }
  return steps;
}
