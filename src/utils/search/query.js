import { fold, symbolsOf } from './fold';
import { hasKana, soundOf } from './sound';

/**
 * @typedef {{written: string, sound: string}} Term It matches by either. `sound` may be empty.
 * @typedef {{words: Term[], whole: Term}} Query
 */

/** Below this, あい would find every "kai" and "sai". */
const SHORTEST_OPEN_SOUND = 4;

/** @type {(written: string) => Term} */
function termOf(written) {
  const sound = soundOf(written);
  const isVague =
    hasKana(written.slice(-1)) &&
    /^[AIUEOYN]?$|^[AIUEOY]/.test(sound) &&
    sound.length < SHORTEST_OPEN_SOUND;
  return { written, sound: isVague || sound === written ? '' : sound };
}

/**
 * Symbols count only when nothing else was typed.
 *
 * @param {string} typed
 * @returns {Query | null} Null when nothing visible was typed.
 */
export function readQuery(typed) {
  const words = typed.split(/\s+/).map(fold).filter(Boolean);
  const written = words.join('') || symbolsOf(typed);
  if (!written) return null;
  const whole = termOf(written);
  return { whole, words: words.length > 1 ? words.map(termOf) : [whole] };
}

/** @type {(text: string, query: Query) => boolean} */
export const matches = (text, { words }) =>
  words.every(({ written, sound }) => text.includes(written) || (!!sound && text.includes(sound)));
