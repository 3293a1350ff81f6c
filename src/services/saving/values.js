import * as v from 'valibot';
import { isRealDate } from '../../utils/dates';

/** A `Date` holds no more. */
const MAX_INSTANT = 8.64e15;

/** It has no ceiling, so that adding to one that was read can't make the data unreadable. */
export const count = v.pipe(v.number(), v.integer(), v.minValue(0));
export const instant = v.pipe(v.number(), v.minValue(-MAX_INSTANT), v.maxValue(MAX_INSTANT));
export const colour = v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/i));
export const date = v.pipe(v.string(), v.check(isRealDate));
