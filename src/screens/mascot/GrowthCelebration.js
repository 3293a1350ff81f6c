import { lazy, useLazy } from '../../hooks/useLazy';
import { useFan } from '../../hooks/useStore';

const dialog = lazy(() => import('./GrowthDialog'));

function LoadedDialog() {
  const { GrowthDialog } = useLazy(dialog) ?? {};
  return GrowthDialog ? <GrowthDialog /> : null;
}

/** Shows each change of stage once, even if the app was closed at that moment. */
export function GrowthCelebration() {
  const hasGrown = useFan(({ mascot }) => mascot.grownWith.length > mascot.celebrated);
  return hasGrown ? <LoadedDialog /> : null;
}
