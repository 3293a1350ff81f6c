import { createContext, useContext, useEffect } from 'react';

export const KeepMountedContext = createContext(/** @type {(keep: boolean) => void} */ (() => {}));

/**
 * Screens are unmounted when the fan leaves them. This holds one that has typed text to lose.
 *
 * @param {boolean} keep
 */
export function useKeepMounted(keep) {
  const setKeep = useContext(KeepMountedContext);
  useEffect(() => {
    setKeep(keep);
    return () => setKeep(false);
  }, [setKeep, keep]);
}
