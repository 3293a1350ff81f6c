// Writes the list that the Licences screen shows. With --check, fails if it is out of date.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import groupBy from 'lodash/groupBy.js';
import { format, resolveConfig } from 'prettier';
import { inProject } from '../project.mjs';
import { nativeNotices, noticeOf } from './notice.mjs';
import { shippedPackageFolders } from './shipped.mjs';

const LIST = 'src/screens/settings/licences.json';
const filepath = inProject(LIST);

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const notices = [...(await shippedPackageFolders()).map(noticeOf), ...nativeNotices()];
const licences = Object.values(groupBy(notices, ({ licence, text }) => `${licence} ${text}`)).map(
  (alike) => ({
    packages: [...new Set(alike.map(({ name }) => name))],
    licence: alike[0].licence,
    // Licences share most of their paragraphs, and Hermes stores equal strings once.
    paragraphs: alike[0].text.split('\n\n'),
  }),
);
const json = await format(JSON.stringify(licences), {
  ...(await resolveConfig(filepath)),
  filepath,
});

if (!options.check) {
  writeFileSync(filepath, json);
} else if (readFileSync(filepath, 'utf8') !== json) {
  console.error(`${LIST} is out of date. Run: npm run licences`);
  process.exitCode = 1;
}
