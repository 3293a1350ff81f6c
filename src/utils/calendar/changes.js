import { localDate } from '../dates';
import { alarmsFor, hasPassed, offsetsOf } from './alarms';
import { localSlot, startOf } from './entry';

/** @import {Alarm} from './alarms' */
/** @import {Entry, Timing} from './entry' */

/**
 * @typedef {object} Notice
 * @property {string} id
 * @property {string} entryId
 * @property {string} title
 * @property {Timing} from
 * @property {Timing | null} to Null when the entry was removed.
 * @property {boolean} alarmPassed Whether the move put an alarm in the past.
 *
 * @typedef {object} Watchlist
 * @property {Entry[]} watched The last known copy of each official entry that has an alarm.
 * @property {Alarm[]} alarms
 * @property {Notice[]} notices
 */

/** @type {(entry: Timing) => Timing} */
const timingOf = ({ date, time, utcOffset }) => ({ date, time, utcOffset });

/** @type {(before: Timing, after: Timing) => boolean} */
export const hasMoved = (before, after) =>
  startOf(before) !== startOf(after) || !before.time !== !after.time;

/**
 * Brings alarms in line with what the agency now says about one watched entry.
 *
 * @param {Watchlist} list
 * @param {string} entryId
 * @param {Entry | null} latest Null when the entry was removed.
 * @param {number} now
 * @returns {Watchlist}
 */
export function followEntry(list, entryId, latest, now) {
  const known = list.watched.find((entry) => entry.id === entryId);
  if (!known) return list;
  const watched = latest
    ? list.watched.map((entry) => (entry === known ? latest : entry))
    : list.watched.filter((entry) => entry !== known);
  if (latest && !hasMoved(known, latest)) return { ...list, watched };

  const offsets = offsetsOf(list.alarms, entryId);
  const alarms = [
    ...list.alarms.filter((alarm) => alarm.entryId !== entryId),
    ...(latest ? alarmsFor(latest, offsets, now) : []),
  ];
  // Editors tidy away events that are over, which is no news to a fan who saw its alarms.
  const isOver =
    localSlot(known).date < localDate(now) &&
    list.alarms.every((alarm) => alarm.entryId !== entryId || alarm.seen);
  if (!latest && isOver) return { ...list, watched, alarms };

  const notice = {
    id: `${entryId}@${now}#${list.notices.length}`,
    entryId,
    title: (latest ?? known).title,
    from: timingOf(known),
    to: latest && timingOf(latest),
    alarmPassed: latest !== null && offsets.some((offset) => hasPassed(latest, offset, now)),
  };
  return { watched, alarms, notices: [...list.notices, notice] };
}
