import { png } from '../../../test/support/sampleStories.mjs';
import { PICTURE } from './kinds';

const judge = (bytes) => PICTURE.extensionOf({ head: bytes, tail: bytes, size: bytes.length });

test.each([
  ['png', png().toString('latin1')],
  ['jpg', '\xff\xd8\xff\xe0 picture data \xff\xd9'],
  ['gif', 'GIF89a picture data \0;'],
  ['webp', 'RIFF\x14\0\0\0WEBPVP8 picture data'],
])('a whole %s is a picture, and a cut-off one is not', (extension, bytes) => {
  expect([judge(bytes), judge(bytes.slice(0, -9))]).toEqual([extension, null]);
});
