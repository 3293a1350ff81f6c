// The fan's data as rows of storage: one head, and each list in pages, because Android can't read
// back a row above about 2 MB.
import * as v from 'valibot';
import { NO_FAN } from '../store/fanSlice';
import { FORMAT_VERSION, migrate } from './migrations';
import { fanSchema } from './schema';

/** @import {FanData} from './schema' */

/** @typedef {Record<string, string | null>} Rows */

export const HEAD_ROW = 'head';
const PAGE_SIZE = 50;

const headSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  pages: v.record(v.string(), v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100_000))),
  fields: v.record(v.string(), v.unknown()),
});

/** The data was written by a later release, which alone knows how to read it. */
export class NewerDataError extends Error {}

/**
 * @param {FanData} fan
 * @param {string} stamp Differs on each write, so that another tab can tell by the head alone.
 * @returns {Record<string, string>}
 */
export function toRows(fan, stamp) {
  /** @type {v.InferOutput<typeof headSchema>} */
  const head = { version: FORMAT_VERSION, pages: {}, fields: {} };
  /** @type {Record<string, string>} */
  const rows = {};
  for (const [name, value] of Object.entries(fan)) {
    if (!Array.isArray(value)) {
      head.fields[name] = value;
      continue;
    }
    head.pages[name] = Math.ceil(value.length / PAGE_SIZE);
    for (let page = 0; page < head.pages[name]; page++) {
      rows[`${name}.${page}`] = JSON.stringify(
        value.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE),
      );
    }
  }
  return { ...rows, [HEAD_ROW]: JSON.stringify({ ...head, stamp }) };
}

/**
 * @param {Rows} rows
 * @returns {FanData}
 * @throws When any part is missing, damaged or newer. Nothing is ever replaced by a default.
 */
export function fromRows(rows) {
  if (Object.keys(rows).length === 0) return NO_FAN;
  /** @param {string} name */
  const parseRow = (name) => JSON.parse(rows[name] ?? '');
  const head = parseRow(HEAD_ROW);
  if (head?.version > FORMAT_VERSION) throw new NewerDataError();
  const { version, pages, fields } = v.parse(headSchema, head);
  const lists = Object.entries(pages).map(([name, length]) => [
    name,
    Array.from({ length }, (_, page) => parseRow(`${name}.${page}`)).flat(),
  ]);
  return v.parse(fanSchema, migrate({ ...fields, ...Object.fromEntries(lists) }, version));
}
