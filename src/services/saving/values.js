import * as v from 'valibot';
import { isRealDate } from '../../utils/dates';

export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const instant = v.number();
export const colour = v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/i));
export const date = v.pipe(v.string(), v.check(isRealDate));
