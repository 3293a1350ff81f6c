import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, symlink } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import omitBy from 'lodash/omitBy.js';
import { onboard } from '../browser/fan.mjs';
import { setUp } from '../browser/harness.mjs';
import { ADDRESS, watch } from './command.mjs';
import { tempFolder } from './folder.mjs';
import { awsSettings, freePorts } from './s3.mjs';

const env = {
  // What `npm test` and git's hooks set would lead both tools back to this checkout.
  ...omitBy(process.env, (_, name) => /^(GIT_|npm_config_local_prefix)/.test(name)),
  // Set for a deployment, it must not reach the preview.
  CONTENT_URL: '/deployed/manifest.json',
};

const run = async (cwd, file, ...words) =>
  (await promisify(execFile)(file, words, { cwd, env })).stdout;

/** The project's files with nothing built, beside an empty place to install to. */
async function freshCopy(t) {
  const folder = await tempFolder(t);
  const source = path.join(folder, 'source');
  const prefix = path.join(folder, 'installed');
  const files = await run(
    '.',
    'git',
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
  );
  for (const file of files.split('\0').filter(existsSync)) await cp(file, path.join(source, file));
  await mkdir(prefix);
  return { source, prefix };
}

async function assertInstalls(t, prefix, from) {
  await run(prefix, 'npm', 'install', '--global', '--prefix', prefix, '--prefer-offline', from);
  const command = path.join(prefix, 'bin/idol-fan-companion');
  const installed = path.join(prefix, 'lib/node_modules/idol-fan-companion');
  assert.ok(!existsSync(path.join(installed, 'node_modules/react-native')));

  const demo = path.join(installed, 'content');
  assert.match(await run(prefix, command, 'check', demo), /^0 errors/m);
  // Only `publish` loads the AWS SDK, so getting as far as the network shows that it is installed.
  const [deadPort] = await freePorts(1);
  const offline = { PATH: env.PATH, ...awsSettings(`http://127.0.0.1:${deadPort}`) };
  await assert.rejects(
    promisify(execFile)(command, ['publish', demo, 's3://fans', '--dry-run'], { env: offline }),
    { code: 1, stderr: /reach|connect/i },
  );

  const server = spawn(command, { cwd: prefix, env: { ...env, PORT: '0' } });
  t.after(() => server.kill());
  const { page } = await setUp(t, { baseURL: await watch(server).prints(ADDRESS) });
  await page.goto('/');
  await onboard(page);
  await page.getByTestId('mascot-3d').locator('canvas').waitFor();
}

test('installed from `npm pack`, the command checks content and serves the app', async (t) => {
  const { source, prefix } = await freshCopy(t);
  await symlink(path.resolve('node_modules'), path.join(source, 'node_modules'));
  await run(source, 'npm', 'pack', '--pack-destination', prefix);
  const [tarball] = await readdir(prefix);
  await assertInstalls(t, prefix, `./${tarball}`);
});

test('installed from a git URL, it does the same', async (t) => {
  const { source, prefix } = await freshCopy(t);
  const author = ['-c', 'user.name=Editor', '-c', 'user.email=editor@agency.example'];
  await run(source, 'git', 'init');
  await run(source, 'git', 'add', '.');
  await run(source, 'git', ...author, 'commit', '--quiet', '--message=Copy');
  await assertInstalls(t, prefix, `git+${pathToFileURL(source)}`);
});
