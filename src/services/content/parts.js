import { contentActions } from '../store/contentSlice';

/** @import {Thunk} from '../store/createStore' */

/** @type {() => Thunk} Checks for new content. The code for that is not needed to launch. */
export const refreshContent = () => async (dispatch) => {
  const { syncContent } = await import('./sync');
  await dispatch(syncContent());
};

/** @type {() => Thunk} Picks up a revision that a sync, here or in another tab, has written. */
export const rereadHead =
  () =>
  async (dispatch, _getState, { cache }) => {
    const head = await cache.readHead();
    if (head) dispatch(contentActions.headRead(head));
  };

/** @type {(name: string) => Thunk} */
export const loadPart =
  (name) =>
  async (dispatch, getState, { cache }) => {
    const { head, parts } = getState().content;
    if (!head || parts[name]?.revision === head.revision) return;
    try {
      const value = await cache.readPart(head, name);
      dispatch(contentActions.partLoaded({ name, revision: head.revision, value }));
    } catch {
      await dispatch(rereadHead());
      const { content } = getState();
      // A part that went with its revision is not damage.
      if (content.head !== head || content.damaged) return;
      dispatch(contentActions.damageFound());
      await dispatch(refreshContent());
    }
  };
