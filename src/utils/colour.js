import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';

extend([mixPlugin]);

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

/** The relative luminance at which CIE L* is 50. */
const MID_LIGHTNESS = 0.184187;

/**
 * colord rounds its own luminance to two places, too coarse for the threshold above.
 *
 * @param {string} colour
 */
function luminance(colour) {
  const { r, g, b } = colord(colour).toRgb();
  const [red, green, blue] = [r / 255, g / 255, b / 255].map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** @type {(first: string, second: string) => number} */
export function contrast(first, second) {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** @param {string} background */
export const textOn = (background) => (luminance(background) > MID_LIGHTNESS ? BLACK : WHITE);

/** @type {(base: string, added: string, amount: number) => string} */
export const mix = (base, added, amount) => colord(base).mix(added, amount, 'rgb').toHex();

/** @param {string} colour */
export const isGrey = (colour) => colord(colour).toHsl().s < 15;

/**
 * Shades a colour, keeping its hue and saturation, until it can be read as text on the background.
 *
 * @type {(colour: string, background: string) => string}
 */
export function readableOn(colour, background) {
  const extreme = textOn(background);
  const { h, s, l } = colord(colour).toHsl();
  for (
    let lightness = l;
    lightness >= 0 && lightness <= 100;
    lightness += extreme === WHITE ? 3 : -3
  ) {
    const shade = colord({ h, s, l: lightness }).toHex();
    if (contrast(shade, background) >= 4.5) return shade;
  }
  return extreme;
}

/**
 * A bright colour that is always the same for an id.
 *
 * @param {string} id
 */
export function colourFromId(id) {
  let hash = 0;
  for (const character of id) hash = Math.imul(hash ^ character.charCodeAt(0), 0x9e3779b1) >>> 3;
  const hsl = { h: hash % 360, s: 62 + ((hash >> 9) % 28), l: 52 + ((hash >> 15) % 22) };
  return colord(hsl).toHex().toUpperCase();
}
