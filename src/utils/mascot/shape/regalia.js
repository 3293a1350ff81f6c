import { bothSides, curve, heart, oval, place, rounded, sparkle } from './forms';
import { attach } from './limbs';
import * as paint from './paints';

/** @import { Trait } from '../growth' */
/** @import { Look } from '../look' */
/** @import { Piece } from './limbs' */
/** @import { Ball, Form, Puff } from './types' */

const { PI, abs, atan2, sin } = Math;

/** @type {(length: number, width: number, rise: number) => Form} Sweeps out and curls up. */
const feather = (length, width, rise) =>
  curve(
    [0, 0, 0.04],
    [length * 0.7, rise * 0.1 - 0.03, width * 1.7],
    [length, rise, width * 0.55],
    10,
  );

/** @type {(x: number, y: number, radius: number) => Form} A teardrop that points at the root. */
const lobe = (x, y, radius) =>
  curve([0, 0, 0.03], [x / 2, y / 2, radius / 2 + 0.015], [x, y, radius], 3);

/** @type {() => Form} */
const batWing = () =>
  place(
    oval(1, 1, 48).map(([, , x, y]) => {
      const reach = y < 0 ? 1 - 0.36 * abs(sin(3 * (atan2(y, x) + PI))) : 1;
      return [0, 0, 0.27 * x * reach, 0.17 * y * reach];
    }),
    { x: 0.25, y: 0.1, angle: 0.2 },
  );

/** @type {() => Form} Flares towards its hem. */
const capeHalf = () =>
  rounded(1, 1).map(([, , x, y]) => [
    0,
    -0.08,
    (0.15 - 0.06 * y) * (x + 1) - 0.08,
    0.17 * y - 0.08 + 0.025 * x,
  ]);

/** @type {Record<Trait, { collar: string, wing: () => Piece[] }>} */
const REGALIA = {
  morning: {
    collar: paint.AMBER,
    wing: () => [
      { form: feather(0.34, 0.055, -0.09), colour: paint.AMBER },
      { form: feather(0.45, 0.062, 0.06), colour: paint.GOLD },
      { form: place(feather(0.49, 0.068, 0.24), { y: 0.05 }), colour: paint.MOONLIGHT },
    ],
  },
  night: {
    collar: paint.LILAC,
    wing: () => [
      { form: batWing(), colour: paint.DUSK },
      { form: place(sparkle(0.07), { x: 0.35, y: 0.15 }), colour: paint.MOONLIGHT },
    ],
  },
  play: {
    collar: paint.CHERRY,
    wing: () => [
      { form: lobe(0.28, -0.04, 0.105), colour: paint.GOLD },
      { form: lobe(0.37, 0.16, 0.15), colour: paint.CANDY },
      { form: place(heart(0.075), { x: 0.385, y: 0.175, angle: -0.4 }), colour: paint.PAPER },
    ],
  },
  reader: { collar: paint.TEAL, wing: () => [{ form: capeHalf(), colour: paint.TEAL }] },
};

/** @type {() => Piece[]} */
const openBook = () => [
  { form: rounded(0.175, 0.095), colour: paint.DUSK },
  ...bothSides((side) => [
    {
      form: place(rounded(0.072, 0.082), { x: 0.072, y: 0.028, angle: 0.1, side }),
      colour: paint.PAPER,
    },
  ]),
];

/** @type {(look: Look, body: Ball) => Puff[]} The third trait gives a collar, and wings or a cape. */
export function regaliaPuffs(look, { centre: [, y, z] }) {
  const trait = look.keepsakes[2];
  const { collar, wing } = REGALIA[trait];
  const scarf = curve([-0.2, 0.04, 0.045], [0, -0.05, 0.055], [0.2, 0.04, 0.045]);
  const charm = { form: sparkle(0.08), colour: paint.MOONLIGHT };

  return [
    ...bothSides((side) =>
      attach(wing(), { x: 0.2, y: y + 0.02, z: z - 0.23, side, joint: 'wings' }),
    ),
    ...attach([{ form: scarf, colour: collar }], { x: 0, y: y + 0.09, z: -0.04 }),
    ...(trait === 'reader'
      ? attach(openBook(), { x: 0, y: y - 0.085, z: 0, scale: 0.9 })
      : attach([charm], { x: 0, y: y + 0.02, z: 0 })),
  ];
}
