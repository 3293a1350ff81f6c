// Takes away what Node has and a phone may lack, so that a library that needs it fails here too.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

const MISSING = [
  [globalThis, ['structuredClone', 'TextDecoder', 'crypto', 'ReadableStream', 'MessageChannel']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
];

for (const [owner, names] of MISSING) names.forEach((name) => delete owner[name]);

// React Native installs these, which have no `reason`, `throwIfAborted`, `timeout` or `any`.
Object.assign(globalThis, { AbortController, AbortSignal });
