/** @import { Form, Rib } from './types' */
/** @typedef {[x: number, y: number, radius: number]} Bead */

const { PI, abs, asin, atan2, cos, hypot, max, min, sin } = Math;
/** Enough sides for a round end to look round at the largest size. */
const capSteps = (/** @type {number} */ radius) => Math.ceil(5 + radius * 85);

/** @type {<T>(count: number, at: (fraction: number) => T) => T[]} From 0 to just short of 1. */
export const around = (count, at) => Array.from({ length: count }, (_, index) => at(index / count));

/** @type {(count: number, radiusAt: (angle: number) => number) => Form} Angle 0 is the top. */
export const radial = (count, radiusAt) =>
  around(count, (turn) => {
    const radius = radiusAt(turn * 2 * PI);
    return [0, 0, -radius * sin(turn * 2 * PI), radius * cos(turn * 2 * PI)];
  });

/** @type {(width: number, height?: number, count?: number) => Form} By its half-axes. */
export const oval = (width, height = width, count = 24) =>
  around(count, (turn) => [0, 0, width * cos(turn * 2 * PI), height * sin(turn * 2 * PI)]);

/** @type {(width: number, height: number) => Form} A rectangle with soft corners. */
export const rounded = (width, height) =>
  oval(1, 1, 32).map(([, , x, y]) => {
    const reach = (x ** 6 + y ** 6) ** (-1 / 6);
    return [0, 0, width * x * reach, height * y * reach];
  });

/** @type {(radius: number, points: number, notch: number) => Form} */
export const star = (radius, points, notch) =>
  radial(points * 8, (angle) => {
    const fromTip = (1 - cos(angle * points)) / 2;
    return radius * (1 - notch * fromTip ** 0.62);
  });

/** @type {(radius: number) => Form} */
export const sparkle = (radius) => star(radius, 4, 0.55);

/** @type {(radius: number, petals: number, notch: number) => Form} */
export const flower = (radius, petals, notch) =>
  radial(
    petals * 8,
    (angle) => radius * (1 - notch + notch * abs(cos((angle * petals) / 2)) ** 0.8),
  );

/** @type {(radius: number) => Form} */
export const heart = (radius) =>
  around(32, (turn) => {
    const angle = turn * 2 * PI;
    const x = -sin(angle) * (0.3 + 0.7 * sin(angle) ** 2);
    const y = 0.8 * cos(angle) - 0.3 * cos(2 * angle) - 0.1 * cos(3 * angle) + 0.1;
    return [0, 0, x * radius, y * radius];
  });

/**
 * The shape that a bead of changing size sweeps out, with round ends.
 *
 * @param {(along: number) => Bead} beadAt
 * @param {number} steps
 * @returns {Form}
 */
export function sweep(beadAt, steps) {
  const beads = around(steps + 1, (fraction) => {
    const along = (fraction * (steps + 1)) / steps;
    const [x, y, radius] = beadAt(along);
    const [nextX, nextY, nextRadius] = beadAt(along + 0.001);
    const narrowing = (radius - nextRadius) / hypot(nextX - x, nextY - y);
    const spread = PI / 2 - asin(max(-0.9, min(0.9, narrowing)));
    return { x, y, radius, heading: atan2(nextY - y, nextX - x), spread };
  });
  /** @type {(bead: (typeof beads)[number], turn: number) => Rib} */
  const rib = ({ x, y, radius, heading }, turn) => [
    x,
    y,
    x + radius * cos(heading + turn),
    y + radius * sin(heading + turn),
  ];
  const [first, last] = [beads[0], beads[steps]];

  return [
    ...beads.slice(0, -1).map((bead) => rib(bead, -bead.spread)),
    ...around(capSteps(last.radius), (part) => rib(last, last.spread * (2 * part - 1))),
    ...beads
      .slice(1)
      .reverse()
      .map((bead) => rib(bead, bead.spread)),
    ...around(capSteps(first.radius), (part) =>
      rib(first, first.spread + 2 * part * (PI - first.spread)),
    ),
  ];
}

/** @type {(from: Bead, pull: Bead, to: Bead, steps?: number) => Form} Swept along a Bézier. */
export const curve = (from, pull, to, steps = 8) =>
  sweep((t) => {
    const at = (/** @type {number} */ axis) =>
      (1 - t) ** 2 * from[axis] + 2 * t * (1 - t) * pull[axis] + t ** 2 * to[axis];
    return [at(0), at(1), at(2)];
  }, steps);

/** @type {(width: number, sag: number, weight: number) => Form} A line that smiles by `sag`. */
export const arc = (width, sag, weight) =>
  curve([-width, sag / 2, weight], [0, -1.5 * sag, weight], [width, sag / 2, weight]);

/** @type {(radius: number) => Form} */
export const crescent = (radius) =>
  sweep((along) => {
    const angle = 1.5 + along * 4.3;
    const thickness = radius * (0.08 + 0.28 * sin(along * PI));
    return [(radius - thickness) * cos(angle), (radius - thickness) * sin(angle), thickness];
  }, 14);

/** @type {(radius: number, thickness: number) => Form} Rises from the root and curls in. */
export const spiral = (radius, thickness) =>
  sweep((along) => {
    const angle = 3.9 - along * 5.4;
    const reach = radius * (1.25 - 0.8 * along);
    return [
      radius * 0.9 + reach * cos(angle),
      radius * 0.75 + reach * sin(angle),
      thickness * (1 - 0.52 * along),
    ];
  }, 20);

/**
 * Scales, turns anticlockwise, moves, and last mirrors to the left if `side` is -1.
 *
 * @param {Form} form
 * @param {{ x?: number, y?: number, scale?: number, stretch?: number, angle?: number, side?: number }} to
 *   `stretch` multiplies the height.
 * @returns {Form}
 */
export function place(form, { x = 0, y = 0, scale = 1, stretch = 1, angle = 0, side = 1 }) {
  const [c, s] = [cos(angle) * scale, sin(angle) * scale];
  /** @type {Form} */
  const placed = form.map((rib) => [
    side * (x + c * rib[0] - s * rib[1] * stretch),
    y + s * rib[0] + c * rib[1] * stretch,
    side * (x + c * rib[2] - s * rib[3] * stretch),
    y + s * rib[2] + c * rib[3] * stretch,
  ]);
  return side < 0 ? placed.reverse() : placed;
}

/** @type {<T>(make: (side: number) => T[]) => T[]} */
export const bothSides = (make) => [...make(-1), ...make(1)];
