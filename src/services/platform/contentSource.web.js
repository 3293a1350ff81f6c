/** @type {import('./types').Platform['contentSource']} */
export const contentSource = {
  manifestUrl: process.env.CONTENT_URL || '/content/manifest.json',
  // XMLHttpRequest can't leave out its own origin's cookies; fetch can.
  request: { adapter: 'fetch', fetchOptions: { cache: 'no-store' } },
};
