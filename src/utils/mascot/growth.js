export const STAGES = /** @type {const} */ (['egg', 'baby', 'child', 'adult']);
export const TRAITS = /** @type {const} */ (['morning', 'night', 'play', 'reader']);

/** @typedef {(typeof STAGES)[number]} Stage */
/** @typedef {(typeof TRAITS)[number]} Trait */
/** @typedef {'happy' | 'calm' | 'hungry' | 'glum'} Feeling */
