import fc from 'fast-check';
import { DEADLINE, NEWS, TALENTS, sampleManifest } from '../../test/support/sampleManifest.mjs';
import { colourFromId } from '../utils/colour';
import { ContentError } from './ContentError';
import { parseManifest } from './manifest';
import { NO_CATALOGUE, readCatalogue } from './records';

const read = (changes, previous = NO_CATALOGUE) =>
  readCatalogue(parseManifest(JSON.stringify(sampleManifest(changes))), previous);
const readEntry = (changes) => read({ officialEntries: [{ ...DEADLINE, ...changes }] }).entries[0];
const ids = (records) => records.map(({ id }) => id);

test('a clean entry is read whole', () => {
  expect(readEntry({ note: 'Two each' })).toEqual({
    ...DEADLINE,
    id: 'official:deadline',
    source: 'official',
    utcOffset: 540,
    note: 'Two each',
  });
});

test('a byte-order mark, CRLF and a version in quotes change nothing', () => {
  const body = JSON.stringify(sampleManifest({ contentVersion: ' 1' }), null, 2).replaceAll(
    '\n',
    '\r\n',
  );
  expect(parseManifest(`\uFEFF${body}`)).toEqual(sampleManifest({ utcOffset: 540 }));
});

test.each([
  ['date', '2027/3/1', '2027-03-01'],
  ['date', ' 2027.03.01 ', '2027-03-01'],
  ['date', '２０２７年３月１日', '2027-03-01'],
  ['date', '01 Mar 2027', '2027-03-01'],
  ['date', 'March 1, 2027', '2027-03-01'],
  ['kind', 'ｂｒｏａｄｃａｓｔ', 'broadcast'],
  ['time', '9:05', '09:05'],
  ['time', '09:05:00', '09:05'],
  ['time', '12:30 AM', '00:30'],
  ['time', '7pm', '19:00'],
  ['time', '29:59', '29:59'],
  ['time', '', undefined],
  ['time', null, undefined],
  ['utcOffset', '-05:00', -300],
  ['utcOffset', '+0545', 345],
  ['utcOffset', 'Z', 0],
  ['utcOffset', '', 540],
  ['colorHex', '#f0a', '#FF00AA'],
  ['colorHex', 'FF00AA', '#FF00AA'],
  ['colorHex', 'reddish', '#F2385A'],
  ['kind', 'Release', 'release'],
  ['kind', 'Event Application', 'event_application'],
  ['kind', 'concert', 'other'],
  ['kind', undefined, 'other'],
  ['id', 12, 'official:12'],
  ['id', 'user:1', 'official:user:1'],
  ['title', ` ${'long '.repeat(30)}`, 'long '.repeat(30).trim()],
  ['note', null, undefined],
  ['talentIds', [' a ', 3, null], ['a', '3']],
  ['talentIds', 'a, b', ['a', 'b']],
  ['talentIds', null, []],
  ['source', 'user', 'official'],
  ['venue', 'Dome', undefined],
])('%s %j is read as %j', (field, typed, expected) => {
  expect(readEntry({ [field]: typed })).toHaveProperty('title');
  expect(readEntry({ [field]: typed })[field]).toEqual(expected);
});

test('with no offset anywhere, a time is local', () => {
  expect(read({ utcOffset: null }).entries[0]).toMatchObject({
    time: '12:00',
    utcOffset: undefined,
  });
});

describe('a bad record', () => {
  const before = read();

  test.each([
    { date: '' },
    { date: '03/04/2027' },
    { date: '03-04-2027' },
    { date: '2027-02-30' },
    { date: '2207-03-10' },
    { time: '30:00' },
    { time: 'noon' },
    { utcOffset: 'Tokyo' },
    { title: ' ' },
  ])('with %j is left out, or keeps its last good copy', (fault) => {
    const changes = { officialEntries: [{ ...DEADLINE, ...fault }, NEWS] };
    expect(ids(read(changes).entries)).toEqual(['official:news']);
    expect(read(changes, before).entries).toEqual([before.entries[0], before.entries[2]]);
  });

  test('with no id stops that sync from removing any', () => {
    expect(ids(read({ officialEntries: [null, NEWS] }, before).entries).sort()).toEqual(
      ids(before.entries).sort(),
    );
  });

  test('the first of two equal ids wins', () => {
    const { entries } = read({ officialEntries: [NEWS, { ...DEADLINE, id: ' news ' }] });
    expect(entries).toMatchObject([{ title: NEWS.title }]);
  });

  test('a mistyped colour keeps the last good one, and a missing one comes from the id', () => {
    const colourOf = (colorHex) =>
      read({ talents: [{ ...TALENTS.pink, colorHex }] }, before).talents[0].colorHex;
    expect(colourOf('#FF69B')).toBe('#FF69B4');
    expect(colourOf('')).toBe(colourFromId('pink'));
  });

  test('whatever a field holds, no record is lost and no other changes', () => {
    const fields = fc.constantFrom(
      ...Object.keys(DEADLINE).filter((field) => field !== 'id'),
      'utcOffset',
      'note',
    );
    fc.assert(
      fc.property(fields, fc.jsonValue(), (field, value) => {
        const [, ...others] = sampleManifest().officialEntries;
        const { entries } = read(
          { officialEntries: [{ ...DEADLINE, [field]: value }, ...others] },
          before,
        );
        expect(ids(entries)).toEqual(ids(before.entries));
        expect(entries.slice(1)).toEqual(before.entries.slice(1));
      }),
      { numRuns: 300 },
    );
  });
});

test('anything that is not a manifest is refused with a cause', () => {
  const whole = JSON.stringify(sampleManifest());
  const cutOff = fc.nat(whole.length - 1).map((length) => whole.slice(0, length));
  fc.assert(
    fc.property(fc.oneof(cutOff, fc.json(), fc.string()), (body) => {
      expect(() => parseManifest(body)).toThrow(ContentError);
    }),
  );
});

test('a date that a spreadsheet gave midnight is that date, and any other moment is refused', () => {
  const dates = ['2027-03-01T00:00:00.000Z', '2027/3/1 0:00', '2027-03-01T15:00:00Z'];
  expect(dates.map((date) => readEntry({ date })?.date)).toEqual([
    '2027-03-01',
    '2027-03-01',
    undefined,
  ]);
});

test('a talent’s first outfit is modelUrl, and one with no model is not offered', () => {
  const outfitsOf = (fields) =>
    read({ talents: [{ ...TALENTS.pink, ...fields }] }).talents[0].outfits;
  expect(
    outfitsOf({
      modelUrl: 'a.glb',
      outfits: ['Stage', 'Winter', 'Yukata'],
      outfitModels: { ' yukata': 'b.glb' },
    }),
  ).toEqual([
    { name: 'Stage', modelUrl: 'a.glb' },
    { name: 'Yukata', modelUrl: 'b.glb' },
  ]);
  expect(outfitsOf({ modelUrl: 'a.glb', outfitModels: 7 })).toEqual([
    { name: 'Standard', modelUrl: 'a.glb' },
  ]);
  expect(outfitsOf({ modelUrl: '', outfits: ['Stage'] })).toEqual([]);
});

test('a song names each of its talents once', () => {
  const { songs } = read({ songs: [{ id: 's', title: 'Song', talentIds: ['a', 'b', ' a'] }] });
  expect(songs[0].talentIds).toEqual(['a', 'b']);
});
