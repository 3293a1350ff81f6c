// Content on disk, in parts: the roster and one file for each month. A small head names the
// current revision's parts and is written last, so a sync applies whole or not at all.
import { nanoid } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { possibleMonths } from '../../utils/calendar/entry';

/** @import {Catalogue} from '../../api/records' */
/** @import {Entry} from '../../utils/calendar/entry' */

export const ROSTER = 'roster';
const HEAD_FILE = 'head.json';

/** Raise it when parts change shape. A cache in another format is fetched again. */
const FORMAT = 1;

const headSchema = v.object({
  format: v.literal(FORMAT),
  manifestUrl: v.string(),
  revision: v.string(),
  contentVersion: v.number(),
  etag: v.nullable(v.string()),
  lastSyncAt: v.number(),
  months: v.array(v.string()),
});

/** @typedef {v.InferOutput<typeof headSchema>} Head */
/** @typedef {ReturnType<typeof createContentCache>} ContentCache */

/** @type {(revision: string, part: string) => string} */
const fileOf = (revision, part) => `part-${revision}-${part}.json`;

/** @param {Entry[]} entries */
function splitByMonth(entries) {
  /** @type {Record<string, Entry[]>} */
  const months = {};
  for (const entry of entries) {
    for (const month of possibleMonths(entry)) (months[month] ??= []).push(entry);
  }
  return months;
}

/** @param {import('../platform/types').Platform} platform */
export function createContentCache({ files, contentSource: { manifestUrl } }) {
  /** @param {string} name */
  const readJson = async (name) => JSON.parse((await files.read(name)) ?? '');

  /** @type {(head: Head, part: string) => Promise<any>} Rejects if it is missing or damaged. */
  const readPart = (head, part) => readJson(fileOf(head.revision, part));

  /** @param {Head} head */
  const writeHead = (head) => files.write(HEAD_FILE, JSON.stringify(head));

  /** @param {string} revision */
  async function removeAllBut(revision) {
    const stale = (await files.list()).filter(
      (name) => name.startsWith('part-') && !name.startsWith(`part-${revision}-`),
    );
    await Promise.all(stale.map((name) => files.remove(name)));
  }

  return {
    readPart,
    writeHead,

    /** @returns {Promise<Head | null>} Null when there is no cache that can be used. */
    async readHead() {
      const head = await readJson(HEAD_FILE).catch(() => null);
      return v.is(headSchema, head) && head.manifestUrl === manifestUrl ? head : null;
    },

    /** @type {(head: Head, months: string[]) => Promise<Entry[]>} */
    async readEntries(head, months) {
      const present = head.months.filter((month) => months.includes(month));
      return (await Promise.all(present.map((month) => readPart(head, month)))).flat();
    },

    /**
     * @param {Catalogue} catalogue
     * @param {Pick<Head, 'contentVersion' | 'etag' | 'lastSyncAt'>} details
     */
    async replace({ entries, ...roster }, details) {
      const revision = nanoid(10);
      const months = splitByMonth(entries);
      await Promise.all(
        Object.entries({ ...months, [ROSTER]: roster }).map(([part, value]) =>
          files.write(fileOf(revision, part), JSON.stringify(value)),
        ),
      );
      await writeHead({
        ...details,
        format: FORMAT,
        manifestUrl,
        revision,
        months: Object.keys(months).sort(),
      });
      // Whatever is left behind goes with the next revision.
      await removeAllBut(revision).catch(() => {});
    },
  };
}
