import { useStore } from 'zustand';

import { getTier, type Tier } from '../../domain/entitlement/entitlement';
import type { AppContext } from '../app-context';
import { useApp } from '../use-app';

export function getCurrentTier(app: AppContext): Tier {
  return getTier(app.stores.entitlement.getState(), app.ports.system.getNowMs());
}

export function useTier(): Tier {
  const app = useApp();
  return useStore(app.stores.entitlement, () => getCurrentTier(app));
}
