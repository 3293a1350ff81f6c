import { test } from 'node:test';
import { onboard, press } from './fan.mjs';
import { eventually, openApp } from './harness.mjs';
import { cells } from './puzzleFan.mjs';

test('cells are 44 points wherever eight fit, and fill a narrower screen', async (t) => {
  const { page } = await openApp(t);
  await onboard(page);
  await press(page, /^Puzzle/);
  const firstRow = async () => {
    const first = await cells(page).first().boundingBox();
    const last = await cells(page).nth(7).boundingBox();
    return { side: first.width, left: first.x, right: last.x + last.width };
  };
  for (const [width, row] of [
    [320, { side: 40, left: 0, right: 320 }],
    [352, { side: 44, left: 0, right: 352 }],
    [360, { side: 44, left: 4, right: 356 }],
  ]) {
    await page.setViewportSize({ width, height: 700 });
    await eventually(firstRow, row);
  }
});
