import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { contentSource } from './contentSource';
import { files } from './files';
import { notifications } from './notifications';
import { protectStorage } from './protectStorage';
import { tabs } from './tabs';

/** @type {import('./types').Platform} */
export const platform = {
  storage: createAsyncStorage('fan'),
  protectStorage,
  files,
  notifications,
  tabs,
  contentSource,
};
