import * as v from 'valibot';
import { CELLS, KINDS, LINES, MOVES } from '../../utils/puzzle/rules';
import { count, date, instant } from './values';

const tile = v.pipe(count, v.maxValue(KINDS.length * LINES.length - 1));

const game = v.pipe(
  v.object({
    id: v.string(),
    seed: count,
    board: v.pipe(v.array(tile), v.length(CELLS)),
    movesLeft: v.pipe(count, v.maxValue(MOVES)),
    score: count,
    result: v.nullable(v.object({ xp: count, isBest: v.boolean() })),
  }),
  v.check(({ movesLeft, result }) => (movesLeft === 0) === (result !== null)),
);

export const puzzleFields = {
  // A finished game stays until the next begins, so that its result can't be missed.
  puzzleGame: v.nullable(game),
  puzzleScores: v.array(v.object({ id: v.string(), score: count, playedAt: instant })),
  // What games earned on the latest date that one was finished.
  puzzleXp: v.nullable(v.object({ date, count })),
};
