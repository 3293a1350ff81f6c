import path from 'node:path';

/** @param {string[]} parts */
export const inProject = (...parts) => path.join(import.meta.dirname, '..', ...parts);
