/**
 * @typedef {object} Talent
 * @property {string} id
 * @property {string} name
 * @property {string} colorHex
 * @property {string} [unitId]
 *
 * @typedef {object} Unit
 * @property {string} id
 * @property {string} name
 * @property {string} [seriesName]
 * @property {number} [order]
 *
 * @typedef {{talents: Talent[], units: Unit[]}} Roster
 * @typedef {{unit: Unit, talents: Talent[]}} UnitGroup
 */

/** @type {Unit} */
const OTHER = { id: '', name: 'Other' };

/** @type {(first: Unit, second: Unit) => number} Units with no order come last. */
export const byOrder = (
  { order: first = Number.MAX_VALUE },
  { order: second = Number.MAX_VALUE },
) => first - second;

/**
 * Units in the editors' order, without empty ones, then everyone whose unit is missing.
 *
 * @param {Roster} roster
 * @returns {UnitGroup[]}
 */
export function groupByUnit({ talents, units }) {
  /** @type {Map<string | undefined, UnitGroup>} */
  const groups = new Map(units.map((unit) => [unit.id, { unit, talents: [] }]));
  /** @type {UnitGroup} */
  const other = { unit: OTHER, talents: [] };
  for (const talent of talents) (groups.get(talent.unitId) ?? other).talents.push(talent);
  return [...groups.values(), other]
    .filter((group) => group.talents.length > 0)
    .sort((first, second) => byOrder(first.unit, second.unit));
}

/** @param {string} text */
const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60));

/** @type {<T extends {name: string}>(named: T[], query: string) => T[]} */
export function searchNames(named, query) {
  const wanted = fold(query);
  return wanted ? named.filter(({ name }) => fold(name).includes(wanted)) : named;
}

/**
 * Keeps whoever has the query in their own, their unit's or their series' name.
 *
 * @type {(groups: UnitGroup[], query: string) => UnitGroup[]}
 */
export function searchGroups(groups, query) {
  const wanted = fold(query);
  if (!wanted) return groups;
  const matches = (name = '') => fold(name).includes(wanted);
  return groups.flatMap(({ unit, talents }) => {
    const wholeUnit = matches(unit.name) || matches(unit.seriesName);
    const found = wholeUnit ? talents : talents.filter((talent) => matches(talent.name));
    return found.length > 0 ? [{ unit, talents: found }] : [];
  });
}
