import { current } from '@reduxjs/toolkit';

/** @import {PayloadAction} from '@reduxjs/toolkit' */
/** @import {Fan} from '../../saving/schema' */

export const storyCases = {
  /** @type {(fan: Fan, action: PayloadAction<{storyId: string, now: number}>) => void} */
  storyFinished(fan, { payload: { storyId, now } }) {
    if (current(fan).storyReads.some((read) => read.storyId === storyId)) return;
    fan.storyReads.push({ storyId, readAt: now });
    fan.mascot.traits.reader += 1;
  },
};
