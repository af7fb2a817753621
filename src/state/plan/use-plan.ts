import { useStore } from 'zustand';

import { hasAccess } from '../../domain/entitlement/access';
import type { Plan } from '../../domain/plan/plan';
import { useTier } from '../entitlement/tier';
import { useApp } from '../use-app';

export function usePlan(): Plan {
  return useStore(useApp().stores.plan);
}

export function useHasPlanAccess(): boolean {
  return hasAccess(useTier(), 'planning');
}
