// How puffs lie in depth. Only z is set here, so the view from the front is the flat drawing's.

/** @import { Ball, Depth } from './types' */

const { hypot, max, min, sqrt } = Math;
/** Any steeper, and a puff would look stretched from the side. */
const STEEPEST = 0.95;

/** @type {(z: number, through?: { x?: number, y?: number, perX?: number, perY?: number }) => Depth} */
export const plane =
  (z, { x = 0, y = 0, perX = 0, perY = 0 } = {}) =>
  (atX, atY) =>
    z + perX * (atX - x) + perY * (atY - y);

/** @type {(depth: Depth, curl: number) => Depth} Its two sides come forward, or go back if negative. */
export const bowed = (depth, curl) => (x, y) => depth(x, y) + curl * x * x;

/** @type {(ball: Ball, x: number, y: number, face?: number) => number} Its back if `face` is -1. */
export function skinDepth({ centre, radii, taper, jaw }, x, y, face = 1) {
  const up = (y - centre[1]) / radii[1];
  const girth = 1 - taper * up;
  const out = sqrt(max(0, 1 - up ** 2 - (x / radii[0] / girth) ** 2));
  return centre[2] + face * radii[2] * girth * out + jaw * min(0, up) ** 2;
}

/** @type {(ball: Ball, x: number, y: number, lift: number) => Depth} Lies along the ball's front. */
export function restingOn(ball, x, y, lift) {
  const step = 0.03;
  const z = skinDepth(ball, x, y);
  const perX = (z - skinDepth(ball, x - step, y)) / step;
  const perY = (z - skinDepth(ball, x, y - step)) / step;
  const easing = min(1, STEEPEST / hypot(perX, perY));
  return plane(z + lift, { x, y, perX: perX * easing, perY: perY * easing });
}
