/** @import {Outfit, Talent} from '../roster' */

/**
 * Who poses in Talent mode: the one chosen, or else the favourite, or else the first with a model.
 * A choice that a sync has removed falls back in the same way.
 *
 * @param {Talent[]} everyone
 * @param {string} favouriteId
 * @param {{talentId?: string, outfitName?: string}} choice
 * @returns {{talents: Talent[], talent: Talent, outfits: Outfit[], outfit: Outfit} | null}
 */
export function chooseSubject(everyone, favouriteId, { talentId, outfitName }) {
  const talents = everyone
    .filter(({ outfits }) => outfits?.length)
    .sort((first, second) => Number(second.id === favouriteId) - Number(first.id === favouriteId));
  const talent = talents.find(({ id }) => id === talentId) ?? talents[0];
  if (!talent?.outfits) return null;
  const { outfits } = talent;
  const outfit = outfits.find(({ name }) => name === outfitName) ?? outfits[0];
  return { talents, talent, outfits, outfit };
}
