import { readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { DEMO_FOLDER, demoManifest } from './demoManifest.mjs';

const MANIFEST = 'manifest.json';

/** @typedef {(key: string) => Promise<Buffer | string>} Bucket Rejects a key that it won't serve. */

/**
 * @param {string} location A folder that holds `manifest.json`, or a manifest by any name.
 * @returns {Promise<Bucket>} It reads the disk on each request, so edits show at once.
 */
export async function openBucket(location) {
  const found = await stat(location).catch(() => {
    throw new Error(`There is no such folder or file: ${location}`);
  });
  const folder = await realpath(found.isDirectory() ? location : path.dirname(location));
  const manifest = found.isDirectory() ? path.join(folder, MANIFEST) : location;
  await stat(manifest).catch(() => {
    throw new Error(`${location} has no ${MANIFEST}. Name the manifest file itself.`);
  });
  const isDemo = found.isDirectory() && folder === (await realpath(DEMO_FOLDER));

  return async (key) => {
    if (key === MANIFEST) return isDemo ? demoManifest(new Date()) : readFile(manifest);
    const file = await realpath(path.join(folder, key));
    // Refuses hidden files, and with them any path or link that leads out through "..".
    const steps = path.relative(folder, file).split(path.sep);
    if (steps.some((step) => step.startsWith('.'))) throw new Error(`Not content: ${key}`);
    return readFile(file);
  };
}
