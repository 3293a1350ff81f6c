import { countGraphemes } from 'unicode-segmenter/grapheme';

const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\p{M}\u2800]/u;

/** Room for the longest emoji, but not for one letter under an endless pile of accents. */
const MAX_UNITS_PER_CHARACTER = 16;

/**
 * @typedef {object} TextRule
 * @property {string} name What the field is called in a message.
 * @property {number} max In characters as a reader counts them.
 * @property {boolean} [optional]
 */

/** @type {Record<'mascotName' | 'title' | 'note', TextRule>} */
export const TEXT_RULES = {
  mascotName: { name: 'name', max: 12 },
  title: { name: 'title', max: 60 },
  note: { name: 'note', max: 500, optional: true },
};

/** @param {string} typed */
const tidy = (typed) => typed.trim().normalize('NFC');

/** @param {string} typed */
export const countCharacters = (typed) => countGraphemes(tidy(typed));

/** @type {(typed: string, rule: TextRule) => {value: string, error?: string}} */
export function readTypedText(typed, { name, max, optional }) {
  const value = tidy(typed);
  if (!VISIBLE.test(value)) {
    return optional ? { value: '' } : { value, error: `Enter a ${name} of 1–${max} characters.` };
  }
  if (value.length > max * MAX_UNITS_PER_CHARACTER || countGraphemes(value) > max) {
    return { value, error: `That ${name} is too long. Use at most ${max} characters.` };
  }
  return { value };
}
