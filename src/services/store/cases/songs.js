import { current } from '@reduxjs/toolkit';

/** @import {PayloadAction} from '@reduxjs/toolkit' */
/** @import {Fan} from '../../saving/schema' */

export const songCases = {
  /** @type {(fan: Fan, action: PayloadAction<{songId: string, starred: boolean, now: number}>) => void} */
  songStarred(fan, { payload: { songId, starred, now } }) {
    fan.favoriteSongs = current(fan).favoriteSongs.filter((song) => song.songId !== songId);
    if (starred) fan.favoriteSongs.push({ songId, addedAt: now });
  },
};
