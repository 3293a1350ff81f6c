import { createSelector } from '@reduxjs/toolkit';
import { usePart, useRoster } from '../../hooks/useContent';
import { useFan } from '../../hooks/useStore';
import { SONGS } from '../../services/content/partNames';
import { creditsIn, createSongSearch, latestReleases } from '../../utils/music/catalogue';

/** @import {Song} from '../../utils/music/song' */
/** @import {Roster} from '../../utils/roster' */

/** @typedef {ReturnType<typeof catalogueOf>} Catalogue */

/** Worked out once for each sync, however often the screens are opened. */
const catalogueOf = createSelector(
  [(/** @type {Song[]} */ songs) => songs, (_songs, /** @type {Roster} */ roster) => roster],
  (published, roster) => {
    const songs = latestReleases(published);
    return { songs, roster, creditsOf: creditsIn(roster), search: createSongSearch(songs, roster) };
  },
);

const selectStarredIds = createSelector(
  [(/** @type {import('../../services/saving/schema').Fan} */ fan) => fan.favoriteSongs],
  (starred) => new Set(starred.map(({ songId }) => songId)),
);

export function useCatalogue() {
  const songs = /** @type {Song[] | undefined} */ (usePart(SONGS));
  const roster = useRoster();
  return songs && roster && catalogueOf(songs, roster);
}

export const useStarredIds = () => useFan(selectStarredIds);
