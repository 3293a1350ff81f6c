import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SONGS } from '../support/sampleSongs.mjs';
import { NOTE } from '../support/sampleStories.mjs';
import { home, onboard, press, see } from './fan.mjs';
import { eventually, setUp } from './harness.mjs';

async function reloadOn(t, tile, row, text) {
  const { page, publish } = await setUp(t);
  await publish({ stories: [NOTE], songs: SONGS });
  await page.goto('/');
  await onboard(page);
  await press(page, tile);
  await press(page, row);
  await see(page, text);
  await page.reload();
  return page;
}

async function isOn(page, name, path) {
  await page.getByRole('heading', { name, level: 1 }).waitFor();
  await eventually(() => new URL(page.url()).pathname, path);
}

for (const [name, back] of [
  ['the app’s Back', (page) => press(page, 'Back')],
  ['the browser’s Back', (page) => page.goBack()],
]) {
  test(`after a reload of Licences, ${name} leads to Settings and then Home`, async (t) => {
    const page = await reloadOn(t, /^Settings/, /^Licences/, '@babel/runtime');
    await isOn(page, 'Licences', '/settings/licences');
    await back(page);
    await isOn(page, 'Settings', '/settings');
    await back(page);
    await home(page);
  });
}

for (const [tile, row, text, list, path] of [
  [/^Stories/, /A note on the door/, 'Gone to look at the moon.', 'Stories', '/stories'],
  [/^Music/, /^Lullaby/, 'Preview', 'Music Shop', '/music'],
]) {
  test(`a reload of an item of ${list} opens that list, with Home behind it`, async (t) => {
    const page = await reloadOn(t, tile, row, text);
    await isOn(page, list, path);
    assert.equal(await page.getByText(text, { exact: true }).count(), 0);
    await press(page, 'Back');
    await home(page);
  });
}
