import { colord, extend } from 'colord';
import oklch from 'colord/plugins/oklch';
import { between } from './lookGenes';

/** @import { Trait } from './growth' */
/** @import { Genes } from './lookGenes' */

extend([oklch]);

/** @type {Record<Trait, number>} */
const TRAIT_HUES = { morning: 60, night: 285, play: 5, reader: 175 };
const DEGREES_PER_TRAIT = 12;
const YELLOW = 105;

/** @type {(from: number, to: number) => number} The shorter way round, in degrees. */
const hueGap = (from, to) => ((((to - from) % 360) + 540) % 360) - 180;

/** @type {(l: number, c: number, h: number) => string} */
const hex = (l, c, h) => colord({ l, c, h: (h + 720) % 360, ok: true }).toHex();

/** @type {(hue: number) => number} */
const yellowness = (hue) => Math.exp(-((hueGap(YELLOW, hue) / 42) ** 2));

/** Dark yellow is mud, so deeper yellows move to amber or leaf green. */
const awayFromYellow = (/** @type {number} */ hue, /** @type {number} */ degrees) =>
  hue + (hueGap(YELLOW, hue) < 12 ? -degrees : degrees) * yellowness(hue);

/** @type {(hue: number, depth: number) => string} Depth runs from white at 0 to vivid at 1. */
const tone = (hue, depth) =>
  hex(
    0.99 - depth * (0.29 - 0.14 * yellowness(hue)),
    depth * 0.165,
    awayFromYellow(hue, 24 * depth),
  );

/**
 * @param {Genes} genes
 * @param {readonly Trait[]} grownWith Each draws the markings towards its own hue.
 */
export function coloursOf(genes, grownWith) {
  const kind = genes.coat < 0.14 ? 'midnight' : genes.coat < 0.3 ? 'snow' : 'candy';
  const hue = kind === 'midnight' ? between(genes.hue, 235, 345) : between(genes.hue, 0, 360);
  const swing = between(genes.markingHue, -1, 1);
  const markingHue = grownWith.reduce(
    (current, trait) => current + Math.sign(hueGap(current, TRAIT_HUES[trait])) * DEGREES_PER_TRAIT,
    hue + swing * { midnight: 120, snow: 25, candy: 80 }[kind],
  );
  const accentHue = hue + between(genes.accentHue, 90, 270);
  const depth = between(genes.depth, 0.36, 0.8);
  const coats = {
    midnight: [hex(0.44 + depth * 0.14, 0.125, hue), tone(markingHue, 0.6)],
    snow: [tone(hue, 0.08), tone(markingHue, depth + 0.2)],
    candy: [tone(hue, depth), tone(markingHue, depth > 0.64 ? 0.2 : depth + 0.42)],
  };

  return {
    dark: kind === 'midnight',
    colours: {
      coat: coats[kind][0],
      marking: coats[kind][1],
      cream: tone(hue, kind === 'snow' ? 0.3 : 0.08),
      accent: tone(accentHue, 0.72),
      iris: hex(0.68, 0.14, awayFromYellow(accentHue, 45)),
      shade: kind === 'midnight' ? hex(0.4, 0.15, hue) : tone(awayFromYellow(hue, 20), 1.15),
      ink: hex(kind === 'midnight' ? 0.26 : 0.36, 0.085, awayFromYellow(hue, 65)),
    },
  };
}
