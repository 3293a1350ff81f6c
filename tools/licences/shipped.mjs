import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildApp } from '../buildApp.mjs';
import { inProject } from '../project.mjs';

/** Fonts ship as files, which no source map names. */
const FONTS = ['node_modules/@expo-google-fonts/fredoka', 'node_modules/@fontsource/fredoka'];

const PACKAGE_FOLDER = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

/**
 * @param {string} folder
 * @returns {string[]}
 */
const sourcesIn = (folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.js.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8')).sources);

function phoneSources() {
  execFileSync(process.execPath, ['tools/bundle.mjs'], { cwd: inProject(''), stdio: 'inherit' });
  return sourcesIn(inProject('dist/native'));
}

async function browserSources() {
  const outDir = inProject('dist/licences');
  await buildApp(outDir, { sourcemap: true });
  return sourcesIn(outDir);
}

/** Builds the app, and lists the folder of every package with something in a build. */
export async function shippedPackageFolders() {
  const folders = [...phoneSources(), ...(await browserSources())].flatMap(
    (source) => source.replaceAll('\\', '/').match(PACKAGE_FOLDER)?.[0] ?? [],
  );
  return [...new Set([...folders, ...FONTS])].sort();
}
