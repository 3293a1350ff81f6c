/** @import {Feeling, Stage, Trait} from './growth' */

/** @type {Record<Stage, string>} */
export const STAGE_NAMES = { egg: 'Egg', baby: 'Baby', child: 'Child', adult: 'Adult' };

/** @type {Record<Trait, string>} */
export const TRAIT_NAMES = { morning: 'Morning', night: 'Night', play: 'Play', reader: 'Reader' };

/** @type {Record<Feeling | 'pat' | 'feed' | 'decline', [egg: string, hatched: string]>} */
const DOINGS = {
  happy: ['is humming inside its shell', 'is glowing with joy'],
  calm: ['is warm and quiet', 'is daydreaming'],
  hungry: ['is rumbling for a snack', 'could do with a snack'],
  glum: ['would love a pat', 'missed you and would love a pat'],
  pat: ['wobbles happily', 'leans into your hand'],
  feed: ['soaks up the stardust', 'gobbles up the stardust'],
  decline: ['is full', 'is full'],
};

/** @type {(name: string, stage: Stage, doing: keyof typeof DOINGS) => string} */
export const describeMascot = (name, stage, doing) =>
  `${name} ${DOINGS[doing][stage === 'egg' ? 0 : 1]}.`;
