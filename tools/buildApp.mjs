import { build } from 'vite';
import { inProject } from './project.mjs';

/** @param {string} outDir Receives the browser build. */
export const buildApp = (outDir) =>
  build({ configFile: inProject('web/vite.config.mjs'), logLevel: 'error', build: { outDir } });
