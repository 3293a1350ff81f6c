import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { launchChunks, quickStart } from './fastLaunch.mjs';
import { reactNativePlugins } from './plugins.mjs';

const contentUrl = process.env.CONTENT_URL ?? '';
if (contentUrl && !/^(https?:\/\/|\/).*\.json$/.test(contentUrl)) {
  throw new Error(`CONTENT_URL must be the manifest's address, ending in .json: ${contentUrl}`);
}

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  define: { 'process.env.CONTENT_URL': JSON.stringify(contentUrl) },
  build: { outDir: '../dist/web', emptyOutDir: true, chunkSizeWarningLimit: 1000 },
  worker: { format: 'es' },
  plugins: [
    quickStart(),
    reactNativePlugins(),
    launchChunks(),
    VitePWA({
      injectRegister: 'inline',
      manifest: {
        name: 'Idol Fan Companion',
        short_name: 'Idol Fan',
        theme_color: '#5b3fd6',
        background_color: '#5b3fd6',
        icons: [192, 512].map((size) => ({
          src: `/icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
        })),
      },
      workbox: {
        globPatterns: ['**/*.{html,js,css,woff2,svg,png}'],
        navigateFallbackDenylist: [/^\/content\//],
        importScripts: ['notification-tap.js'],
        // The first visit can then go offline at once. An update waits until every tab has closed.
        clientsClaim: true,
        inlineWorkboxRuntime: true,
      },
    }),
  ],
});
