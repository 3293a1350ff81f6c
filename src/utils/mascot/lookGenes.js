import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';
import { skipN } from 'pure-rand/utils/skipN';

/** A gene's value follows from its place here, so new genes go at the end and none is removed. */
const GENES = /** @type {const} */ ([
  'hue',
  'coat',
  'depth',
  'markingHue',
  'accentHue',
  'width',
  'taper',
  'pattern',
  'patternSize',
  'patternCount',
  'hem',
  'side',
  'eyes',
  'eyeSize',
  'eyeGap',
  'mouth',
  'cheeks',
  'ears',
  'earSize',
  'earSpread',
  'earColour',
  'tail',
  'crest',
  'crestLean',
  'mask',
]);

const WORD = 2 ** 32;
const FIXED_HALF_OF_STATE = [0x2545f491, 0x4f6cdd1d];
/** Neighbouring seeds start out alike, and take a few steps to part. */
const WARM_UP_STEPS = 32;

/** @typedef {Record<(typeof GENES)[number], number>} Genes Each is in [0, 1). */

/**
 * @param {number} seed An integer in [0, 2^53).
 * @returns {Genes}
 */
export function genesOf(seed) {
  // The library's own seeding keeps only 32 bits.
  const random = xoroshiro128plusFromState([(seed / WORD) | 0, seed | 0, ...FIXED_HALF_OF_STATE]);
  skipN(random, WARM_UP_STEPS);
  return /** @type {Genes} */ (
    Object.fromEntries(GENES.map((name) => [name, (random.next() >>> 0) / WORD]))
  );
}

/** @type {(gene: number, from: number, to: number) => number} */
export const between = (gene, from, to) => Math.round((from + gene * (to - from)) * 1000) / 1000;

/** @type {<T>(gene: number, options: readonly T[]) => T} */
export const oneOf = (gene, options) => options[Math.floor(gene * options.length)];
