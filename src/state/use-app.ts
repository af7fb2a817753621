import { createContext, useContext } from 'react';

import type { AppContext } from './app-context';

export const AppReactContext = createContext<AppContext | null>(null);

export function useApp(): AppContext {
  const app = useContext(AppReactContext);
  if (!app) throw new Error('useApp requires an AppReactContext provider.');
  return app;
}
