import { formatList } from '../text/format-text';
import { mayContainAllergen } from './derive-diet';
import type { Allergen, DietTag } from './enums';
import { ALLERGEN_LABELS } from './labels';
import type { Recipe } from './recipe';

export type Restrictions = { dietPrefs: DietTag[]; avoidedAllergens: Allergen[] };

type DietFacts = Pick<Recipe, 'dietTags' | 'allergens'>;

export function meetsRestrictions(facts: DietFacts, restrictions: Restrictions): boolean {
  return (
    restrictions.dietPrefs.every((tag) => facts.dietTags.includes(tag)) &&
    !restrictions.avoidedAllergens.some((allergen) => mayContainAllergen(facts, allergen))
  );
}

export function formatAllergens(allergens: readonly Allergen[]): string {
  return formatList(allergens.map((allergen) => ALLERGEN_LABELS[allergen]));
}

/** Such as "Contains milk. Not vegan.", or null when the recipe meets the restrictions. */
export function formatRestrictionWarning(
  facts: DietFacts,
  restrictions: Restrictions,
): string | null {
  const allergens = restrictions.avoidedAllergens.filter((allergen) =>
    mayContainAllergen(facts, allergen),
  );
  const unmetDiets = restrictions.dietPrefs.filter((tag) => !facts.dietTags.includes(tag));

  const sentences = [];
  if (allergens.length > 0) {
    const verb = facts.allergens === null ? 'May contain' : 'Contains';
    sentences.push(`${verb} ${formatAllergens(allergens)}.`);
  }
  if (unmetDiets.length > 0) sentences.push(`Not ${unmetDiets.join(' or ')}.`);
  return sentences.length > 0 ? sentences.join(' ') : null;
}
