import { useMemo } from 'react';
import { useOfficialEntries, useRoster } from '../../hooks/useContent';
import { useAppSelector, useFan } from '../../hooks/useStore';
import { selectZone } from '../../services/store/selectors';
import { entriesByDay, favouriteFilter } from '../../utils/calendar/month';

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
  const favoriteTalentId = useFan((fan) => fan.profile.favoriteTalentId);
  const roster = useRoster(filtered);
  const zone = useAppSelector(selectZone);

  const filter = useMemo(
    () => (filtered && roster ? favouriteFilter(roster, favoriteTalentId) : () => true),
    [filtered, roster, favoriteTalentId],
  );
  // Entries with alarms show even while the rest can't be read.
  const agency = official ?? watched;
  const days = useMemo(
    () =>
      entriesByDay(
        [...own.filter(({ date }) => date.startsWith(month)), ...agency.filter(filter)],
        month,
      ),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- local days depend on the zone
    [own, agency, filter, month, zone],
  );
  return { days, complete: official !== undefined };
}
