import { MINUTE } from '../dates';
import { startOf } from './entry';

/** @import {Entry, Timing} from './entry' */

export const ALARM_OFFSETS = /** @type {const} */ ([0, 15, 60, 1440, 10080]);
export const TIME_HAS_PASSED = 'That time has passed';

/** @typedef {(typeof ALARM_OFFSETS)[number]} AlarmOffset */

/**
 * When it rings is worked out from its entry, so it follows the entry and the time zone.
 *
 * @typedef {object} Alarm
 * @property {string} entryId
 * @property {AlarmOffset} offsetMinutes
 * @property {boolean} seen Whether it came due and the fan has dealt with it.
 *
 * @typedef {Alarm & {id: string, entry: Entry, fireAt: number}} TimedAlarm
 */

/** @type {(timing: Timing, offsetMinutes: number) => number} */
export const fireTime = (timing, offsetMinutes) => startOf(timing) - offsetMinutes * MINUTE;

/** @type {(timing: Timing, offsetMinutes: number, now: number) => boolean} */
export const hasPassed = (timing, offsetMinutes, now) => fireTime(timing, offsetMinutes) <= now;

/** @type {(alarms: Alarm[], entries: Entry[]) => TimedAlarm[]} Soonest first. */
export function timeAlarms(alarms, entries) {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  return alarms
    .flatMap((alarm) => {
      const entry = byId.get(alarm.entryId);
      if (!entry) return [];
      const id = `${alarm.entryId}@${alarm.offsetMinutes}`;
      return [{ ...alarm, id, entry, fireAt: fireTime(entry, alarm.offsetMinutes) }];
    })
    .sort((first, second) => first.fireAt - second.fireAt);
}

/** @type {(alarms: TimedAlarm[], now: number) => TimedAlarm[]} */
export const upcomingAlarms = (alarms, now) => alarms.filter((alarm) => alarm.fireAt > now);

/** @type {(alarms: TimedAlarm[], now: number) => TimedAlarm[]} */
export const dueAlarms = (alarms, now) =>
  alarms.filter((alarm) => alarm.fireAt <= now && !alarm.seen);

/**
 * An entry's alarms after it was saved or moved. One that is now in the past never rang for this
 * time, so it must not show as due.
 *
 * @type {(entry: Entry, offsets: AlarmOffset[], now: number) => Alarm[]}
 */
export const alarmsFor = (entry, offsets, now) =>
  offsets.map((offsetMinutes) => ({
    entryId: entry.id,
    offsetMinutes,
    seen: hasPassed(entry, offsetMinutes, now),
  }));

/** @type {(alarms: Alarm[], entryId: string) => AlarmOffset[]} */
export const offsetsOf = (alarms, entryId) =>
  alarms.filter((alarm) => alarm.entryId === entryId).map((alarm) => alarm.offsetMinutes);
