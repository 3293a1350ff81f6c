import { cheekMarks } from './face';
import { birthmark, pinPuffs } from './keepsakes';
import { armPuffs, crestPuffs, earPuffs, footPuffs, tailPuffs } from './limbs';
import { bellyMarkings, headMarkings, hemMarkings, maskMarkings } from './markings';
import { regaliaPuffs } from './regalia';
import { GROUND } from './staging';

/** @import { Look } from '../look' */
/** @import { Ball, Puff } from './types' */
/** @typedef {{ head: Ball, body?: Ball, puffs: Puff[] }} Figure Only an adult has a separate body. */

export const OUTLINE = 0.018;
/** How far a lining reaches from a puff's spine to its edge. */
export const LINING = 0.56;

/** Half-width, half-height and height of the chin above the ground. */
const HEADS = {
  egg: [0.54, 0.62, 0],
  baby: [0.55, 0.46, 0.01],
  child: [0.54, 0.55, 0.04],
  adult: [0.51, 0.41, 0.42],
};

/** @type {(look: Look) => Ball} */
function headOf(look) {
  const [width, height, chin] = HEADS[look.stage];
  const across = width * look.body.width;
  const up = height / Math.sqrt(look.body.width);
  /** @type {Ball} */
  const head = {
    centre: [0, GROUND + chin + up, 0],
    radii: [across, up, across * 0.86],
    taper: look.stage === 'egg' ? 0.08 + look.body.taper / 2 : look.body.taper,
    colour: look.colours.coat,
    marks: [],
  };
  const below = { egg: hemMarkings, baby: () => [], child: bellyMarkings, adult: () => [] }[
    look.stage
  ];
  return {
    ...head,
    marks: [
      ...headMarkings(look),
      ...maskMarkings(look),
      ...below(look),
      ...cheekMarks(look, head),
      ...birthmark(look, head),
    ],
  };
}

/**
 * Lays a look out as balls and puffs, which the flat drawing and the mesh both follow.
 *
 * @param {Look} look
 * @returns {Figure}
 */
export function mascotFigure(look) {
  const head = headOf(look);

  switch (look.stage) {
    case 'egg':
      return { head, puffs: crestPuffs(look, head, 1.05) };
    case 'baby':
      return {
        head,
        puffs: [
          ...crestPuffs(look, head, 1),
          ...earPuffs(look, head, 0.85),
          ...footPuffs(look, { x: 0.24, y: GROUND + 0.06, z: 0.4, scale: 0.8 }),
        ],
      };
    case 'child':
      return {
        head,
        puffs: [
          ...crestPuffs(look, head, 1),
          ...earPuffs(look, head, 1),
          ...tailPuffs(look, head, 0.85, 2.24),
          ...pinPuffs(look, head),
          ...armPuffs(look, {
            x: head.radii[0] * 0.68,
            y: GROUND + 0.34,
            z: 0.46,
            angle: 2.2,
            scale: 0.92,
          }),
          ...footPuffs(look, { x: 0.25, y: GROUND + 0.07, z: 0.38, scale: 1 }),
        ],
      };
    case 'adult': {
      /** @type {Ball} */
      const body = {
        centre: [0, GROUND + 0.31, -0.22],
        radii: [0.3 * look.body.width, 0.28, 0.13],
        taper: 0.16,
        colour: look.colours.coat,
        marks: bellyMarkings(look),
      };
      return {
        head,
        body,
        puffs: [
          ...crestPuffs(look, head, 0.95),
          ...earPuffs(look, head, 1),
          ...tailPuffs(look, body, 0.75, 2.3),
          ...pinPuffs(look, head),
          ...regaliaPuffs(look, body),
          ...armPuffs(look, {
            x: 0.23 * look.body.width,
            y: GROUND + 0.36,
            z: -0.08,
            angle: -2.35,
          }),
          ...footPuffs(look, { x: 0.16, y: GROUND + 0.07, z: -0.04, scale: 0.95 }),
        ],
      };
    }
  }
}
