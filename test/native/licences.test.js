import { readdirSync } from 'node:fs';
import licences from '../../src/screens/settings/licences.json';
import { fromRoot } from './project';

const textOf = (name) =>
  licences.find(({ packages }) => packages.includes(name))?.paragraphs.join('\n\n');

test('every library that React Native builds into the app has a notice', () => {
  const NAMES = { boost: 'Boost', DoubleConversion: 'double-conversion', 'RCT-Folly': 'Folly' };
  const libraries = readdirSync(fromRoot('node_modules/react-native/third-party-podspecs'))
    .flatMap((file) => file.match(/(.+)\.podspec$/)?.[1] ?? [])
    // This one is the others, prebuilt.
    .filter((pod) => pod !== 'ReactNativeDependencies')
    .map((pod) => NAMES[pod] ?? pod);
  expect(libraries).toContain('glog');
  expect(libraries.filter((name) => !textOf(name))).toEqual([]);
});

test.each([
  ['Hermes', 'Facebook', /OTHER DEALINGS IN THE SOFTWARE\.$/, 'Meta Platforms'],
  ['OkHttp', 'Square', /END OF TERMS AND CONDITIONS$/, 'Invertase'],
  ['glog', 'Google', /POSSIBILITY OF SUCH DAMAGE\.$/, 'Hovlandsdal'],
])('%s names its own holder, not that of the file its terms came from', (name, own, end, other) => {
  expect(textOf(name)).toContain(own);
  expect(textOf(name)).toMatch(end);
  expect(textOf(name)).not.toContain(other);
});
