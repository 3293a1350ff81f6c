import { useEffect, useState } from 'react';

/**
 * @template T
 * @typedef {{value?: T, load: () => Promise<T>}} Lazy
 */

/**
 * Code that is loaded on demand. React's own `lazy` holds a screen back for 300 ms once it has
 * suspended, and suspends even when the code is already here.
 *
 * @type {<T>(importValue: () => Promise<T>) => Lazy<T>}
 */
export function lazy(importValue) {
  /** @type {Lazy<any>} */
  const holder = { load: async () => (holder.value ??= await importValue()) };
  return holder;
}

/**
 * Undefined until the code is here. A failure to load goes to the nearest error boundary.
 *
 * @type {<T>(holder: Lazy<T> | null) => T | undefined} Null loads nothing yet.
 */
export function useLazy(holder) {
  const [outcome, setOutcome] = useState(/** @type {{error?: unknown}} */ ({}));
  const value = holder?.value;
  useEffect(() => {
    if (value) return;
    holder?.load().then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
  }, [holder, value]);
  if (outcome.error) throw outcome.error;
  return value;
}
