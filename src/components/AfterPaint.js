import { useEffect, useState } from 'react';

/**
 * Mounts its children once the first frame is on screen, to keep their work out of the launch.
 *
 * @param {{children: React.ReactNode}} props
 */
export function AfterPaint({ children }) {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    // A hidden browser tab draws no frames, and its alarms must still start.
    let timer = setTimeout(() => setPainted(true), 500);
    const frame = requestAnimationFrame(() => {
      clearTimeout(timer);
      timer = setTimeout(() => setPainted(true));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return painted ? children : null;
}
