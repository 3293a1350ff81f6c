import fc from 'fast-check';
import { BLACK, WHITE, colourFromId, contrast, mix, textOn } from './colour';
import { paletteFor } from './palette';

const anyColour = fc
  .integer({ min: 0, max: 0xffffff })
  .map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);

test.each(['#767676', '#0000FF', '#111111'])('text on %s is white', (colour) => {
  expect(textOn(colour)).toBe(WHITE);
});

test.each(['#777777', '#FF69B4', '#FF9900', '#FFFFFF'])('text on %s is black', (colour) => {
  expect(textOn(colour)).toBe(BLACK);
});

test('contrast is WCAG’s', () => {
  expect(contrast(BLACK, WHITE)).toBeCloseTo(21);
  expect(contrast('#767676', WHITE)).toBeCloseTo(4.54);
});

test('all text can be read, whatever the favourite’s colour', () => {
  fc.assert(
    fc.property(anyColour, fc.boolean(), (colour, dark) => {
      const theme = paletteFor(colour, dark);
      expect(theme.fill).toBe(colour);
      const onTop = contrast(theme.onFill, colour);
      expect(onTop).toBeGreaterThanOrEqual(4.48);
      expect(contrast(theme.onFill, mix(colour, theme.fade, 0.5))).toBeGreaterThanOrEqual(onTop);
      for (const tone of ['text', 'muted', 'accent', 'danger']) {
        expect(contrast(theme[tone], theme.card)).toBeGreaterThanOrEqual(4.5);
        expect(contrast(theme[tone], theme.well)).toBeGreaterThanOrEqual(4.5);
      }
    }),
    {
      numRuns: 1000,
      examples: [
        [WHITE, false],
        [WHITE, true],
        [BLACK, false],
        [BLACK, true],
      ],
    },
  );
});

test('a colour from an id is stable, and similar ids get different ones', () => {
  expect(colourFromId('momo')).toBe('#B76EF2');
  const colours = Array.from({ length: 200 }, (_, index) => colourFromId(`talent-${index}`));
  expect(new Set(colours).size).toBeGreaterThan(195);
});
