import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onboard, press, see } from './fan.mjs';
import { eventually, openApp, setUp } from './harness.mjs';

const picture = (page) => page.getByTestId('mascot-3d').screenshot();

async function openIn3d(t, options) {
  const { page } = await openApp(t, { now: null, ...options });
  await onboard(page);
  await press(page, /^Mascot/);
  await see(page, 'Traits');
  await page.getByTestId('mascot-flat').waitFor({ state: 'detached' });
  return page;
}

test('in 3D it moves by itself', async (t) => {
  const page = await openIn3d(t);
  const first = await picture(page);
  await eventually(async () => first.equals(await picture(page)), false);
});

test('with reduced motion it is still, but its face answers a pat', async (t) => {
  const page = await openIn3d(t, { reducedMotion: 'reduce' });
  const first = await picture(page);
  await page.waitForTimeout(700);
  assert.ok(first.equals(await picture(page)));
  await eventually(async () => {
    await press(page, 'Pat');
    return first.equals(await picture(page));
  }, false);
});

test('where 3D can’t load it stays flat, and can still be fed', async (t) => {
  const { page, context } = await setUp(t, { serviceWorkers: 'block' });
  const refused = new Promise((resolve) =>
    context.route('**/sceneWorker*', (route) => route.abort().then(resolve)),
  );
  await page.goto('/');
  await onboard(page);
  await refused;
  await press(page, /^Mascot/);
  await press(page, 'Feed');
  await see(page, '+5 XP');
  await page.waitForTimeout(1000);
  assert.ok(await page.getByTestId('mascot-flat').isVisible());
});
