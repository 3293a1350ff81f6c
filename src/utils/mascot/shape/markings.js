import { eyeLatitude } from './face';
import { around, bothSides, curve, oval, radial, sparkle } from './forms';

/** @import { Look } from '../look' */
/** @import { Form, Mark } from './types' */

const { PI, abs, asin, cos, exp } = Math;

/** @type {(form: Form, colour: string, longitude: number, latitude: number, layer?: number) => Mark} */
const mark = (form, colour, longitude, latitude, layer = 1) => ({
  form,
  colour,
  at: [longitude, latitude],
  layer,
});

/** @type {(look: Look) => Mark[]} The pattern on the head. It keeps clear of the face. */
export function headMarkings(look) {
  const { colours, pattern, side } = look;
  const { marking } = colours;
  const { size, count } = pattern;
  const eyes = eyeLatitude(look);
  const crown = PI / 2 - eyes - 0.5;

  switch (pattern.kind) {
    case 'fringe': {
      const edge = (/** @type {number} */ angle) =>
        crown * (0.72 + 0.1 * size) + 0.2 * abs(cos(angle * (count + 1)));
      return [mark(radial((count + 1) * 20, edge), marking, 0, PI / 2)];
    }
    case 'stars':
      return [
        [0.6, 0.6, 0.2],
        [-0.5, 0.7, 0.16],
        [-0.88, 0.42, 0.14],
        [0.96, 0.3, 0.12],
        [0.12, 0.92, 0.12],
      ]
        .slice(0, count)
        .map(([longitude, latitude, radius]) =>
          mark(sparkle(radius * size), marking, longitude * side, latitude + eyes),
        );
    case 'spots':
      return [
        [0.8, 0.66, 0.26],
        [-0.62, 0.82, 0.19],
        [-1.05, 0.36, 0.17],
        [1.2, 0.16, 0.14],
        [0.15, 1.2, 0.13],
        [-1.3, -0.08, 0.11],
      ]
        .slice(0, count + 1)
        .map(([longitude, latitude, radius]) =>
          mark(oval(radius * size), marking, longitude * side, latitude + eyes),
        );
    case 'stripes':
      return bothSides((hand) => [
        ...around(count > 3 ? 3 : 2, (row) =>
          mark(
            curve([0, 0, 0.1 * size], [-0.3 * hand, 0, 0.1], [-0.56 * hand, -0.03, 0.025], 6),
            marking,
            hand * 1.5,
            eyes + 0.05 + row * 0.8,
          ),
        ),
        mark(
          curve([0, 0.3, 0.1 * size], [0, 0, 0.1], [0, -0.24, 0.028], 6),
          marking,
          hand * 0.5,
          1.05,
        ),
      ]);
    case 'patch':
      return [
        mark(
          radial(48, (angle) => 0.6 + 0.05 * size + 0.035 * cos(angle * count)),
          marking,
          side * 1.1,
          0.74 + eyes / 2,
        ),
        mark(oval(0.3 * size, 0.3 * size, 32), colours.accent, side * -1.15, 0.68 + eyes / 2),
      ];
    case 'parting':
      return bothSides((hand) => [
        mark(oval(0.8, 0.66 + 0.1 * size, 48), marking, hand * 1.3, 0.82 + eyes / 2),
      ]);
  }
}

/** @type {(look: Look) => Mark[]} A pale, heart-shaped face. */
export function maskMarkings(look) {
  if (!look.pattern.mask) return [];
  const height = look.stage === 'egg' || look.stage === 'child' ? 0.5 : 0.62;
  /** @type {Form} */
  const face = oval(0.94, height, 64).map(([, , x, y]) => {
    const peak = y > 0 ? 0.06 * (look.pattern.count - 1) * exp(-abs(x) * 6) : 0;
    return [0, 0, x, y - peak];
  });
  return [mark(face, look.colours.cream, 0, eyeLatitude(look) - 0.05, 2)];
}

/** @type {(look: Look) => Mark[]} The band around an egg's foot. */
export function hemMarkings({ colours, pattern }) {
  const reach = 0.77;
  const repeats = pattern.count * 2 + 2;
  /** @type {Record<Look['pattern']['hem'], (angle: number) => number>} */
  const ripples = {
    wave: (angle) => 0.06 * cos(angle * (repeats - 2)),
    zigzag: (angle) => 0.065 * asin(cos(angle * repeats)),
    petals: (angle) => 0.16 * abs(cos((angle * repeats) / 2)) - 0.08,
    dots: () => 0.06,
  };
  /** @type {(extra: number) => Form} */
  const band = (extra) =>
    radial(repeats * 8, (angle) => reach + extra + ripples[pattern.hem](angle));
  const hem = mark(band(0), colours.marking, 0, -PI / 2, 2);

  if (pattern.hem !== 'dots') return [mark(band(0.07), colours.cream, 0, -PI / 2), hem];
  const dot = oval(0.075, 0.062, 16);
  return [
    hem,
    ...[-1, -0.5, 0, 0.5, 1].map((longitude) =>
      mark(dot, colours.coat, longitude, reach - 0.1 - PI / 2, 3),
    ),
  ];
}

/** @type {(look: Look) => Mark[]} Scattered marks come again behind. Large ones wrap round. */
export function backMarkings(look) {
  const isScattered = ['stars', 'spots', 'stripes'].includes(look.pattern.kind);
  const hemDots = look.stage === 'egg' ? hemMarkings(look).filter(({ layer }) => layer === 3) : [];
  return [...(isScattered ? headMarkings(look) : []), ...hemDots].map((front) => ({
    ...front,
    at: [front.at[0] + PI, front.at[1]],
  }));
}

/** @type {(look: Look) => Mark[]} */
export const bellyMarkings = ({ colours, stage }) => [
  stage === 'adult'
    ? mark(oval(0.62, 0.66, 36), colours.cream, 0, -0.12)
    : mark(oval(0.42, 0.33, 36), colours.cream, 0, -0.86),
];
