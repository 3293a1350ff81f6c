import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** An empty folder for the length of one test. */
export async function tempFolder(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'idol-editor-'));
  t.after(() => rm(folder, { recursive: true }));
  return folder;
}

/** A `manifest.json` among `files` takes the place of `manifest`. */
export async function writeFolder(folder, manifest, files) {
  const all = { 'manifest.json': JSON.stringify(manifest), ...files };
  for (const [name, body] of Object.entries(all)) {
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
    await writeFile(path.join(folder, name), body);
  }
}

/** A content folder as an editor lays it out. It is one level down, so `files` may name `../`. */
export async function folderWith(t, manifest, files) {
  const folder = path.join(await tempFolder(t), 'content');
  const indented = JSON.stringify(manifest, null, 2);
  await writeFolder(folder, manifest, { 'manifest.json': indented, ...files });
  return folder;
}
