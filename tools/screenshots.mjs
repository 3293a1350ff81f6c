// Takes the README's pictures from the browser build and the demo agency.
import { launchChromium } from './chromium.mjs';
import { openBucket } from './content/bucket.mjs';
import { DEMO_FOLDER } from './content/demoManifest.mjs';
import { startServer } from './content/server.mjs';

const bucket = await openBucket(DEMO_FOLDER);
const { server, url } = await startServer({ bucket, appFolder: 'dist/web', port: 0 });
const browser = await launchChromium();
const page = await browser.newPage({
  viewport: { width: 390, height: 800 },
  deviceScaleFactor: 1.5,
  timezoneId: 'Europe/London',
  permissions: ['notifications'],
});

/** @param {string | RegExp} name */
const press = (name) => page.getByRole('button', { name }).first().click();

/** @param {string} name */
async function shoot(name) {
  await page.getByTestId('mascot-flat').waitFor({ state: 'detached' });
  await page.waitForTimeout(800);
  await page.screenshot({ path: `docs/images/${name}.jpg`, quality: 85 });
}

/** @param {string} talent */
async function favour(talent) {
  await page.goto(`${url}/favourite`);
  await press(talent);
  await press('Save');
}

await page.goto(url);
await press('Hakka');
await shoot('favourite');
await press('Momo');
await press('Next');
await page.getByLabel('Mascot name').fill('Mochi');
await press('Next');
await press('Allow');
await page.getByText('Glowing for').waitFor();
await shoot('home');

await favour('Suzu');
await press(/^Calendar/);
await press('Next month');
await press(/day 12 /);
await shoot('calendar');

await favour('Yuzu');
await press(/^Calendar/);
await press('Next month');
await press(/day 12 /);
await press(/^Ticket deadline(?!.*early entry)/);
await page.getByRole('checkbox', { name: '1 day' }).click();
await shoot('alarm');

await browser.close();
server.close();
