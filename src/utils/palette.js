import { BLACK, WHITE, contrast, isGrey, mix, readableOn, textOn } from './colour';

/** Shown until a favourite is chosen. */
export const AGENCY_COLOUR = '#5B3FD6';

const INK = '#17141F';

/** @typedef {ReturnType<typeof paletteFor>} Palette */

/**
 * Every colour of the interface, from the favourite's.
 *
 * @param {string} fill
 * @param {boolean} dark
 */
export function paletteFor(fill, dark) {
  const onFill = textOn(fill);
  const card = dark ? mix(INK, fill, 0.07) : mix(WHITE, fill, 0.025);
  const text = dark ? '#F7F4FC' : INK;
  // The well is further from white, or from ink, than the card: what reads on it reads on both.
  const well = mix(
    mix(card, fill, !dark && onFill === WHITE ? 0.05 : 0.1),
    text,
    dark ? 0.05 : 0.025,
  );
  // A grey label would look disabled.
  const accent = isGrey(fill) ? text : readableOn(fill, well);
  return {
    dark,
    fill,
    onFill,
    /** What the background fades towards, away from its text. */
    fade: onFill === BLACK ? WHITE : BLACK,
    spotlight: mix(fill, WHITE, onFill === BLACK ? 0.55 : 0.2),
    glow: mix(fill, WHITE, 0.85),
    sparkle: contrast(fill, WHITE) < 1.25 ? mix(fill, AGENCY_COLOUR, 0.35) : WHITE,
    card,
    well,
    text,
    muted: readableOn(mix(text, card, 0.4), well),
    accent,
    /** The fill where it shows against the well, for marks that have nothing else to be seen by. */
    meter: contrast(fill, well) < 1.4 ? accent : fill,
    danger: readableOn('#E0244D', well),
    /** Keeps a card or a swatch apart from a ground of the same colour. */
    hairline: dark ? '#FFFFFF29' : '#17141F1F',
    outline: dark ? '#FFFFFF8C' : '#17141F80',
    clear: 'transparent',
    shadow: '#17141F24',
    scrim: '#0B0912A6',
    shine: '#FFFFFFB3',
    handle: dark ? '#8F8AA0' : '#3A3548',
  };
}
