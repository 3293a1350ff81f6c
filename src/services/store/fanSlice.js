// The fan's own data. Every action here is saved, and may be replayed over another tab's changes,
// so each carries its own time and random values. Long lists are searched through `current`, since
// reading a draft makes a proxy for every record.
import { createAction, createSlice, current } from '@reduxjs/toolkit';
import { alarmsFor, offsetsOf } from '../../utils/calendar/alarms';
import { followEntry, hasMoved } from '../../utils/calendar/changes';
import { countOpen, createMascot, feed, pat, tick } from '../../utils/mascot/care';
import { fortuneCases } from './cases/fortune';
import { photoCases } from './cases/photos';
import { puzzleCases } from './cases/puzzle';
import { songCases } from './cases/songs';
import { storyCases } from './cases/stories';

/** @import {PayloadAction, UnknownAction} from '@reduxjs/toolkit' */
/** @import {AlarmOffset} from '../../utils/calendar/alarms' */
/** @import {Entry} from '../../utils/calendar/entry' */
/** @import {Talent} from '../../utils/roster' */
/** @import {Fan, FanData} from '../saving/schema' */

/**
 * @typedef {{talent: Talent, name: string, seed: number, installSeed: number, now: number}} Onboarding
 * @typedef {{entry: Entry, offsets: AlarmOffset[], known: AlarmOffset[], now: number}} SavedEntry
 *   `known` are the offsets that the editor began with.
 * @typedef {{entry: Entry, offset: AlarmOffset, on: boolean}} AlarmSwitch
 * @typedef {{entryId: string, offsets: AlarmOffset[]}} SeenAlarms
 *
 * @typedef {object} LatestContent Records by id, with null for one that was removed.
 * @property {string} revision
 * @property {[string, Talent | null]} favourite
 * @property {[string, Entry | null][]} entries
 * @property {number} now
 */

/** @type {FanData} */
export const NO_FAN = {
  profile: null,
  mascot: null,
  entries: [],
  watched: [],
  alarms: [],
  notices: [],
  checkedContent: null,
  menu: [],
  storyReads: [],
  fortunes: [],
  favoriteSongs: [],
  puzzleGame: null,
  puzzleScores: [],
  puzzleXp: null,
  photos: [],
  agreedToArCore: false,
};

/** @param {Talent} talent */
const favouriteFields = ({ id, name, colorHex }) => ({
  favoriteTalentId: id,
  favoriteName: name,
  themeColorHex: colorHex,
  favoriteRemoved: false,
});

/** @type {(fan: Fan, entryId: string) => void} */
function dropAlarms(fan, entryId) {
  fan.alarms = current(fan).alarms.filter((alarm) => alarm.entryId !== entryId);
}

/** @type {(fan: Fan, entry: Entry, offset: AlarmOffset) => void} */
function addAlarm(fan, entry, offsetMinutes) {
  const { entries, watched } = current(fan);
  const isListed = [...entries, ...watched].some(({ id }) => id === entry.id);
  if (!isListed && entry.source === 'user') return;
  if (!isListed) {
    fan.watched.push(entry);
    // The copy on screen may predate the cache, so it is checked again.
    fan.checkedContent = null;
  }
  fan.alarms.push({ entryId: entry.id, offsetMinutes, seen: false });
}

