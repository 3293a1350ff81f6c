import {
  HOUR,
  MINUTE,
  button,
  leaveAndReturn,
  onboard,
  press,
  relaunch,
  screen,
  wait,
} from './phone';
import { within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { START } from '../support/sampleManifest.mjs';

const DAY = 24 * HOUR;
const REVEAL = 'Reveal today’s fortune';

/** The words on the slip in front: the date, the rank's name and number, and so on. */
const slip = () =>
  within(screen.getAllByTestId('slip').at(-1))
    .getAllByText(/./)
    .map(({ props }) => props.children);

async function openFortune() {
  await onboard();
  await press(/^Fortune/);
}

async function reveal() {
  await press(REVEAL);
  await wait(3000);
  return slip();
}

test('acceptance 5: the same reading is shown after a restart on the same day', async () => {
  await openFortune();
  const first = await reveal();
  const text = expect.stringMatching(/\w/);
  expect(first).toEqual([
    'Monday 1 March 2027',
    expect.stringMatching(/ luck$/),
    expect.stringMatching(/^Rank [1-5] of 5$/),
    ...[text, 'Lucky colour', text, 'Lucky item', text],
  ]);

  await relaunch(START + 5 * HOUR);
  await press(/^Fortune/);
  expect(slip()).toEqual(first);
  expect(screen.queryByText(REVEAL)).toBeNull();
});

test('a new favourite doesn’t change the day’s reading', async () => {
  await openFortune();
  const first = await reveal();
  await press('Back');
  await press(/^Favourite/);
  await press(/^Yoru/);
  await press('Save');
  await press(/^Fortune/);
  expect(slip()).toEqual(first);
});

test('nothing is given away while the box shakes, and a double tap is read out once', async () => {
  await openFortune();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await press(REVEAL);
  await press('Shaking the box…');
  expect(screen.queryByText(/ luck$/)).toBeNull();
  await wait(3000);
  const [, name, rank, message, , colour, , item] = slip();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [`${name}. ${rank}. ${message} Lucky colour: ${colour}. Lucky item: ${item}.`],
  ]);
});

test('closing the app while the box shakes keeps the reading', async () => {
  await openFortune();
  await press(REVEAL);
  await relaunch();
  await press(/^Fortune/);
  expect(slip()[0]).toBe('Monday 1 March 2027');
});

test('at midnight the box returns, and yesterday can be read again in full', async () => {
  await openFortune();
  const monday = await reveal();
  await relaunch(START + 12 * HOUR - MINUTE);
  await press(/^Fortune/);
  expect(slip()).toEqual(monday);
  await wait(MINUTE);
  expect(screen.queryByTestId('slip')).toBeNull();
  expect((await reveal())[0]).toBe('Tuesday 2 March 2027');
  await press(/^Yesterday/);
  expect(slip()).toEqual(monday);
});

test('a tap before the app has noticed the new day reveals the new day', async () => {
  await openFortune();
  jest.setSystemTime(START + DAY);
  expect((await reveal())[0]).toBe('Tuesday 2 March 2027');
});

test('history shows a week, with missed days as missed', async () => {
  await openFortune();
  expect(screen.getAllByText('Before you joined')).toHaveLength(6);
  await reveal();
  await leaveAndReturn(START + 6 * DAY);
  expect(button(/^Monday 1 March/)).toBeTruthy();
  expect(screen.getAllByText('Missed')).toHaveLength(5);
  await leaveAndReturn(START + 7 * DAY);
  expect(screen.queryByText('Monday 1 March')).toBeNull();
  expect(screen.getAllByText('Missed')).toHaveLength(6);
});

test.each([-400, 400])('a reveal with the clock %i days out spoils nothing', async (days) => {
  await openFortune();
  const first = await reveal();
  await leaveAndReturn(START + days * DAY);
  expect((await reveal())[0]).not.toBe(first[0]);
  await relaunch(START);
  await press(/^Fortune/);
  expect(slip()).toEqual(first);
});
