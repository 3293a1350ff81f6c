// How a story's pages are staged: who speaks, and in front of which picture.
import once from 'lodash/once';

/** @import {Talent} from '../roster' */
/** @import {Page, StoryDetails} from './story' */

/**
 * @typedef {{name: string, id?: string, colorHex?: string}} Speaker Only a talent has an id and a colour.
 * @typedef {{speaker?: Speaker, text?: string, picture?: string}} Line
 */

/** @param {string} name */
const fold = (name) => name.normalize('NFKC').toLowerCase().replace(/\s/g, '');

/** @param {Talent[]} talents */
const byName = (talents) => new Map(talents.map((talent) => [fold(talent.name), talent]));

/** @type {(story: StoryDetails, talentsById: Map<string, Talent>) => Talent[]} */
export const castOf = ({ talentIds }, talentsById) =>
  [...new Set(talentIds)].flatMap((id) => talentsById.get(id) ?? []);

/**
 * A picture stays until a later page changes it. Of two talents with one name, the story's own speaks.
 *
 * @type {(pages: Page[], cast: Talent[], talentsById: Map<string, Talent>) => Line[]}
 */
export function toScript(pages, cast, talentsById) {
  const everyone = once(() => byName([...talentsById.values()]));
  const own = byName(cast);
  /** @type {(name: string) => Speaker} */
  function identify(name) {
    const folded = fold(name);
    return talentsById.get(name) ?? own.get(folded) ?? everyone().get(folded) ?? { name };
  }

  /** @type {string | undefined} */
  let picture;
  return pages.map(({ speaker, text, imageUrl }) => {
    picture = imageUrl ?? picture;
    return { speaker: speaker ? identify(speaker) : undefined, text, picture };
  });
}
