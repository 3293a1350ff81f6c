import fc from 'fast-check';
import { STAGES } from './mascot/growth';
import { FEATURES, ICON_STYLES, isUnlocked, menuLayout, moveItem } from './menu';

const keys = (items) => items.map((item) => item.featureKey);
const item = (featureKey) => ({ featureKey, visible: true, iconStyleId: 'line' });

test('a feature added by an update joins the end of a saved layout', () => {
  const saved = FEATURES.filter((key) => key !== 'fortune').reverse();
  expect(keys(menuLayout(saved.map((key) => item(key))))).toEqual([...saved, 'fortune']);
});

test('two styles are unlocked at the start, and one more at each growth', () => {
  const unlocked = (stage) => ICON_STYLES.filter((style) => isUnlocked(style, stage)).length;
  expect(STAGES.map(unlocked)).toEqual([2, 3, 4, 5]);
});

test('whatever was saved, each feature appears once, with a real style, and Settings shows', () => {
  const saved = fc.record({
    featureKey: fc.constantFrom(...FEATURES, 'gone'),
    visible: fc.boolean(),
    iconStyleId: fc.constantFrom('neon', 'gone'),
  });
  fc.assert(
    fc.property(fc.array(saved), (items) => {
      const layout = menuLayout(items);
      expect(keys(layout).sort()).toEqual([...FEATURES].sort());
      expect(layout.find(({ featureKey }) => featureKey === 'settings').visible).toBe(true);
      expect(layout.map(({ iconStyleId }) => iconStyleId)).not.toContain('gone');
      expect(menuLayout(layout)).toEqual(layout);
    }),
  );
});

test('a move puts the item at its place and keeps the others in order', () => {
  const place = fc.nat(FEATURES.length - 1);
  const without = (list, key) => list.filter((each) => each !== key);
  fc.assert(
    fc.property(place, place, (from, to) => {
      const moved = moveItem(FEATURES, from, to);
      expect(moved[to]).toBe(FEATURES[from]);
      expect(without(moved, moved[to])).toEqual(without(FEATURES, moved[to]));
    }),
  );
});
