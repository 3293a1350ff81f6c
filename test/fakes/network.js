// React Native's XMLHttpRequest in front of a bucket. The real axios runs over it.
import { createHash } from 'node:crypto';

const MANIFEST_URL = 'http://localhost:4173/content/manifest.json';
const ALLOWED_HEADERS = ['accept', 'cache-control', 'if-none-match'];

const fresh = () => ({ reply: 'offline', requests: [], faults: [] });
let state = fresh();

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

export const control = {
  reset: () => void (state = fresh()),
  publish: (manifest) => void (state.reply = { body: JSON.stringify(manifest) }),
  /** 'offline', 'hang', or `{status, body, length}`. A body short of its length never ends. */
  replyWith: (reply) => void (state.reply = reply),
  requests: () => state.requests,
  /** Requests that were anything but a bare GET of the manifest. */
  faults: () => state.faults,
};
