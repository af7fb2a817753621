import { groupByKey } from '../group-by-key';
import { formatList } from '../text/format-text';
import { mayContainAllergen } from './derive-diet';
import type { Allergen, DietTag } from './enums';
import { ALLERGEN_LABELS } from './labels';
import type { Recipe } from './recipe';

export type Restrictions = { dietPrefs: DietTag[]; avoidedAllergens: Allergen[] };

export type DietFacts = Pick<Recipe, 'dietTags' | 'allergens'> & {
  /** The facts of the known ingredients alone, which tell "Contains" from "May contain". */
  knownFacts?: Pick<Recipe, 'dietTags' | 'allergens'>;
};

export function meetsRestrictions(facts: DietFacts, restrictions: Restrictions): boolean {
  return (
    restrictions.dietPrefs.every((tag) => facts.dietTags.includes(tag)) &&
    !restrictions.avoidedAllergens.some((allergen) => mayContainAllergen(facts, allergen))
  );
}

export function formatAllergens(allergens: readonly Allergen[]): string {
  return formatList(allergens.map((allergen) => ALLERGEN_LABELS[allergen]));
}

/** Such as "Contains milk. Not vegan.", or null when the food meets the restrictions. */
export function formatRestrictionWarning(
  facts: DietFacts,
  restrictions: Restrictions,
): string | null {
  const { knownFacts = facts } = facts;
  const allergens = restrictions.avoidedAllergens.filter((allergen) =>
    mayContainAllergen(facts, allergen),
  );
  const unmetDiets = restrictions.dietPrefs.filter((tag) => !facts.dietTags.includes(tag));

  const allergensByPrefix = groupByKey(allergens, (allergen) =>
    knownFacts.allergens?.includes(allergen) ? 'Contains' : 'May contain',
  );
  const dietsByPrefix = groupByKey(unmetDiets, (tag) =>
    knownFacts.dietTags.includes(tag) ? 'May not be' : 'Not',
  );
  const sentences = [
    ...[...allergensByPrefix].map(([prefix, group]) => `${prefix} ${formatAllergens(group)}.`),
    ...[...dietsByPrefix].map(([prefix, group]) => `${prefix} ${group.join(' or ')}.`),
  ];
  return sentences.length > 0 ? sentences.join(' ') : null;
}
