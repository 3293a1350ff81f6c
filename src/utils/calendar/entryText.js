import { shortDate, utcOffsetText } from '../dateText';
import { hasMoved } from './changes';
import { localSlot } from './entry';

/** @import {Notice} from './changes' */
/** @import {Timing} from './entry' */

/** @param {Timing} timing */
export const whenText = (timing) => shortDate(localSlot(timing));

/**
 * The time as the agency listed it, or null when the fan's clock says the same.
 *
 * @param {Timing} timing
 */
export function agencyTimeText(timing) {
  const { date, time } = localSlot(timing);
  if (date === timing.date && time === timing.time) return null;
  const zone = timing.utcOffset === undefined ? '' : ` (${utcOffsetText(timing.utcOffset)})`;
  return `Agency time: ${shortDate(timing)}${zone}`;
}

/**
 * Speaks of a moved entry's alarms only while they are still where that move put them.
 *
 * @param {Notice} notice
 * @param {Timing} [watched] Where the entry is now, if it still has alarms.
 */
export function noticeText({ from, to, alarmPassed }, watched) {
  if (!to) return `It was on ${whenText(from)}. Its alarms are cancelled.`;
  const move = `From ${whenText(from)} to ${whenText(to)}.`;
  if (!watched) return move;
  if (hasMoved(to, watched)) return `${move} It has moved again since.`;
  return alarmPassed
    ? `${move} The new alarm time has passed, so that alarm won’t ring.`
    : `${move} Its alarms have moved with it.`;
}
