// Single manifest values, read the way editors type them.
import { colord } from 'colord';
import moment from 'moment';
import * as v from 'valibot';
import { KINDS } from '../utils/calendar/entry';
import { isCalendarDate, twoDigits } from '../utils/dates';

/** @param {unknown} value */
export const isBlank = (value) =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '');

/** Entries and talents are copied into the fan's data, where Android can't read a huge row. */
const MAX_TEXT_LENGTH = 10_000;

export const text = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform((value) => String(value).trim()),
  v.nonEmpty(),
  v.maxLength(MAX_TEXT_LENGTH),
);

/**
 * A field that may be missing, `null` or `""`.
 *
 * @template T
 * @param {v.GenericSchema<any, T>} schema
 */
export const optional = (schema) =>
  v.optional(
    v.pipe(
      v.unknown(),
      v.transform((value) => (isBlank(value) ? undefined : value)),
      v.optional(schema),
    ),
  );

/**
 * A field too minor to lose its record over: unreadable counts as missing.
 *
 * @template T
 * @param {v.GenericSchema<any, T>} schema
 */
export const minor = (schema) => v.fallback(optional(schema), undefined);

/**
 * Text that must match a pattern, whatever its letter case or character width.
 *
 * @template T
 * @param {RegExp} pattern
 * @param {(parts: string[]) => T} convert
 */
const spelled = (pattern, convert) =>
  v.pipe(
    text,
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const match = pattern.exec(dataset.value.normalize('NFKC').toLowerCase());
      if (match) return convert(match.slice(1));
      addIssue();
      return NEVER;
    }),
  );

export const wholeNumber = v.pipe(
  spelled(/^(-?\d+)$/, ([digits]) => Number(digits)),
  v.safeInteger(),
);

export const flag = v.union([
  v.boolean(),
  spelled(/^(?:true|yes|y|1)$/, () => true),
  spelled(/^(?:false|no|n|0)$/, () => false),
]);

const MONTH_NAME_FORMATS = ['D MMM YYYY', 'D MMMM YYYY', 'MMM D YYYY', 'MMMM D YYYY'];

/** Numbers must have the year first, since 03/04/2027 could be either month. Spreadsheets add midnight. */
export const date = v.pipe(
  v.union([
    spelled(
      /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)日?(?:[t ]0?0:00(?::00(?:\.0+)?)?z?)?$/,
      ([year, month, day]) => `${year}-${twoDigits(month)}-${twoDigits(day)}`,
    ),
    spelled(/^0?(\w+)[ -]0?(\w+),?[ -](\d{4})$/, (parts) =>
      moment.utc(parts.join(' '), MONTH_NAME_FORMATS, true).format('YYYY-MM-DD'),
    ),
  ]),
  v.check(isCalendarDate),
);

export const time = v.union([
  spelled(
    /^([0-2]?\d):([0-5]\d)(?::[0-5]\d)?$/,
    ([hour, minute]) => `${twoDigits(hour)}:${minute}`,
  ),
  spelled(
    /^(0?[1-9]|1[0-2])(?::([0-5]\d))? ?([ap])\.?m\.?$/,
    ([hour, minute = '00', half]) =>
      `${twoDigits((Number(hour) % 12) + (half === 'p' ? 12 : 0))}:${minute}`,
  ),
]);

/** Gives minutes east of UTC. */
export const utcOffset = v.union([
  spelled(/^(?:z|utc|gmt)$/, () => 0),
  spelled(
    /^(?:utc|gmt)? ?([-−+])(0?\d|1[0-4])(?::?([0-5]\d))?$/,
    ([sign, hours, minutes = '0']) => {
      const size = Number(hours) * 60 + Number(minutes);
      return sign === '+' ? size : 0 - size;
    },
  ),
]);

export const colour = spelled(/^#?([\da-f]{3}|[\da-f]{6})$/, ([digits]) =>
  colord(`#${digits}`).toHex().toUpperCase(),
);

export const kind = v.fallback(
  v.pipe(
    text,
    v.transform((value) =>
      value
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[^a-z]/g, ''),
    ),
    v.transform((letters) => KINDS.find((known) => known.replace('_', '') === letters) ?? 'other'),
  ),
  'other',
);

/** A list, or ids separated by commas. Unreadable ids are left out. */
export const idList = v.fallback(
  v.pipe(
    v.union([
      v.array(v.unknown()),
      v.pipe(
        text,
        v.transform((ids) => ids.split(',')),
      ),
    ]),
    v.transform((ids) =>
      ids.map((id) => v.parse(minor(text), id)).filter((id) => id !== undefined),
    ),
    v.check((ids) => ids.join().length <= 10 * MAX_TEXT_LENGTH),
  ),
  () => [],
);
