// Takes away what Node has and a phone may lack, so that a library that needs it fails here too.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

const iteratorHelpers = Object.getPrototypeOf(Object.getPrototypeOf([].keys()));

const MISSING = [
  [globalThis, ['structuredClone', 'TextDecoder', 'crypto', 'ReadableStream', 'MessageChannel']],
  [globalThis, ['Atomics', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer', 'WebAssembly']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Error, ['isError']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Intl, ['supportedValuesOf']],
  [iteratorHelpers, Object.getOwnPropertyNames(iteratorHelpers)],
  [Map, ['groupBy']],
  [Math, ['sumPrecise']],
  [Object, ['groupBy']],
  [Promise, ['withResolvers']],
  [Set.prototype, ['difference', 'intersection', 'symmetricDifference', 'union']],
  [Set.prototype, ['isDisjointFrom', 'isSubsetOf', 'isSupersetOf']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
];

for (const [owner, names] of MISSING) names.forEach((name) => delete owner[name]);

// React Native installs these, which have no `reason`, `throwIfAborted`, `timeout` or `any`.
Object.assign(globalThis, { AbortController, AbortSignal });
