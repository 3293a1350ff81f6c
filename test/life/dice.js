import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export function createDice(seed) {
  const generator = mersenne(seed);
  const between = (least, most) => uniformInt(generator, least, most);
  const chance = (percent) => between(0, 99) < percent;
  return {
    between,
    chance,
    pick: (items) => items[between(0, items.length - 1)],
    some: (items, percent) => items.filter(() => chance(percent)),
  };
}
