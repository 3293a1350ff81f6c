import { HOUR, MINUTE, localDate } from '../dates';
import { gainXp } from './growth';

/** @import {Feeling, Mascot} from './growth' */

export const PATS_A_DAY = 10;
const MAX_TICK_HOURS = 72;
const HUNGRY_ABOVE = 70;
const LOWEST_MOOD = 20;
const OPEN_COUNTS_EVERY = 30 * MINUTE;

/** @param {number} value */
const asStat = (value) => Math.min(100, Math.max(0, value));

/**
 * A clock set back a little soon catches up, so those hours aren't lived twice. One that was
 * wrong by days would freeze the mascot, so its mark is abandoned.
 *
 * @type {(mark: number, now: number) => boolean}
 */
const isFromWrongClock = (mark, now) => mark - now > MAX_TICK_HOURS * HOUR;

/** @type {(name: string, seed: number, now: number) => Mascot} */
export const createMascot = (name, seed, now) => ({
  name,
  seed,
  xp: 0,
  mood: 80,
  hunger: 40,
  traits: { morning: 0, night: 0, play: 0, reader: 0 },
  grownWith: [],
  celebrated: 0,
  lastTickAt: now,
  lastCountedOpenAt: null,
  pats: { date: localDate(now), count: 0 },
});

/** @type {(mascot: Mascot, now: number) => Mascot} */
export function tick(mascot, now) {
  if (isFromWrongClock(mascot.lastTickAt, now)) return { ...mascot, lastTickAt: now };
  const hours = Math.floor((now - mascot.lastTickAt) / HOUR);
  if (hours < 1) return mascot;
  let { hunger, mood } = mascot;
  for (let hour = 0; hour < Math.min(hours, MAX_TICK_HOURS); hour++) {
    hunger = asStat(hunger + 2);
    if (hunger > HUNGRY_ABOVE && mood > LOWEST_MOOD) mood -= 1;
  }
  return { ...mascot, hunger, mood, lastTickAt: mascot.lastTickAt + hours * HOUR };
}

/** @param {number} now */
function traitOfHour(now) {
  const hour = new Date(now).getHours();
  if (hour >= 5 && hour < 10) return 'morning';
  return hour >= 22 || hour < 3 ? 'night' : null;
}

/** @type {(mascot: Mascot, now: number) => Mascot} */
export function countOpen(mascot, now) {
  const trait = traitOfHour(now);
  const last = mascot.lastCountedOpenAt;
  const tooSoon = last !== null && now - last < OPEN_COUNTS_EVERY && !isFromWrongClock(last, now);
  if (!trait || tooSoon) return mascot;
  const traits = { ...mascot.traits, [trait]: mascot.traits[trait] + 1 };
  return { ...mascot, traits, lastCountedOpenAt: now };
}

/** @type {(mascot: Mascot, today: string) => Mascot['pats']} */
export const patsOn = ({ pats }, today) => (today > pats.date ? { date: today, count: 0 } : pats);

/** @type {(mascot: Mascot, now: number) => Mascot} */
export function pat(mascot, now) {
  const { date, count } = patsOn(mascot, localDate(now));
  const cheered = { ...mascot, mood: asStat(mascot.mood + 2) };
  if (count >= PATS_A_DAY) return cheered;
  return gainXp({ ...cheered, pats: { date, count: count + 1 } }, 1);
}

/** @param {Mascot} mascot */
export const isFull = (mascot) => mascot.hunger === 0;

/** @type {(mascot: Mascot) => Mascot} */
export function feed(mascot) {
  if (isFull(mascot)) return mascot;
  const hunger = asStat(mascot.hunger - 40);
  return gainXp({ ...mascot, hunger, mood: asStat(mascot.mood + 10) }, 5);
}

/** @type {(mascot: Mascot) => Feeling} */
export function feelingOf({ hunger, mood }) {
  if (hunger > HUNGRY_ABOVE) return 'hungry';
  if (mood < 45) return 'glum';
  return mood >= 75 ? 'happy' : 'calm';
}
