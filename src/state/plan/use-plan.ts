import { useStore } from 'zustand';

import type { Plan } from '../../domain/plan/plan';
import { useApp } from '../use-app';

export function usePlan(): Plan {
  return useStore(useApp().stores.plan);
}
