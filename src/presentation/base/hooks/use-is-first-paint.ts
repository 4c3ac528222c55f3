import { useDeferredValue } from 'react';

/** True until the caller has been painted once. Leaving out what is off screen until then opens a screen sooner. */
export function useIsFirstPaint(): boolean {
  return useDeferredValue(false, true);
}
