import { build } from 'vite';
import { inProject } from './project.mjs';

/**
 * @param {string} outDir Receives the browser build.
 * @param {import('vite').BuildOptions} [options]
 */
export const buildApp = (outDir, options) =>
  build({
    configFile: inProject('web/vite.config.mjs'),
    logLevel: 'error',
    build: { outDir, ...options },
  });
