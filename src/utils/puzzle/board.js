import { CELLS, KINDS, LINES, SIZE } from './rules';

/** @import {Board, Line, Tile} from './rules' */

/** @typedef {[number, number]} Swap Two cells. */
/** @typedef {{cells: number[], line: Line}} Run Three or more of a kind, in a straight line. */

const KIND_COUNT = KINDS.length;

/** @param {Tile} tile */
export const kindOf = (tile) => tile % KIND_COUNT;

/** @param {Tile} tile */
export const lineOf = (tile) => LINES[Math.floor(tile / KIND_COUNT)];

/** @type {(kind: number, line: Line | null) => Tile} */
export const tileOf = (kind, line) => kind + KIND_COUNT * LINES.indexOf(line);

/** @param {number} cell */
export const rowOf = (cell) => Math.floor(cell / SIZE);

/** @param {number} cell */
export const columnOf = (cell) => cell % SIZE;

export const ALL_CELLS = Array.from({ length: CELLS }, (_, cell) => cell);

/** @type {(cell: number, across: number, down: number) => number | null} Null beyond the edge. */
export function cellBeside(cell, across, down) {
  const [column, row] = [columnOf(cell) + across, rowOf(cell) + down];
  return Math.min(column, row) >= 0 && Math.max(column, row) < SIZE ? row * SIZE + column : null;
}

/** @type {(a: number, b: number) => boolean} */
export const areAdjacent = (a, b) =>
  a in ALL_CELLS &&
  b in ALL_CELLS &&
  Math.abs(rowOf(a) - rowOf(b)) + Math.abs(columnOf(a) - columnOf(b)) === 1;

const INDICES = ALL_CELLS.slice(0, SIZE);
const LANES = {
  row: INDICES.map((row) => ALL_CELLS.filter((cell) => rowOf(cell) === row)),
  column: INDICES.map((column) => ALL_CELLS.filter((cell) => columnOf(cell) === column)),
};

/** @type {(cell: number, line: Line) => number[]} The whole row or column through a cell. */
export const laneThrough = (cell, line) =>
  LANES[line][line === 'row' ? rowOf(cell) : columnOf(cell)];

/** @type {(board: Board, swap: Swap) => Board} */
export function swapped(board, [a, b]) {
  const next = board.slice();
  next[a] = board[b];
  next[b] = board[a];
  return next;
}

/** @type {(board: Board) => Run[]} */
export function findRuns(board) {
  /** @type {Run[]} */
  const runs = [];
  for (const line of /** @type {const} */ (['row', 'column'])) {
    for (const lane of LANES[line]) {
      for (let start = 0, end = 1; start < SIZE - 2; start = end++) {
        const kind = board[lane[start]] % KIND_COUNT;
        while (end < SIZE && board[lane[end]] % KIND_COUNT === kind) end++;
        if (end - start >= 3) runs.push({ cells: lane.slice(start, end), line });
      }
    }
  }
  return runs;
}

/** For each cell, the pairs of other cells that make three in a line with it. */
const PARTNERS = ALL_CELLS.map((cell) =>
  [laneThrough(cell, 'row'), laneThrough(cell, 'column')]
    .flatMap((lane) => INDICES.slice(2).map((last) => lane.slice(last - 2, last + 1)))
    .filter((three) => three.includes(cell))
    .map((three) => three.filter((other) => other !== cell)),
);

/** @type {(board: Board, from: number, to: number) => boolean} */
function matchesOnArrival(board, from, to) {
  const kind = kindOf(board[from]);
  return PARTNERS[to].some(
    (pair) =>
      board[pair[0]] % KIND_COUNT === kind &&
      board[pair[1]] % KIND_COUNT === kind &&
      !pair.includes(from),
  );
}

/** @type {(board: Board, swap: Swap) => boolean} On a board with no run. */
export const makesMatch = (board, swap) =>
  matchesOnArrival(board, swap[0], swap[1]) || matchesOnArrival(board, swap[1], swap[0]);

/** Every swap, from the bottom up: a low match moves more tiles, so it is the better hint. */
export const SWAPS = /** @type {Swap[]} */ (
  ALL_CELLS.flatMap((cell) => [
    [cell, cellBeside(cell, 1, 0)],
    [cell, cellBeside(cell, 0, 1)],
  ])
    .filter(([, other]) => other !== null)
    .reverse()
);

/** @param {Board} board */
export const findMove = (board) => SWAPS.find((swap) => makesMatch(board, swap)) ?? null;

/** @param {Board} board */
export const isPlayable = (board) => findRuns(board).length === 0 && findMove(board) !== null;
