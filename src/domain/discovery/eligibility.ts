import type { Recipe } from '../catalog/recipe';
import { meetsRestrictions, type Restrictions } from '../catalog/restrictions';
import { hasAccess } from '../entitlement/access';
import type { Tier } from '../entitlement/entitlement';
import { type Filters, matchesFilters } from './filters';

/** What every suggestion must satisfy. */
export type Constraints = { tier: Tier; restrictions: Restrictions; filters: Filters };

export type ConstraintName = keyof Constraints;

export type Rule<Name> = { name: Name; isSatisfiedBy(recipe: Recipe): boolean };

export function getConstraintRules(constraints: Constraints): Rule<ConstraintName>[] {
  const { tier, restrictions, filters } = constraints;
  return [
    { name: 'restrictions', isSatisfiedBy: (recipe) => meetsRestrictions(recipe, restrictions) },
    { name: 'filters', isSatisfiedBy: (recipe) => matchesFilters(recipe, filters) },
    { name: 'tier', isSatisfiedBy: (recipe) => hasAccess(tier, recipe) },
  ];
}

/** Applies `rules` in order. `blockingRule` names the first one after which no recipe remains. */
export function applyRules<Name>(
  recipes: Recipe[],
  rules: Rule<Name>[],
): { eligibleRecipes: Recipe[]; blockingRule: Name | null } {
  let eligibleRecipes = recipes;
  for (const { name, isSatisfiedBy } of rules) {
    eligibleRecipes = eligibleRecipes.filter(isSatisfiedBy);
    if (eligibleRecipes.length === 0) return { eligibleRecipes, blockingRule: name };
  }
  return { eligibleRecipes, blockingRule: null };
}
