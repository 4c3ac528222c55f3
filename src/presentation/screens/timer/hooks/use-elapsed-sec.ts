import { useAppStore } from '@presentation/base/hooks/app-context';

/** Re-renders the caller every second, so only the time displays use it. Returns 0 before Start. */
export function useElapsedSec(): number {
  return useAppStore('timer', ({ roast, elapsedSec }) => (roast ? elapsedSec : 0));
}
