import { arc, bothSides, curve, oval, place, radial, sparkle } from './forms';
import { AMBER, DROP, TONGUE, WHITE } from './paints';

/** @import { Look } from '../look' */
/** @import { Ball, Eyes, Form, Mark, Mouth } from './types' */
/** @typedef {[form: Form, colour: string, height?: number]} Stroke */
/** @typedef {Pick<Ball, 'radii'>} Head */

const FACE_LAYER = 3;
const LINE = 0.021;

/** @type {(look: Look) => number} A child's face sits high, above its belly. */
export const eyeLatitude = ({ stage }) =>
  ({ egg: -0.08, baby: -0.1, child: 0.07, adult: -0.16 })[stage];

/**
 * Paints around the eye line, in shapes that stay round however tall the head is.
 *
 * @type {(look: Look, head: Head, at: [number, number], strokes: Stroke[], side?: number) => Mark[]}
 */
export function onFace(look, { radii }, [across, up], strokes, side = 1) {
  const stretch = radii[0] / radii[1];
  return strokes.map(([form, colour, height = 0]) => ({
    form: place(form, { stretch, side }),
    colour,
    at: [across * side, eyeLatitude(look) + up * stretch],
    layer: FACE_LAYER + height,
  }));
}

/** @type {(form: Form, ceiling: (x: number) => number) => Form} */
const cutAbove = (form, ceiling) =>
  form.map(([spineX, spineY, x, y]) => [spineX, spineY, x, Math.min(y, ceiling(x))]);

/** @type {(look: Look, eyes: Eyes, side: number) => Stroke[]} Drawn for the right side. */
function eyeStrokes({ face, colours: { ink, iris } }, eyes, side) {
  if (eyes === 'shut') return [[place(arc(0.115, 0.055, LINE * 1.2), { y: -0.03 }), ink]];
  if (eyes === 'smiling') return [[arc(0.115, -0.085, LINE * 1.3), ink]];

  const [width, height] = face.eyes === 'tall' ? [0.108, 0.16] : [0.132, 0.145];
  const eye = oval(width, height, 28);
  // The light comes from one side, so the glints are not mirrored.
  const glint = (/** @type {Form} */ form, /** @type {number} */ x, /** @type {number} */ y) =>
    /** @type {Stroke} */ ([place(form, { x: x * width * side, y: y * height }), WHITE, 2]);
  /** @type {Stroke} */
  const glow = [
    place(curve([-width * 0.45, 0.03, 0.01], [0, -0.03, 0.05], [width * 0.45, 0.03, 0.01], 6), {
      y: -height * 0.62,
    }),
    iris,
    1,
  ];
  const brow = curve([-0.085, 0.245, 0.014], [0, 0.2, 0.018], [0.085, 0.195, 0.014], 4);

  if (eyes === 'downcast') {
    return [
      [cutAbove(eye, (x) => 0.06 - 0.38 * x), ink],
      glow,
      glint(oval(0.028, 0.028, 12), -0.3, -0.02),
      [place(brow, { y: -0.05 }), ink],
    ];
  }
  /** @type {Stroke[]} */
  const open = [
    [eye, ink],
    glow,
    glint(face.eyes === 'starry' ? sparkle(0.076) : oval(0.048, 0.052, 16), -0.28, 0.34),
  ];
  if (face.eyes === 'lashes') {
    open.push([curve([0.07, 0.085, 0.034], [0.14, 0.08, 0.022], [0.185, 0.125, 0.011], 4), ink]);
  }
  return eyes === 'pleading'
    ? [...open, glint(oval(0.028, 0.028, 12), 0.42, -0.1), [brow, ink]]
    : open;
}

/** @type {(look: Look, head: Head, eyes: Eyes) => Mark[]} */
export const eyeMarks = (look, head, eyes) =>
  bothSides((side) => {
    /** @type {Stroke[]} */
    const strokes = eyeStrokes(look, eyes, side).map(([form, ...paint]) => [
      place(form, { scale: look.face.eyeSize }),
      ...paint,
    ]);
    return onFace(look, head, [look.face.eyeGap, 0], strokes, side);
  });

/** @type {(look: Look, mouth: Mouth) => Stroke[]} */
function mouthStrokes({ face, colours: { ink } }, mouth) {
  const drop = curve([0, 0, 0.012], [0, -0.04, 0.02], [0, -0.085, 0.036], 3);
  /** @type {Stroke[]} */
  const nose = [[place(oval(0.042, 0.03, 16), { y: 0.075 }), ink]];
  /** @type {Stroke[]} */
  const beak = [
    [place(oval(0.125, 0.075), { y: 0.035 }), ink, 1],
    [place(oval(0.102, 0.053), { y: 0.035 }), AMBER, 2],
  ];
  const over = { beak, nose, smile: [], cat: [] }[face.mouth];

  switch (mouth) {
    case 'laughing':
      return [
        [
          place(
            cutAbove(oval(0.12, 0.16, 28), (x) => 0.02 + 1.2 * x * x),
            { y: 0.005 },
          ),
          ink,
        ],
        [place(oval(0.068, 0.048, 16), { y: -0.082 }), TONGUE, 1],
        ...over,
      ];
    case 'drooling':
      return [
        [
          place(
            radial(20, (angle) => 0.066 - 0.007 * Math.cos(2 * angle)),
            { y: -0.035 },
          ),
          ink,
        ],
        [place(oval(0.04, 0.024, 12), { y: -0.052 }), TONGUE, 1],
        [place(drop, { x: 0.062, y: -0.07 }), DROP, 2],
        ...over,
      ];
    case 'frowning':
      return face.mouth === 'beak'
        ? beak
        : [[place(arc(0.062, -0.04, LINE), { y: -0.03 }), ink], ...over];
    default:
      if (face.mouth === 'beak') return beak;
      if (face.mouth === 'smile') return [[arc(0.075, 0.05, LINE), ink]];
      return [
        ...bothSides((side) => [
          /** @type {Stroke} */ ([place(arc(0.058, 0.048, LINE), { x: 0.058, side }), ink]),
        ]),
        ...over,
      ];
  }
}

/** @type {(look: Look, head: Head, mouth: Mouth) => Mark[]} */
export const mouthMarks = (look, head, mouth) =>
  onFace(look, head, [0, -0.125], mouthStrokes(look, mouth));

/** @type {(look: Look, head: Head) => Mark[]} */
export function cheekMarks(look, head) {
  const { cheeks, eyeGap } = look.face;
  /** @type {Stroke[]} */
  const strokes = [
    [cheeks === 'round' ? oval(0.105, 0.09) : oval(0.135, 0.072), look.colours.blush],
  ];
  if (cheeks === 'freckles') {
    for (const x of [-0.06, 0, 0.06]) {
      strokes.push([place(oval(0.012, 0.034, 8), { x, angle: -0.3 }), WHITE, 1]);
    }
  }
  return bothSides((side) => onFace(look, head, [eyeGap + 0.23, -0.23], strokes, side));
}
