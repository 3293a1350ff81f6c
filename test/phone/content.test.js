import { NEWS, sampleManifest } from '../support/sampleManifest.mjs';
import {
  alarmTheDeadline,
  button,
  disk,
  launch,
  leaveAndReturn,
  network,
  onboard,
  press,
  publish,
  relaunch,
  ringTimes,
  screen,
  wait,
} from './phone';

const newer = (changes) =>
  JSON.stringify(sampleManifest({ contentVersion: 2, officialEntries: [], ...changes }));

async function expectCalendar(day) {
  await press(/^Calendar/);
  expect(button(day)).toBeOnTheScreen();
  await press('Back');
}

const spoil = (pattern) =>
  Object.keys(disk.files())
    .filter((path) => pattern.test(path))
    .forEach((path) => disk.setFile(path, '{"cut'));

describe('with no cache', () => {
  test('offline, it asks to connect once, and Retry goes on', async () => {
    network.replyWith('offline');
    await launch();
    expect(screen.getByText('Connect once to download content')).toBeOnTheScreen();
    network.publish(sampleManifest());
    await press('Retry');
    expect(button('Momo')).toBeOnTheScreen();
  });

  test('it shows progress, and gives up after 15 seconds', async () => {
    network.replyWith({ body: 'x'.repeat(50), length: 100 });
    await launch();
    await wait(14_000);
    expect(screen.getByRole('progressbar').props['aria-valuenow']).toBe(48);
    await wait(1000);
    expect(screen.getByText('The download took over 15 seconds.')).toBeOnTheScreen();
  });
});

describe('with a cache', () => {
  beforeEach(() => onboard());

  test('acceptance 11: it opens offline, with the calendar and the talents', async () => {
    network.replyWith('offline');
    await relaunch();
    await expectCalendar('Tuesday 9 March 2027, 2 entries');
    await press(/^Favourite/);
    expect(button('Yoru')).toBeOnTheScreen();
  });

  test('Home does not wait for the network', async () => {
    network.replyWith('hang');
    await relaunch();
    expect(button(/^Calendar/)).toBeOnTheScreen();
  });

  test('unchanged content costs one 304', async () => {
    await relaunch();
    expect(network.requests().map(({ status }) => status)).toEqual([200, 304]);
  });

  test.each([1, 0])('version %i is not applied over version 1', async (contentVersion) => {
    await publish({ contentVersion, officialEntries: [] });
    await expectCalendar('Tuesday 9 March 2027, 2 entries');
  });

  test.each([
    ['a timeout', 'hang', /over 15 seconds/],
    ['a 403', { status: 403, body: '<Error/>' }, /error 403/],
    ['a login page', { body: '<!doctype html><title>Wi-Fi</title>' }, /sign in/],
    ['cut-off JSON', { body: newer().slice(0, -9) }, /cut off/],
    ['no usable talent', { body: newer({ talents: [{ id: 'x' }] }) }, /no usable talent/],
    ['a missing list', { body: newer({ songs: undefined }) }, /no songs list/],
    ['an unreadable agency zone', { body: newer({ utcOffset: 'JST' }) }, /utcOffset/],
    ['65 MB', { body: '{', length: 65 * 2 ** 20 }, /over 64 MB/],
  ])('%s keeps the cache and the alarms, and Settings says why', async (_case, reply, cause) => {
    await alarmTheDeadline();
    network.replyWith(reply);
    await leaveAndReturn();
    if (reply === 'hang') await wait(15_000);
    await expectCalendar('Tuesday 9 March 2027, 2 entries');
    expect(ringTimes()).toHaveLength(1);
    await press(/^Settings/);
    expect(screen.getByText(/^Last checked Mon 1 Mar 2027, 12:00/)).toBeOnTheScreen();
    expect(screen.getByText(/^That check failed/)).toHaveTextContent(cause);
  });

  test('a sync cut short at any write leaves the old content or the new, whole', async () => {
    const officialEntries = [NEWS, { ...NEWS, id: 'april', date: '2027-04-20' }];
    const seen = new Set();
    for (let writes = 0; !seen.has('new'); writes++) {
      disk.stopAfter(writes);
      await publish({ contentVersion: 2, officialEntries });
      disk.stopAfter(Infinity);
      network.replyWith('offline');
      await relaunch();
      await press(/^Calendar/);
      const isOld = screen.queryByLabelText('Tuesday 9 March 2027, 2 entries') !== null;
      expect(button('Saturday 20 March 2027, 1 entry')).toBeOnTheScreen();
      await press('Next month');
      expect(
        button(`Tuesday 20 April 2027, ${isOld ? 'no entries' : '1 entry'}`),
      ).toBeOnTheScreen();
      await press('Back');
      seen.add(isOld ? 'old' : 'new');
      expect(writes).toBeLessThan(40);
    }
    expect([...seen]).toEqual(['old', 'new']);
  });

  test('a damaged part is fetched again, and cancels no alarm meanwhile', async () => {
    await alarmTheDeadline();
    spoil(/2027-03/);
    network.replyWith('offline');
    await relaunch();
    await press(/^Calendar/);
    expect(screen.getByText('Connect to download official dates')).toBeOnTheScreen();
    expect(ringTimes()).toHaveLength(1);
    network.publish(sampleManifest());
    await press('Retry');
    expect(button('Tuesday 9 March 2027, 2 entries')).toBeOnTheScreen();
  });

  test('with the whole cache lost, the fan’s own data still opens offline', async () => {
    await alarmTheDeadline();
    spoil(/./);
    network.replyWith('offline');
    await relaunch();
    await expectCalendar('Tuesday 9 March 2027, 1 entry');
    expect(ringTimes()).toHaveLength(1);
  });
});
