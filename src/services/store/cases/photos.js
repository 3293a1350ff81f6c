import { current } from '@reduxjs/toolkit';

/** @import {PayloadAction} from '@reduxjs/toolkit' */
/** @import {Fan} from '../../saving/schema' */

export const photoCases = {
  /** @type {(fan: Fan, action: PayloadAction<Fan['photos'][number]>) => void} */
  photoTaken(fan, { payload: photo }) {
    if (!current(fan).photos.some(({ id }) => id === photo.id)) fan.photos.push(photo);
  },
  /** @type {(fan: Fan, action: PayloadAction<string>) => void} */
  photoDeleted(fan, { payload: photoId }) {
    fan.photos = current(fan).photos.filter(({ id }) => id !== photoId);
  },
  /** @type {(fan: Fan, action: PayloadAction<boolean>) => void} */
  arCoreAnswered(fan, { payload: agreed }) {
    fan.agreedToArCore = agreed;
  },
};
