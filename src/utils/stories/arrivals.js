/** @import {StoryDetails} from './story' */

/** @typedef {Record<string, string[]>} Arrivals The ids of the stories that are new on each date. */

/**
 * A story arrives on the day that a sync brings it, or on its own date if that is later. What the
 * first sync brings is not news.
 *
 * @param {StoryDetails[]} stories
 * @param {{stories: StoryDetails[], arrivals: Arrivals} | null} before Null at the first sync.
 * @param {string} today
 * @returns {Arrivals}
 */
export function listArrivals(stories, before, today) {
  const knownDates = new Map(before?.stories.map(({ id, publishedAt = '' }) => [id, publishedAt]));
  const cameToday = new Set(before?.arrivals[today]);
  /** @type {Arrivals} */
  const arrivals = {};
  for (const { id, publishedAt = '' } of stories) {
    const knownDate = knownDates.get(id);
    const wasUnseen = knownDate === undefined || knownDate > today;
    if (publishedAt > today) (arrivals[publishedAt] ??= []).push(id);
    else if (before && (wasUnseen || cameToday.has(id))) (arrivals[today] ??= []).push(id);
  }
  return arrivals;
}
