import { shortDate, utcOffsetText } from '../dateText';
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

/** @param {Notice} notice */
export function noticeText({ from, to, alarmPassed }) {
  if (!to) return `It was on ${whenText(from)}. Its alarms are cancelled.`;
  const alarms = alarmPassed
    ? 'The new alarm time has passed, so that alarm won’t ring.'
    : 'Its alarms have moved with it.';
  return `From ${whenText(from)} to ${whenText(to)}. ${alarms}`;
}