const slice = createSlice({
  name: 'fan',
  // `fanReducer` below lets actions through only once there is a fan.
  initialState: /** @type {Fan} */ (/** @type {unknown} */ (NO_FAN)),
  reducers: {
    ...fortuneCases,
    ...photoCases,
    ...puzzleCases,
    ...songCases,
    ...storyCases,

    onboarded(fan, /** @type {PayloadAction<Onboarding>} */ { payload }) {
      const { talent, name, seed, installSeed, now } = payload;
      fan.profile = {
        ...favouriteFields(talent),
        notificationsEnabled: false,
        onlyFavoriteUnit: false,
        installSeed,
        createdAt: now,
      };
      fan.mascot = countOpen(createMascot(name, seed, now), now);
    },
    favouriteSaved(fan, /** @type {PayloadAction<Talent>} */ { payload: talent }) {
      Object.assign(fan.profile, favouriteFields(talent));
      fan.checkedContent = null;
    },
    notificationsSwitched(fan, /** @type {PayloadAction<boolean>} */ { payload }) {
      fan.profile.notificationsEnabled = payload;
    },
    favouriteFilterSwitched(fan, /** @type {PayloadAction<boolean>} */ { payload }) {
      fan.profile.onlyFavoriteUnit = payload;
    },
    menuSaved(fan, /** @type {PayloadAction<Fan['menu']>} */ { payload }) {
      fan.menu = payload;
    },

    appOpened(fan, /** @type {PayloadAction<number>} */ { payload: now }) {
      fan.mascot = countOpen(tick(fan.mascot, now), now);
    },
    mascotPatted(fan, /** @type {PayloadAction<number>} */ { payload: now }) {
      fan.mascot = pat(fan.mascot, now);
    },
    mascotFed(fan) {
      fan.mascot = feed(fan.mascot);
    },
    growthCelebrated(fan) {
      fan.mascot.celebrated = fan.mascot.grownWith.length;
    },

    entrySaved(fan, /** @type {PayloadAction<SavedEntry>} */ { payload }) {
      const { entry, known, now } = payload;
      const { entries, alarms } = current(fan);
      const setElsewhere = offsetsOf(alarms, entry.id).filter((each) => !known.includes(each));
      const offsets = [...new Set([...payload.offsets, ...setElsewhere])];
      const index = entries.findIndex(({ id }) => id === entry.id);
      const stayed = index >= 0 && !hasMoved(entries[index], entry);
      const untouched = stayed ? alarms.filter((alarm) => alarm.entryId === entry.id) : [];
      fan.entries[index >= 0 ? index : entries.length] = entry;
      dropAlarms(fan, entry.id);
      for (const alarm of alarmsFor(entry, offsets, now)) {
        fan.alarms.push(
          untouched.find((old) => old.offsetMinutes === alarm.offsetMinutes) ?? alarm,
        );
      }
    },
    entryDeleted(fan, /** @type {PayloadAction<string>} */ { payload: entryId }) {
      fan.entries = current(fan).entries.filter(({ id }) => id !== entryId);
      dropAlarms(fan, entryId);
    },
    alarmSwitched(fan, /** @type {PayloadAction<AlarmSwitch>} */ { payload }) {
      const { entry, offset, on } = payload;
      fan.alarms = current(fan).alarms.filter(
        (alarm) => alarm.entryId !== entry.id || alarm.offsetMinutes !== offset,
      );
      if (on) addAlarm(fan, entry, offset);
      else if (offsetsOf(fan.alarms, entry.id).length === 0) {
        fan.watched = current(fan).watched.filter(({ id }) => id !== entry.id);
      }
    },
    alarmsSeen(fan, /** @type {PayloadAction<SeenAlarms>} */ { payload }) {
      const { entryId, offsets } = payload;
      current(fan).alarms.forEach((alarm, index) => {
        if (alarm.entryId !== entryId || !offsets.includes(alarm.offsetMinutes)) return;
        fan.alarms[index].seen = true;
      });
    },
    noticeDismissed(fan, /** @type {PayloadAction<string>} */ { payload: noticeId }) {
      fan.notices = fan.notices.filter(({ id }) => id !== noticeId);
    },

    contentFollowed(fan, /** @type {PayloadAction<LatestContent>} */ { payload }) {
      const { revision, favourite, entries, now } = payload;
      const [talentId, talent] = favourite;
      const sameFavourite = talentId === fan.profile.favoriteTalentId;
      if (sameFavourite) {
        Object.assign(fan.profile, talent ? favouriteFields(talent) : { favoriteRemoved: true });
      }
      const { watched, alarms, notices } = current(fan);
      const followed = entries.reduce((list, [id, latest]) => followEntry(list, id, latest, now), {
        watched,
        alarms,
        notices,
      });
      Object.assign(fan, followed);
      const checked = new Set(entries.map(([id]) => id));
      const complete = sameFavourite && followed.watched.every(({ id }) => checked.has(id));
      fan.checkedContent = complete ? revision : null;
    },
  },
});

export const fanActions = slice.actions;

/** What storage holds, after another tab's change or a Reset. It is not saved again. */
export const fanReplaced =
  /** @type {import('@reduxjs/toolkit').ActionCreatorWithPayload<FanData>} */ (
    createAction('saved/replaced')
  );

/** @param {UnknownAction} action */
export const isFanAction = (action) => action.type.startsWith(`${slice.name}/`);

/**
 * Onboarding can't replace a fan, and nothing else can bring one back after a Reset.
 *
 * @type {(fan: FanData | undefined, action: UnknownAction) => FanData}
 */
export function fanReducer(fan = NO_FAN, action) {
  if (fanReplaced.match(action)) return action.payload;
  const applies = fanActions.onboarded.match(action) === (fan.profile === null);
  return applies ? slice.reducer(/** @type {Fan} */ (fan), action) : fan;
}
