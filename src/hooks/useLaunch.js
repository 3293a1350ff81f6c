import { useEffect, useState } from 'react';
import { launch } from '../services/launch';

/** @import {Launch} from '../services/launch' */

/**
 * @param {import('../services/platform/types').Platform} platform
 * @returns {{result: Launch | null, retry: () => void}}
 */
export function useLaunch(platform) {
  const [attempt, setAttempt] = useState(() => launch(platform));
  const [result, setResult] = useState(/** @type {Launch | null} */ (null));
  useEffect(() => {
    attempt.then(setResult);
  }, [attempt]);
  return { result, retry: () => setAttempt(launch(platform)) };
}
