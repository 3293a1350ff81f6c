import { isPublished } from './story';

/** @import {ListedStory} from './story' */

/** @type {(first: ListedStory, second: ListedStory) => number} */
const newestFirst = ({ publishedAt: first = '' }, { publishedAt: second = '' }) =>
  first === second ? 0 : first < second ? 1 : -1;

/**
 * Newest first, then the undated. Stories of one day keep the editors' order.
 *
 * @type {(stories: ListedStory[], today: string) => ListedStory[]}
 */
export const publishedStories = (stories, today) =>
  stories.filter((story) => isPublished(story, today)).sort(newestFirst);

/**
 * What to read after a story: the next unread one down the list, or else from its top.
 *
 * @type {(listed: ListedStory[], id: string, readIds: Set<string>) => ListedStory | undefined}
 */
export function nextUnread(listed, id, readIds) {
  const place = listed.findIndex((story) => story.id === id);
  /** @param {ListedStory} story */
  const isWaiting = (story) => story.id !== id && story.pageCount > 0 && !readIds.has(story.id);
  return listed.slice(place + 1).find(isWaiting) ?? listed.find(isWaiting);
}
