import type { Recipe } from '../catalog/recipe';
import type { Tier } from './entitlement';

export type PaidFeature = 'pro-recipes' | 'planning' | 'cook-mode' | 'advanced-matching';

/** The only function that decides what a tier allows, for screens and actions alike. */
export function hasAccess(tier: Tier, target: PaidFeature | Pick<Recipe, 'isPro'>): boolean {
  const requiresPro = typeof target === 'string' || target.isPro;
  return tier === 'pro' || !requiresPro;
}
