import { Platform } from 'react-native';
import { AsyncStorageError } from '../../node_modules/@react-native-async-storage/async-storage/src/AsyncStorageError';

export { AsyncStorageError };

/** The size of Android's cursor window. A larger row can be written, and never read. */
const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

const fresh = () => ({ databases: new Map(), failsReads: false, failsWrites: false });
const state = (globalThis.fakeAsyncStorage ??= fresh());

const sqliteError = (message) =>
  AsyncStorageError.jsError(message, AsyncStorageError.Type.SqliteStorageError);

function rowsOf(name) {
  if (!state.databases.has(name)) state.databases.set(name, new Map());
  return state.databases.get(name);
}

function expectStrings(values) {
  if (values.some((value) => typeof value !== 'string')) {
    throw AsyncStorageError.nativeError(new Error('Keys and values must be strings'));
  }
}

export function createAsyncStorage(name) {
  expectStrings([name]);

  function readable() {
    if (state.failsReads) throw sqliteError('disk I/O error');
    return rowsOf(name);
  }

  function writable() {
    if (state.failsWrites) throw sqliteError('database or disk is full');
    return rowsOf(name);
  }

  async function getMany(keys) {
    expectStrings(keys);
    const rows = readable();
    const entries = keys.map((key) => [key, rows.get(key) ?? null]);
    const isTooBig = ([, value]) => Buffer.byteLength(value ?? '') > ANDROID_ROW_LIMIT;
    if (Platform.OS === 'android' && entries.some(isTooBig)) {
      throw sqliteError('Row too big to fit into CursorWindow');
    }
    return Object.fromEntries(entries);
  }

  async function setMany(entries) {
    expectStrings(Object.values(entries));
    const rows = writable();
    Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
  }

  async function removeMany(keys) {
    expectStrings(keys);
    const rows = writable();
    keys.forEach((key) => rows.delete(key));
  }

  return {
    getMany,
    setMany,
    removeMany,
    getItem: async (key) => (await getMany([key]))[key],
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: (key) => removeMany([key]),
    getAllKeys: async () => [...readable().keys()],
    clear: async () => writable().clear(),
  };
}

export const control = {
  reset() {
    Object.assign(state, fresh());
  },
  failReads(fails = true) {
    state.failsReads = fails;
  },
  failWrites(fails = true) {
    state.failsWrites = fails;
  },
  /** A database's raw rows, as an object. */
  rows: (name) => Object.fromEntries(rowsOf(name)),
  /** Adds or replaces raw rows. */
  setRows(name, rows) {
    Object.entries(rows).forEach(([key, value]) => rowsOf(name).set(key, value));
  },
};
