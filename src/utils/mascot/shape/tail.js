import { attach } from './attach';
import { rimPoint } from './ball';
import { skinDepth } from './depth';
import { curve, flower, place, spiral, star } from './forms';

/** @import { Look } from '../look' */
/** @import { Piece } from './attach' */
/** @import { Ball, Puff } from './types' */

/** @type {(look: Look) => Piece[]} */
function tailOf({ tail, colours }) {
  switch (tail) {
    case 'puff':
      return [{ colour: colours.cream, form: place(flower(0.135, 7, 0.16), { x: 0.07, y: 0.02 }) }];
    case 'plume':
      return [
        {
          colour: colours.marking,
          form: curve([-0.04, -0.02, 0.04], [0.2, -0.02, 0.2], [0.2, 0.25, 0.022], 14),
        },
      ];
    case 'curl':
      return [
        { colour: colours.marking, form: place(spiral(0.105, 0.055), { angle: -0.5, y: 0.01 }) },
      ];
    case 'comet':
      return [
        {
          colour: colours.coat,
          form: curve([-0.04, -0.02, 0.04], [0.16, -0.04, 0.03], [0.18, 0.13, 0.022]),
        },
        {
          colour: colours.accent,
          form: place(star(0.115, 5, 0.42), { x: 0.18, y: 0.16, angle: -0.2 }),
        },
      ];
  }
}

/** @type {(look: Look, tail: Puff, scale: number) => Piece[]} Drawn for the right side. */
function dockOf(look, { form, colour }, scale) {
  const [spineX, y, edgeX, edgeY] = form[0];
  const x = spineX * look.side;
  if (look.tail === 'puff') {
    return [0.2, 0.6].map((along) => ({
      colour,
      form: place(flower(0.125, 5, 0.14), { x: x * along, y: y + 0.015, scale, angle: along }),
    }));
  }
  const girth = Math.hypot(edgeX - spineX, edgeY - y);
  return [{ colour, form: curve([0, y + 0.07, 0.06], [x / 2, y - 0.03, 0.05], [x, y, girth], 5) }];
}

/** @type {(look: Look, body: Ball, scale: number, root: number) => Puff[]} */
export function tailPuffs(look, body, scale, root) {
  const { side } = look;
  const [rimX, y] = rimPoint(body, root);
  const rump = skinDepth(body, 0, y, -1);
  const bulk = { order: body.order - 0.09, side, plump: 0.9 };
  /** @type {Puff['depth']} It follows the rump part of the way round. */
  const depth = (x) => rump - 0.035 + 0.42 * (body.centre[2] - rump) * Math.min(1, (x / rimX) ** 2);
  const tail = attach(tailOf(look), { ...bulk, x: rimX - 0.02, y, depth, scale, joint: 'tail' });

  // The front shows the tail swung to one side. Its dock joins it to the middle of the back.
  const dock = dockOf(look, tail[0], scale);
  return [...tail, ...attach(dock, { ...bulk, x: 0, y: 0, depth, unseen: true })];
}
