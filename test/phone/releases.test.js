// Each fixture is what a release really stored. Never edit one: add a migration instead.
import {
  background,
  button,
  launch,
  network,
  permission,
  press,
  relaunch,
  ringTimes,
  screen,
  stat,
  storage,
} from './phone';
import { createHash } from 'node:crypto';
import { MascotFigure } from '../../src/components/mascot/MascotFigure';
import { mascotLook } from '../../src/utils/mascot/look';
import release010 from '../fixtures/saved/0.1.0.json';

const fingerprint = (look) =>
  createHash('sha256').update(JSON.stringify(look)).digest('hex').slice(0, 16);

test('what 0.1.0 saved opens whole, and stays whole once written again', async () => {
  storage.setRows('fan', release010);
  permission.setStatus('granted');
  network.replyWith('offline');
  await launch();
  await press(/^Give もち🐣 a pat \(baby stage\)/);
  await relaunch();

  expect(background()).toBe('#0000FF');
  expect(screen.getByRole('heading', { name: 'Ruri' })).toBeOnTheScreen();
  expect(fingerprint(mascotLook(screen.UNSAFE_getByType(MascotFigure).props))).toBe(
    '366a9f51fe1dba3b',
  );
  expect(ringTimes()).toEqual([
    '2027-03-01T17:30:00.000Z',
    '2027-03-08T14:00:00.000Z',
    '2027-03-11T15:30:00.000Z',
    '2027-03-15T13:00:00.000Z',
  ]);

  await press(/^Mascot/);
  expect([stat('Growth'), stat('Mood'), stat('Hunger')]).toEqual([113, 36, 62]);
  expect(screen.getByLabelText('Night: 21')).toBeOnTheScreen();
  expect(screen.getByText(/7 more pats/)).toBeOnTheScreen();
  await press('Back');

  await press('2 notices');
  expect(screen.getByText('“Ticket deadline” has moved')).toBeOnTheScreen();
  expect(screen.getByText('“Night single” was removed')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
  expect(button('Monday 1 March 2027, 1 entry')).toBeOnTheScreen();
  await press('Monday 15 March 2027, 1 entry');
  await press('Café with Aya 🎤');
  await press('Edit');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bring the\npenlight');
  expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
  expect(JSON.stringify(storage.rows('fan'))).toMatch(/Far away.{0,20}2100-12-31/);
});
