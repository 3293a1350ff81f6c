/**
 * The undated come last, and those of one day keep the editors' order. A catalogue has far fewer
 * days than items, so only the days are sorted.
 *
 * @type {<T>(items: T[], dateOf: (item: T) => string | undefined) => T[]}
 */
export function newestFirst(items, dateOf) {
  const days = new Map();
  for (const item of items) {
    const date = dateOf(item) ?? '';
    if (days.has(date)) days.get(date).push(item);
    else days.set(date, [item]);
  }
  return [...days.keys()]
    .sort()
    .reverse()
    .flatMap((date) => days.get(date));
}
