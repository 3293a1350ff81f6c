import { rimPoint } from './ball';
import { onFace } from './face';
import {
  around,
  bothSides,
  crescent,
  curve,
  flower,
  heart,
  oval,
  place,
  sparkle,
  star,
  sweep,
} from './forms';
import { attach } from './limbs';
import * as paint from './paints';

/** @import { Look } from '../look' */
/** @import { Trait } from '../growth' */
/** @import { Ball, Form, Mark, Puff } from './types' */
/** @import { Piece } from './limbs' */

/** @type {Record<Trait, () => [badge: Form, ground: string, sign: Form, signColour: string]>} */
const BIRTHMARKS = {
  morning: () => [star(0.2, 8, 0.3), paint.AMBER, oval(0.09), paint.MOONLIGHT],
  night: () => [oval(0.165), paint.DUSK, crescent(0.12), paint.MOONLIGHT],
  play: () => [heart(0.18), paint.CHERRY, sparkle(0.085), paint.WHITE],
  reader: () => [flower(0.175, 4, 0.42), paint.TEAL, sparkle(0.085), paint.PAPER],
};

/** @type {(look: Look, head: Ball) => Mark[]} The first trait leaves a sign on the forehead. */
export function birthmark(look, head) {
  const [trait] = look.keepsakes;
  if (!trait) return [];
  const [badge, ground, sign, signColour] = BIRTHMARKS[trait]();
  return onFace(
    look,
    head,
    [0, 0.44],
    [
      [place(badge, { scale: 1.16 }), paint.WHITE],
      [badge, ground, 1],
      [sign, signColour, 2],
    ],
  );
}

/** @type {Record<Trait, () => Piece[]>} */
const PINS = {
  morning: () => [
    { form: flower(0.145, 8, 0.3), colour: paint.GOLD },
    { form: oval(0.055, 0.055, 16), colour: paint.AMBER },
  ],
  night: () => [
    { form: place(star(0.08, 5, 0.42), { x: 0.1, y: -0.11, angle: 0.5 }), colour: paint.LILAC },
    { form: star(0.135, 5, 0.42), colour: paint.MOONLIGHT },
  ],
  play: () => [
    ...bothSides((side) => [
      {
        form: place(heart(0.1), { x: 0.085, angle: -Math.PI / 2, side }),
        colour: paint.CHERRY,
      },
    ]),
    { form: oval(0.042, 0.046, 16), colour: paint.ROSE },
  ],
  reader: () => [
    { form: place(oval(0.022, 0.04, 12), { y: 0.11 }), colour: paint.TEAL },
    { form: curve([-0.12, 0, 0.055], [0, 0.06, 0.1], [0.12, 0, 0.055]), colour: paint.TEAL },
    {
      form: curve([-0.09, -0.055, 0.022], [0, -0.04, 0.024], [0.09, -0.055, 0.022], 4),
      colour: paint.PAPER,
    },
  ],
};

/** @type {(look: Look, head: Ball) => Puff[]} The second is worn by one ear. */
export function pinPuffs(look, head) {
  const trait = look.keepsakes[1];
  if (!trait) return [];
  const [x, y] = rimPoint(head, 0.74);
  return attach(PINS[trait](), {
    x: x - 0.03,
    y: y - 0.04,
    z: 0.33,
    angle: -0.55,
    side: -look.side,
  });
}

/** @type {(length: number, width: number, angle: number) => Form} */
const feather = (length, width, angle) =>
  place(curve([0, 0, 0.03], [0.02, length / 2, width], [0, length, width * 0.8], 6), { angle });

/** @type {Record<Trait, { collar: string, wing: () => Piece[] }>} */
const REGALIA = {
  morning: {
    collar: paint.AMBER,
    wing: () => [
      { form: feather(0.3, 0.07, -1.85), colour: paint.AMBER },
      { form: feather(0.42, 0.075, -1.5), colour: paint.GOLD },
      { form: feather(0.53, 0.085, -1.15), colour: paint.MOONLIGHT },
    ],
  },
  night: {
    collar: paint.DUSK,
    wing: () => [
      {
        form: around(36, (turn) => {
          const angle = turn * 2 * Math.PI;
          const scallop = angle > Math.PI ? 0.32 * Math.abs(Math.sin(3 * angle)) : 0;
          const reach = 1 - scallop;
          return /** @type {Form[number]} */ ([
            0.3,
            0.08,
            0.3 + 0.3 * reach * Math.cos(angle),
            0.08 + 0.2 * reach * Math.sin(angle),
          ]);
        }),
        colour: paint.DUSK,
      },
      { form: place(sparkle(0.075), { x: 0.42, y: 0.11 }), colour: paint.MOONLIGHT },
    ],
  },
  play: {
    collar: paint.CHERRY,
    wing: () => [
      { form: feather(0.28, 0.12, -1.8), colour: paint.GOLD, lining: paint.PAPER },
      { form: feather(0.44, 0.185, -1.15), colour: paint.CHERRY, lining: paint.ROSE },
    ],
  },
  reader: {
    collar: paint.TEAL,
    wing: () => [
      {
        form: sweep(
          (along) => [0.24 * along ** 1.4 - 0.04, 0.08 - 0.29 * along, 0.14 - 0.03 * along],
          6,
        ),
        colour: paint.TEAL,
      },
    ],
  },
};

/** @type {() => Piece[]} */
const openBook = () => [
  ...bothSides((side) => [
    {
      form: place(
        oval(1, 1, 24).map(([, , x, y]) => [
          0,
          0,
          0.085 * Math.cbrt(x),
          0.09 * Math.cbrt(y) + 0.02 * Math.cbrt(x),
        ]),
        { x: 0.085, side },
      ),
      colour: paint.TEAL,
      lining: paint.PAPER,
    },
  ]),
];

/** @type {(look: Look, body: Ball) => Puff[]} The third gives a collar, and wings or a cape. */
export function regaliaPuffs(look, { centre: [, y, z] }) {
  const trait = look.keepsakes[2];
  const { collar, wing } = REGALIA[trait];
  const scarf = curve([-0.2, 0.02, 0.04], [0, -0.075, 0.05], [0.2, 0.02, 0.04]);
  const charm = { form: place(sparkle(0.075), { y: -0.07 }), colour: paint.MOONLIGHT };
  const front = z + 0.26;

  return [
    ...bothSides((side) =>
      attach(wing(), { x: 0.2, y: y + 0.04, z: z - 0.42, side, joint: 'wings' }),
    ),
    ...attach([{ form: scarf, colour: collar }], { x: 0, y: y + 0.135, z: front - 0.07 }),
    ...(trait === 'reader'
      ? attach(openBook(), { x: 0, y: y - 0.07, z: front + 0.03, scale: 0.85 })
      : attach([charm], { x: 0, y: y + 0.135, z: front + 0.03 })),
  ];
}
