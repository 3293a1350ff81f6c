import { matches, readQuery } from './query';
import { nameText } from './searchText';

test('a very long name gives a short text, and is still found by how it begins', () => {
  const text = nameText(`ほしはをづんぱ${'のう'.repeat(500)}`);
  expect(text.length).toBeLessThan(1500);
  for (const typed of ['ホシハ', 'hoshiha']) expect(matches(text, readQuery(typed))).toBe(true);
});
