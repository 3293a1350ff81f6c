import memoize from 'lodash/memoize';
import { useLayoutEffect, useRef } from 'react';
import { EASES } from '../../utils/puzzle/track';

/** @import {Frame} from '../../utils/puzzle/track' */

/** One rule for each drawing: 64 inline SVGs, or 64 long inline styles, are slow to mount. */
const sheet = /** @type {CSSStyleSheet} */ (
  document.head.appendChild(document.createElement('style')).sheet
);
/** @param {string} art */
const addressOf = (art) => `data:image/svg+xml,${encodeURIComponent(art)}`;
const classFor = memoize((/** @type {string | undefined} */ art) => {
  const name = `sprite-${sheet.cssRules.length}`;
  const image = art ? `url("${addressOf(art)}")` : 'none';
  sheet.insertRule(`.${name}{position:absolute;width:12.5%;height:12.5%;background:${image}}`);
  return name;
});

/** Has the browser read a drawing ahead of its first use. The kept image holds it in the cache. */
export const prepareArt = memoize((/** @type {string} */ art) => {
  classFor(art);
  return Object.assign(new Image(), { src: addressOf(art) });
});

/** @param {Frame} frame */
const styleOf = ({ x, y, scaleX, scaleY, opacity }) => ({
  transform: `translate(${100 * x}%,${100 * y}%) scale(${scaleX},${scaleY})`,
  opacity,
});

/** @param {Frame} frame */
const easingInto = ({ ease }) => `cubic-bezier(.333,${EASES[ease][0]},.667,${EASES[ease][1]})`;

/**
 * Hands its track to the compositor. `Animated` would render through React on every frame.
 *
 * @param {import('./Sprite').SpriteProps} props
 */
export function Sprite({ track, art, loop, children }) {
  const element = useRef(/** @type {HTMLDivElement | null} */ (null));

  useLayoutEffect(() => {
    if (track.length === 1) return undefined;
    const duration = track[track.length - 1].at;
    const keyframes = track.map((frame, index) => ({
      ...styleOf(frame),
      offset: frame.at / duration,
      easing: easingInto(track[index + 1] ?? frame),
    }));
    const iterations = loop ? Infinity : 1;
    const animation = element.current?.animate(keyframes, { duration, iterations, fill: 'both' });
    return () => animation?.cancel();
  }, [track, loop]);

  return (
    <div ref={element} className={classFor(art)} style={styleOf(track[0])}>
      {children}
    </div>
  );
}
