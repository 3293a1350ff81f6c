/** Content could not be had. The message names the cause in words for a fan. */
export class ContentError extends Error {}
