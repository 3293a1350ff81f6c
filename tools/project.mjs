import path from 'node:path';

/** @param {string} relative */
export const inProject = (relative) => path.join(import.meta.dirname, '..', relative);
