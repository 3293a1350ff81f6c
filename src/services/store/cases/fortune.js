import { withReading } from '../../../utils/fortune/history';

/** @import {PayloadAction} from '@reduxjs/toolkit' */
/** @import {Reading} from '../../../utils/fortune/history' */
/** @import {Fan} from '../../saving/schema' */

export const fortuneCases = {
  /** @type {(fan: Fan, action: PayloadAction<Reading>) => void} */
  fortuneRevealed(fan, { payload: reading }) {
    fan.fortunes = withReading(fan.fortunes, reading);
  },
};
