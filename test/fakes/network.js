// React Native's XMLHttpRequest in front of a bucket. The real axios runs over it.
import { createHash } from 'node:crypto';

const MANIFEST_URL = 'http://localhost:4173/content/manifest.json';
const ALLOWED_HEADERS = ['accept', 'cache-control', 'if-none-match'];

const fresh = () => ({
  reply: 'offline',
  requests: [],
  faults: [],
  assets: new Map(),
  downloads: [],
});
const state = (globalThis.fakeNetwork ??= fresh());

function answer(headers) {
  const { status = 200, body, length = body.length } = state.reply;
  const etag = `"${createHash('md5').update(body).digest('hex')}"`;
  const unchanged = status === 200 && headers['if-none-match'] === etag;
  return unchanged ? { status: 304, body: '', length: 0, etag } : { status, body, length, etag };
}

export class FakeXMLHttpRequest {
  // React Native sends cookies unless told not to.
  withCredentials = true;
  onloadend = null;
  headers = {};
  progressListeners = [];

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }

  addEventListener(type, listener) {
    if (type === 'progress') this.progressListeners.push(listener);
  }

  removeEventListener() {}

  getAllResponseHeaders() {
    return `ETag: ${this.etag}`;
  }

  abort() {
    this.aborted = true;
    this.onabort?.();
  }

  async send(body) {
    const { method, url, headers, withCredentials } = this;
    const request = { method, url, headers };
    state.requests.push(request);
    const strange = Object.keys(headers).filter((name) => !ALLOWED_HEADERS.includes(name));
    if (method !== 'GET' || url !== MANIFEST_URL || body || withCredentials || strange.length) {
      state.faults.push({ ...request, body, withCredentials });
    }
    await null;
    if (state.reply === 'hang') return;
    if (state.reply === 'offline') return this.onerror({});

    const { status, body: text, length, etag } = answer(headers);
    request.status = status;
    const progress = { loaded: text.length, total: length, lengthComputable: true };
    this.progressListeners.forEach((listener) => listener(progress));
    if (this.aborted || text.length < length) return;
    Object.assign(this, { status, responseText: text, etag });
    this.onloadend();
  }
}

/**
 * The bucket's side of a file download. Null when offline.
 *
 * @returns {{status: number, body: Buffer, length: number, etag: string, ending: string} | null}
 */
export function requestAsset(url, headers = {}) {
  state.downloads.push(url);
  if (Object.values(headers).some(Boolean)) state.faults.push({ url, headers });
  if (state.reply === 'offline') return null;
  const asset = state.assets.get(url) ?? { status: 403, body: '<Error>AccessDenied</Error>' };
  const body = Buffer.from(asset.body);
  const etag = `"${createHash('md5').update(body).digest('hex')}"`;
  return { status: 200, length: body.length, ending: 'whole', etag, ...asset, body };
}

export const control = {
  reset: () => void Object.assign(state, fresh()),
  publish: (manifest) => void (state.reply = { body: JSON.stringify(manifest) }),
  /** 'offline', 'hang', or `{status, body, length}`. A body short of its length never ends. */
  replyWith: (reply) => void (state.reply = reply),
  /**
   * A file beside the manifest: `{body, status, length, ending}`. A length of -1 is unknown. After
   * the body, the ending is 'whole', 'broken' or 'silence'.
   */
  host: (path, asset) => void state.assets.set(new URL(path, MANIFEST_URL).href, asset),
  /** The file name in each request for an asset. */
  downloads: () => state.downloads.map((url) => url.split('/').at(-1)),
  requests: () => state.requests,
  /** Requests that were anything but a bare GET of the manifest or an asset. */
  faults: () => state.faults,
};
