// An editor at a terminal, with a folder of their own and a part of the bucket.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, request as forward } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BUCKET, awsSettings } from './s3.mjs';

export const COMMAND = path.resolve('dist/cli/index.mjs');

/** Starts the built command. `done` gives its exit code and all that it printed. */
export function startCommand(words, env, nodeOptions = []) {
  const child = spawn(process.execPath, [...nodeOptions, COMMAND, ...words], { env });
  let output = '';
  const heard = new EventTarget();
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (more) => {
      output += more;
      if (output.includes('[y/N]')) heard.dispatchEvent(new Event('question'));
    });
  }
  const done = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, done, asked: Promise.race([once(heard, 'question'), done]) };
}

export async function writeFolder(folder, manifest, files = {}) {
  const all = { ...files, 'manifest.json': JSON.stringify(manifest) };
  for (const [name, body] of Object.entries(all)) {
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
    await writeFile(path.join(folder, name), body);
  }
}

/** The network between editors and the bucket. It lists writes, and `mayPass` can hold or cut one. */
export async function openLine(endpoint) {
  const line = { writes: [], mayPass: async () => true };
  const server = createServer(async (request, response) => {
    const { method, headers, url } = request;
    if (method !== 'GET' && method !== 'HEAD') {
      const write = { key: url.split('?')[0], bytes: Number(headers['content-length']) };
      if (!(await line.mayPass(write))) return request.destroy();
      line.writes.push(write);
    }
    const onward = forward(endpoint + url, { method, headers }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    );
    request.pipe(onward).on('error', () => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  line.endpoint = `http://127.0.0.1:${server.address().port}`;
  line.close = () => server.close().closeAllConnections();
  return line;
}

export async function setUpEditor(t, s3) {
  const prefix = randomUUID();
  const home = await mkdtemp(path.join(tmpdir(), 'idol-editor-'));
  const line = await openLine(s3.endpoint);
  t.after(line.close);
  t.after(() => rm(home, { recursive: true }));
  const manifestUrl = `${s3.endpoint}/${BUCKET}/${prefix}/content/manifest.json`;

  function start(folder, { flags = ['--yes'], env, bucket = BUCKET } = {}) {
    const words = ['publish', folder, `s3://${bucket}/${prefix}`, ...flags];
    const run = startCommand(words, { ...awsSettings(line.endpoint), ...env });
    t.after(() => run.child.kill());
    return run;
  }

  return {
    line,
    manifestUrl,
    start,
    async folder(manifest, files) {
      const folder = await mkdtemp(path.join(home, 'content-'));
      await writeFolder(folder, manifest, files);
      return folder;
    },
    /** Runs to the end. `writes` are the keys that this run sent, in order. */
    async publish(folder, { answer, ...options } = {}) {
      const before = line.writes.length;
      const { child, done } = start(folder, options);
      child.stdin.end(answer);
      const result = await done;
      const writes = line.writes.slice(before).map(({ key }) => key.split(`${prefix}/`)[1]);
      return { ...result, writes };
    },
    /** As a fan gets it, with no credentials. */
    live: async () => (await fetch(manifestUrl)).json(),
    download: (reference) => fetch(new URL(reference, manifestUrl)),
    async keys() {
      const { Contents = [] } = await s3.client.listObjectsV2({
        Bucket: BUCKET,
        Prefix: `${prefix}/`,
      });
      return Contents.map(({ Key }) => Key.slice(prefix.length + 1));
    },
  };
}
