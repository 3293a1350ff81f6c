import pMap from 'p-map';
import { MODEL, PICTURE } from '../../src/services/assets/kinds';
import { isPublished } from '../../src/utils/stories/story';
import { assetFinder } from './assetFile.mjs';
import { quote } from './problems.mjs';

/** @import {Asset} from './assetFile.mjs' */
/** @import {Content} from './checkManifest.mjs' */

const FILES_AT_ONCE = 8;

/** @type {(content: Content, today: string) => {reference: string, isModel: boolean, isDue: boolean, complain: import('./problems.mjs').Complain}[]} */
const usesOf = ({ lists }, today) => [
  ...lists.talents.flatMap(({ clean, complain }) =>
    clean.outfits.map((/** @type {{modelUrl: string}} */ { modelUrl }) => ({
      reference: modelUrl,
      isModel: true,
      isDue: true,
      complain,
    })),
  ),
  ...lists.stories.flatMap(({ clean, complain }) =>
    clean.pages.flatMap(
      (/** @type {{imageUrl?: string}} */ { imageUrl }, /** @type {number} */ index) =>
        imageUrl
          ? {
              reference: imageUrl,
              isModel: false,
              isDue: isPublished(clean, today),
              complain: (/** @type {any} */ finding) => complain({ ...finding, page: index + 1 }),
            }
          : [],
    ),
  ),
];

/**
 * Reads each file that the manifest names, once.
 *
 * @type {(content: Content, folder: string, today: string) => Promise<Map<string, Asset>>} The good
 *   ones, by the manifest's reference to them.
 */
export async function checkAssets(content, folder, today) {
  const find = assetFinder(folder);
  const uses = usesOf(content, today);
  /** @type {Map<string, ReturnType<typeof find>>} */
  const started = new Map();
  const outcomes = await pMap(
    uses,
    ({ reference, isModel }) => {
      const key = `${isModel} ${reference}`;
      const outcome = started.get(key) ?? find(reference, isModel ? MODEL : PICTURE);
      started.set(key, outcome);
      return outcome;
    },
    { concurrency: FILES_AT_ONCE },
  );

  const assets = new Map();
  uses.forEach(({ reference, isModel, isDue, complain }, index) => {
    const outcome = outcomes[index];
    if ('key' in outcome) return void assets.set(reference, outcome);
    // A story that is not yet published must not hold up an urgent fix.
    const level = outcome.level ?? (isDue ? 'error' : 'warning');
    const field = isModel ? 'modelUrl' : 'imageUrl';
    complain({ ...outcome, level, field, detail: quote(reference) });
  });
  return assets;
}
