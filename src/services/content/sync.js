import { ContentError } from '../../api/ContentError';
import { fetchManifest } from '../../api/fetchManifest';
import { parseManifest } from '../../api/manifest';
import { readCatalogue } from '../../api/records';
import { contentActions } from '../store/contentSlice';
import { ROSTER } from './cache';
import { followContent } from './follow';
import { rereadHead } from './parts';

/** @import {Catalogue} from '../../api/records' */
/** @import {FanData} from '../saving/schema' */
/** @import {Thunk} from '../store/createStore' */
/** @import {ContentCache, Head} from './cache' */

/** The share of the progress bar that the download fills. Storing it takes the rest. */
const DOWNLOAD_SHARE = 0.9;

/**
 * The last good copy of each record. The fan's own copies stand in where the cache is gone.
 *
 * @type {(cache: ContentCache, head: Head | null, fan: FanData) => Promise<Catalogue>}
 */
async function lastGoodCatalogue(cache, head, { profile, watched }) {
  const roster = head && (await cache.readPart(head, ROSTER).catch(() => null));
  const entries = head && (await cache.readEntries(head, head.months).catch(() => null));
  const favourite = profile && {
    id: profile.favoriteTalentId,
    name: profile.favoriteName,
    colorHex: profile.themeColorHex,
  };
  return {
    talents: roster?.talents ?? (favourite && !profile.favoriteRemoved ? [favourite] : []),
    units: roster?.units ?? [],
    entries: entries ?? watched,
  };
}

/** @type {(reply: {body: string, etag: string | null}) => Thunk} */
const applyManifest =
  ({ body, etag }) =>
  async (_dispatch, getState, { cache }) => {
    const manifest = parseManifest(body);
    const { contentVersion } = manifest;
    const head = await cache.readHead();
    if (head && !getState().content.damaged && contentVersion <= head.contentVersion) {
      return cache.writeHead({ ...head, etag });
    }
    const previous = await lastGoodCatalogue(cache, head, getState().fan);
    const catalogue = readCatalogue(manifest, previous);
    await cache.replace(catalogue, { contentVersion, etag, lastSyncAt: Date.now() });
  };

/** @type {() => Thunk} */
const download =
  () =>
  async (dispatch, getState, { platform, cache }) => {
    const head = await cache.readHead();
    const reply = await fetchManifest(platform.contentSource, {
      etag: head && !getState().content.damaged ? head.etag : null,
      onProgress(fraction) {
        // axios may report once more after the reply has been handled.
        if (getState().content.progress === null) return;
        dispatch(contentActions.syncProgressed(fraction * DOWNLOAD_SHARE));
      },
    });
    if (!reply) return;
    await platform.tabs.exclusively('content', () => dispatch(applyManifest(reply)));
    platform.tabs.announceChange();
  };

/** @type {() => Thunk} Never rejects: a failure keeps the cache and is reported in Settings. */
export const syncContent = () => async (dispatch, getState) => {
  if (getState().content.progress !== null) return;
  dispatch(contentActions.syncProgressed(0));
  const failure = await dispatch(download()).then(
    () => null,
    (error) =>
      error instanceof ContentError
        ? error.message
        : 'The content could not be stored. This device may be full.',
  );
  await dispatch(rereadHead());
  // Also after a failure: the app may have been closed between an earlier sync and this step.
  await dispatch(followContent());
  dispatch(contentActions.syncEnded({ at: Date.now(), failure }));
};
