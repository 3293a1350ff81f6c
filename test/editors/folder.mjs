import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const COMMAND = 'dist/cli/index.mjs';

/** A content folder for the length of one test. */
export async function folderWith(t, manifest, files) {
  const folder = await mkdtemp(path.join(tmpdir(), 'idol-fan-'));
  t.after(() => rm(folder, { recursive: true }));
  const all = { 'manifest.json': JSON.stringify(manifest, null, 2), ...files };
  for (const [name, body] of Object.entries(all)) await writeFile(path.join(folder, name), body);
  return folder;
}

export const run = (...words) =>
  new Promise((resolve) => {
    execFile(process.execPath, [COMMAND, ...words], (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });
