import { useStore } from 'zustand';

import type { Settings } from '../domain/settings';
import type { AppContext } from './app-context';
import { useApp } from './use-app';

export function useSettings(): Settings {
  return useStore(useApp().stores.settings);
}

export function updateSettings(app: AppContext, changes: Partial<Settings>): void {
  app.stores.settings.setState(changes);
}
