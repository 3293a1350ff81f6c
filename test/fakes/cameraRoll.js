import { posix } from 'node:path';
import { Platform } from 'react-native';
import { readFile } from './fs';
import { storage } from './permissions';

const fresh = () => ({ photos: [], access: 'allow', isFull: false });
const state = (globalThis.fakeAlbum ??= fresh());

/** React Native gives a rejection its own domain unless an NSError came with it. */
const failure = (code, domain = 'RCTErrorDomain') =>
  Object.assign(new Error(code), { code }, Platform.OS === 'ios' && { domain });

export const CameraRoll = {
  async saveAsset(uri, { type, ...others }) {
    if (!uri.startsWith('file:///') || type !== 'photo' || Object.keys(others).length > 0) {
      throw new Error('Only a local photo can be added, and to no album of its own');
    }
    const isIos = Platform.OS === 'ios';
    if (isIos && state.access === 'refuse') throw failure('E_PHOTO_LIBRARY_AUTH_DENIED');
    if (!isIos && Platform.Version < 29 && !storage.isAllowed()) throw failure('EUNSPECIFIED');
    if (state.isFull) throw failure('E_UNABLE_TO_SAVE', 'PHPhotosErrorDomain');
    const path = uri.slice('file://'.length);
    state.photos.push({ name: posix.basename(path), picture: await readFile(path) });
    // With add-only access, iOS can't read back what it has just saved.
    if (isIos) throw failure('E_UNABLE_TO_SAVE');
    return { node: { image: { uri: `content://media/external/images/${state.photos.length}` } } };
  },
};

export const control = {
  reset() {
    Object.assign(state, fresh());
  },
  /** Android 10 and later never ask. */
  refuseAccess() {
    state.access = 'refuse';
    storage.answerPromptWith('refuse');
  },
  fill(isFull = true) {
    state.isFull = isFull;
  },
  photos: () => [...state.photos],
};
