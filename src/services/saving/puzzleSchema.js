import * as v from 'valibot';
import { count, date, instant } from './values';

export const puzzleFields = {
  puzzleGame: v.null(),
  puzzleScores: v.array(v.object({ id: v.string(), score: count, playedAt: instant })),
  // What games earned on the latest date that one was finished.
  puzzleXp: v.nullable(v.object({ date, count })),
};
