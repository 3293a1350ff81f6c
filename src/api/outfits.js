import * as v from 'valibot';
import * as field from './fields';

export const outfitFields = v.object({
  modelUrl: field.minor(field.text),
  outfits: field.idList,
  outfitModels: v.fallback(v.record(v.string(), field.minor(field.text)), {}),
});

/** A key can be of any length, and normalising takes quadratic time on a pile of accents. */
const COMPARED_LENGTH = 200;

/** @param {string} name */
const keyOf = (name) => name.trim().slice(0, COMPARED_LENGTH).normalize('NFKC').toLowerCase();

/**
 * The outfits that have a model. The first is `modelUrl`, and `outfitModels` names the others.
 *
 * @param {unknown} talent
 * @returns {import('../utils/roster').Outfit[]}
 */
export function readOutfits(talent) {
  const { modelUrl, outfits, outfitModels } = v.parse(outfitFields, talent);
  const models = new Map(Object.entries(outfitModels).map(([name, url]) => [keyOf(name), url]));
  const names = outfits.length > 0 ? [...new Set(outfits)] : ['Standard'];
  return names.flatMap((name, index) => {
    const url = (index === 0 && modelUrl) || models.get(keyOf(name));
    return url ? [{ name, modelUrl: url }] : [];
  });
}
