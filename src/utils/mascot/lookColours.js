import { colord, extend } from 'colord';
import oklch from 'colord/plugins/oklch';
import { between } from './lookGenes';

/** @import { Trait } from './growth' */
/** @import { Genes } from './lookGenes' */

extend([oklch]);

/** @type {Record<Trait, number>} */
const TRAIT_HUES = { morning: 60, night: 285, play: 5, reader: 175 };
const DEGREES_PER_TRAIT = 8;
const YELLOW = 105;
/** Deep tones on one side of this hue are amber, and on the other green. */
const LIME = 117;

/** @type {(from: number, to: number) => number} The shorter way round, in degrees. */
const hueGap = (from, to) => ((((to - from) % 360) + 540) % 360) - 180;

/** @type {(l: number, c: number, h: number) => string} */
const hex = (l, c, h) => colord({ l, c, h: (h + 720) % 360, ok: true }).toHex();

/** @type {(hue: number) => number} */
const yellowness = (hue) => Math.exp(-((hueGap(YELLOW, hue) / 42) ** 2));

/** Dark yellow is mud, so deeper yellows move to amber or leaf green. */
const awayFromYellow = (/** @type {number} */ hue, /** @type {number} */ degrees) =>
  hue + (hueGap(LIME, hue) < 0 ? -degrees : degrees) * yellowness(hue);

/** @type {(hue: number, depth: number) => string} Depth runs from white at 0 to vivid at 1. */
const tone = (hue, depth) =>
  hex(
    0.99 - depth * (0.29 - 0.17 * yellowness(hue)),
    depth * 0.165,
    awayFromYellow(hue, 30 * depth),
  );

/** @type {(hue: number, trait: Trait) => number} */
function drawnTowards(hue, trait) {
  const step = Math.sign(hueGap(hue, TRAIT_HUES[trait])) * DEGREES_PER_TRAIT;
  const stepsToLime = hueGap(hue, LIME) / step;
  return stepsToLime >= 0 && stepsToLime <= 1 ? hue : hue + step;
}

/**
 * @param {Genes} genes
 * @param {readonly Trait[]} grownWith Each draws the markings towards its own hue.
 */
export function coloursOf(genes, grownWith) {
  const kind = genes.coat < 0.14 ? 'midnight' : genes.coat < 0.3 ? 'snow' : 'candy';
  const hue = kind === 'midnight' ? between(genes.hue, 235, 345) : between(genes.hue, 0, 360);
  const swing = between(genes.markingHue, -1, 1);
  const markingHue = grownWith.reduce(
    drawnTowards,
    hue + swing * { midnight: 120, snow: 25, candy: 80 }[kind],
  );
  const accentHue = hue + between(genes.accentHue, 90, 270);
  const depth = between(genes.depth, 0.32, 0.74);
  const rosyCoat = kind === 'candy' && Math.abs(hueGap(hue, 10)) < 45;
  const coats = {
    midnight: [hex(0.47 + depth * 0.14, 0.125, hue), tone(markingHue, 0.6)],
    snow: [tone(hue, 0.08), tone(markingHue, depth + 0.22)],
    candy: [tone(hue, depth), tone(markingHue, depth > 0.6 ? 0.18 : depth + 0.42)],
  };

  return {
    coat: kind,
    colours: {
      coat: coats[kind][0],
      marking: coats[kind][1],
      cream: tone(hue, kind === 'snow' ? 0.3 : 0.08),
      accent: tone(accentHue, 0.72),
      iris: hex(0.66, 0.14, awayFromYellow(markingHue, 45)),
      blush: rosyCoat ? hex(0.87 - depth * 0.2, 0.17, 10) : hex(0.79, 0.135, 2),
      shade: kind === 'midnight' ? hex(0.4, 0.15, hue) : tone(awayFromYellow(hue, 20), 1.15),
      ink: hex(kind === 'midnight' ? 0.26 : 0.36, 0.085, awayFromYellow(hue, 65)),
    },
  };
}
