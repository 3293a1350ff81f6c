import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { contentReducer } from './contentSlice';
import { deviceReducer } from './deviceSlice';
import { fanReducer } from './fanSlice';

/**
 * @typedef {object} Services What thunks work with.
 * @property {import('../platform/types').Platform} platform
 * @property {import('../saving/saver').Saver} saver
 * @property {import('../content/cache').ContentCache} cache
 */

/** @typedef {ReturnType<typeof reducer>} State */
/** @typedef {ReturnType<typeof createStore>} Store */

/**
 * @template [Result=Promise<void>]
 * @typedef {import('@reduxjs/toolkit').ThunkAction<Result, State, Services, import('@reduxjs/toolkit').UnknownAction>} Thunk
 */

const reducer = combineReducers({
  fan: fanReducer,
  content: contentReducer,
  device: deviceReducer,
});

/**
 * @param {State} preloadedState
 * @param {Services} services
 */
export const createStore = (preloadedState, services) =>
  configureStore({
    reducer,
    preloadedState,
    // The fan's data is not offered to browser extensions.
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // These development checks walk the whole catalogue on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(services.saver.middleware),
  });
