/**
 * @typedef {object} Song
 * @property {string} id
 * @property {string} title
 * @property {string} [reading] The title in kana.
 * @property {string} [unitId]
 * @property {string[]} talentIds
 * @property {string} [releaseDate]
 * @property {string} [shopUrl] As published, so not yet known to be safe.
 * @property {string} [streamLinkUrl]
 */

export {};
