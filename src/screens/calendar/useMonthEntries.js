import { lruMemoize } from '@reduxjs/toolkit';
import { useOfficialEntries, useRoster } from '../../hooks/useContent';
import { useAppSelector, useFan } from '../../hooks/useStore';
import { selectZone } from '../../services/store/selectors';
import { entriesByDay, favouriteFilter } from '../../utils/calendar/month';

/** @import {Entry} from '../../utils/calendar/entry' */

/** The grid, the list and the sheet ask for the same few months, so they share the answers. */
const daysOf = lruMemoize(
  /**
   * @param {string} _zone Local days depend on it.
   * @param {string} month
   * @param {Entry[]} own
   * @param {Entry[]} agency
   * @param {import('../../utils/roster').Roster | undefined} roster Given only to filter.
   * @param {string} favouriteId
   */
  (_zone, month, own, agency, roster, favouriteId) =>
    entriesByDay(
      [
        ...own.filter(({ date }) => date.startsWith(month)),
        ...(roster ? agency.filter(favouriteFilter(roster, favouriteId)) : agency),
      ],
      month,
    ),
  { maxSize: 6 },
);

/**
 * The fan's own and the official entries of a month, by day.
 *
 * @param {string} month
 * @param {boolean} filtered Whether to keep to the favourite's unit.
 */
export function useMonthEntries(month, filtered) {
  const official = useOfficialEntries(month);
  const own = useFan((fan) => fan.entries);
  const watched = useFan((fan) => fan.watched);
  const favouriteId = useFan((fan) => fan.profile.favoriteTalentId);
  const roster = useRoster(filtered);
  const zone = useAppSelector(selectZone);
  // Entries with alarms show even while the rest can't be read.
  const days = daysOf(zone, month, own, official ?? watched, roster, favouriteId);
  return { days, complete: official !== undefined };
}
