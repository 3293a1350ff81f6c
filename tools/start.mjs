// `npm start [-- CONTENT]`: builds the app and serves it with the demo agency or other content.
import { createHash } from 'node:crypto';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';
import { openBucket } from './content/bucket.mjs';
import { DEMO_FOLDER } from './content/demoManifest.mjs';
import { startServer } from './content/server.mjs';

const DEMO_PORT = 4173;

/** @param {string} relative */
const inProject = (relative) => fileURLToPath(new URL(`../${relative}`, import.meta.url));

/**
 * A browser keeps one cache for each port and takes only higher versions into it, so other
 * content gets a port of its own, the same each time.
 *
 * @param {string} location
 */
function choosePort(location) {
  const { PORT } = process.env;
  if (PORT && !(/^\d+$/.test(PORT) && Number(PORT) <= 65535)) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${PORT}".`);
  }
  if (PORT) return Number(PORT);
  if (location === DEMO_FOLDER) return DEMO_PORT;
  return 4200 + (createHash('md5').update(location).digest().readUInt16BE() % 700);
}

async function start() {
  // npm runs scripts in the project's root, and says in INIT_CWD where the command was typed.
  const location = path.resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? DEMO_FOLDER);
  const port = choosePort(location);
  const bucket = await openBucket(location);

  // Each port has its own build, so that starting one server never empties another's.
  const appFolder = inProject(`dist/served/${port}`);
  console.log('Building the app…');
  await build({
    configFile: inProject('web/vite.config.mjs'),
    build: { outDir: appFolder },
    logLevel: 'error',
  });

  const { url } = await startServer({ bucket, appFolder, port }).catch((error) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Choose another with PORT=${port + 1}.`)
      : error;
  });
  console.log(`Idol Fan Companion is at ${url}/`);
}

await start().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
