import { posix } from 'node:path';
import { Platform } from 'react-native';
import { CachesDirectoryPath, readFile } from './fs';

const fresh = () => ({ offers: [], cancels: false });
const state = (globalThis.fakeShareSheet ??= fresh());

async function open({ url, type, failOnCancel = true, ...others }) {
  // Android's file provider serves nothing but the cache folder.
  const root = Platform.OS === 'android' ? CachesDirectoryPath : '';
  if (!url.startsWith(`file://${root}/`)) throw new Error(`Can't share ${url}`);
  if (Object.keys(others).length > 0) throw new Error(`Unexpected ${Object.keys(others)}`);
  const path = url.slice('file://'.length);
  state.offers.push({ name: posix.basename(path), type, picture: await readFile(path) });
  if (state.cancels && failOnCancel) throw new Error('User did not share');
  return { success: !state.cancels, message: '' };
}

export default { open };

export const control = {
  reset() {
    Object.assign(state, fresh());
  },
  cancel() {
    state.cancels = true;
  },
  offers: () => [...state.offers],
};
