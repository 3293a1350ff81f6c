import fc from 'fast-check';
import { ZONE } from './sampleManifest.mjs';

fc.configureGlobal({ seed: 20270105 });

beforeEach(() => {
  globalThis.setTimeZone(ZONE);
});
