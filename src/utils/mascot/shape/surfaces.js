import { surfacePoint, wrapAt } from './ball';
import { LINING, OUTLINE } from './figure';
import { oval } from './forms';

/** @import { Ball, Form, Mark, Puff, Vector } from './types' */

/**
 * @typedef {{ colour: string, lit: boolean, opacity: number }} Material
 * @typedef {[position: Vector, normal: Vector]} Vertex
 * @typedef {object} Surface Closed rings of vertices, each anticlockwise and outside the last.
 * @property {Vertex[][]} rings
 * @property {Material} material
 */

const { PI, asin, ceil, cos, hypot, max, min, sign, sin } = Math;

/** Rings are given by their angle from the front. The mascot never turns far, so it has no back. */
const BALL_RINGS = [0, 0.26, 0.52, 0.78, 1.04, 1.3, PI / 2, 1.84, 2.1];
const HULL_RINGS = [2.3, 2.05, 1.8, PI / 2, 1.34, 1.1];
const LINING_RING = asin(LINING);
const PUFF_RINGS = [LINING_RING, 1.08, PI / 2];
const BALL_RIBS = 56;
const PUFF_DEPTH = 0.03;
/** A mark's flat triangles dip into the ball between rings, by less than it is raised. */
const MARK_RING_GAP = 0.19;
const MARK_SWELL = 0.005;
const MARK_RISE = 0.012;

/** @type {(colour: string, lit: boolean) => Material} */
const solid = (colour, lit) => ({ colour, lit, opacity: 1 });

/** @type {(x: number, y: number, z: number) => Vector} */
function unit(x, y, z) {
  const length = hypot(x, y, z);
  return length ? [x / length, y / length, z / length] : [0, 0, 1];
}

/** @type {(ball: Ball, by: number) => Ball} */
const swollen = (ball, by) => ({
  ...ball,
  radii: [ball.radii[0] + by, ball.radii[1] + by, ball.radii[2] + by],
});

/** @type {(ball: Ball, angles: number[]) => Vertex[][]} */
function ballRings(ball, angles) {
  const circle = oval(1, 1, BALL_RIBS);
  return angles.map((angle) =>
    circle.map((rib) => {
      /** @type {Vector} */
      const direction = [rib[2] * sin(angle), rib[3] * sin(angle), cos(angle)];
      return [surfacePoint(ball, direction), direction];
    }),
  );
}

/** @type {(ball: Ball, mark: Mark, lit: boolean) => Surface} */
export function markSurface(ball, { form, colour, at, layer }, lit) {
  const directionOf = wrapAt(at);
  const host = swollen(ball, MARK_SWELL * min(layer, 2) * ball.radii[0] - OUTLINE / 2);
  const gaps = ceil(
    max(...form.map((rib) => hypot(rib[2] - rib[0], rib[3] - rib[1]))) / MARK_RING_GAP,
  );
  const rings = Array.from({ length: gaps + 1 }, (_, ring) =>
    form.map((rib) => {
      const reach = ring / gaps;
      const direction = directionOf(
        rib[0] + (rib[2] - rib[0]) * reach,
        rib[1] + (rib[3] - rib[1]) * reach,
      );
      const position = surfacePoint(host, direction);
      // Raised towards the viewer, so that layers stack without spilling over the outline.
      position[2] +=
        MARK_RISE * layer * ball.radii[2] * sign(direction[2]) * Math.sqrt(Math.abs(direction[2]));
      return /** @type {Vertex} */ ([position, direction]);
    }),
  );
  return { rings, material: solid(colour, lit) };
}

/** @type {(ball: Ball, ink: string) => Surface[]} */
export function ballSurfaces(ball, ink) {
  const [inner, outer] = [swollen(ball, -OUTLINE / 2), swollen(ball, OUTLINE * 0.6)];
  const brim = [swollen(ball, -OUTLINE), outer].flatMap((edge) => ballRings(edge, [PI / 2]));
  return [
    { rings: ballRings(inner, BALL_RINGS), material: solid(ball.colour, true) },
    // A larger copy turned inside out shows only round the edge, and outlines it from any angle.
    { rings: ballRings(outer, HULL_RINGS), material: solid(ink, false) },
    // The brim carries the outline across whatever is close behind.
    { rings: brim, material: solid(ink, false) },
    ...ball.marks.map((mark) => markSurface(ball, mark, true)),
  ];
}

/** @type {(form: Form) => Vector[]} */
const edgeNormals = (form) =>
  form.map((_, index) => {
    const before = form[(index + form.length - 1) % form.length];
    const after = form[(index + 1) % form.length];
    return unit(after[3] - before[3], before[2] - after[2], 0);
  });

/** @type {(puff: Puff, ink: string) => Surface[]} */
export function puffSurfaces({ form, colour, lining, z }, ink) {
  const normals = edgeNormals(form);
  /** @type {(angles: number[], swell: number) => Vertex[][]} */
  const rings = (angles, swell) =>
    angles.map((angle) => {
      const [reach, height] = [sin(angle), cos(angle)];
      const offset = swell * reach ** 4;
      return form.map((rib, index) => {
        const normal = normals[index];
        return [
          [
            rib[0] + (rib[2] - rib[0]) * reach + normal[0] * offset,
            rib[1] + (rib[3] - rib[1]) * reach + normal[1] * offset,
            z + PUFF_DEPTH * height,
          ],
          unit(normal[0] * reach * reach, normal[1] * reach * reach, height),
        ];
      });
    });

  return [
    { rings: rings([0, LINING_RING], -OUTLINE / 2), material: solid(lining ?? colour, true) },
    { rings: rings(PUFF_RINGS, -OUTLINE / 2), material: solid(colour, true) },
    {
      rings: [-OUTLINE / 2, OUTLINE / 2].flatMap((swell) => rings([PI / 2], swell)),
      material: solid(ink, false),
    },
  ];
}
