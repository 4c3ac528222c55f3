import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { App, StoreStates } from '@application/app';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp was called outside AppContext');
  return app;
}

/** Re-renders the caller only when the selected value changes. */
export function useAppStore<Name extends keyof StoreStates, Selected>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selected,
): Selected {
  return useStore(useApp().stores[name], selector);
}
