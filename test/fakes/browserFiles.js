// A browser's fetch and Cache Storage, in front of the same bucket as the phone's downloader.
import { requestAsset } from './network';

async function fetch(url, { signal, credentials, referrerPolicy }) {
  const reply = requestAsset(url, {
    cookie: credentials !== 'omit',
    referer: referrerPolicy !== 'no-referrer',
  });
  if (!reply) throw new TypeError('Failed to fetch');
  const { status, body, length, etag, ending } = reply;
  const stream = new ReadableStream({
    start(controller) {
      signal.addEventListener('abort', () => controller.error(signal.reason));
      controller.enqueue(new Uint8Array(body));
    },
    pull(controller) {
      if (ending === 'silence') return;
      if (ending === 'broken' || body.length < length) controller.error(new TypeError('Cut off'));
      else controller.close();
    },
  });
  const headers = { ETag: etag, ...(length >= 0 && { 'Content-Length': length }) };
  return new Response(stream, { status, headers });
}

/** Returns what is stored, by key. */
export function installBrowserFiles() {
  const stored = new Map();
  const cache = {
    put: async (key, response) => void stored.set(key, await response.blob()),
    match: async (key) => stored.get(key) && new Response(stored.get(key)),
    delete: async (key) => stored.delete(key),
    keys: async () => [...stored.keys()].map((key) => ({ url: `http://localhost${key}` })),
  };
  Object.assign(globalThis, {
    fetch,
    caches: { open: async () => cache },
    location: { href: 'http://localhost:4173/stories' },
  });
  return stored;
}
