import { mayContainAllergen } from '../../src/domain/catalog/derive-diet';
import { ALLERGENS, type Allergen } from '../../src/domain/catalog/enums';
import type { Ingredient } from '../../src/domain/catalog/ingredient';
import { normalizeText } from '../../src/domain/text/normalize-text';

/** Omits ambiguous words, such as "milk" (coconut milk) and "oyster" (oyster mushroom). */
const NAME_PATTERN_BY_ALLERGEN: Record<Allergen, RegExp> = {
  gluten: /\b(wheat|barley|rye|spelt|semolina|malt|couscous)\b/,
  crustaceans: /\b(shrimp|prawn|crab|crabmeat|lobster)s?\b/,
  eggs: /\beggs?\b/,
  fish: /\b(fish|anchovy|cod|salmon|sardine|tuna)s?\b/,
  peanuts: /\bpeanuts?\b/,
  soy: /\b(soy|tofu|tempeh|miso|edamame|tamari)\b/,
  milk: /\b(buttermilk|ghee|whey|cheddar|mozzarella|ricotta)\b/,
  nuts: /\b(nut|almond|cashew|hazelnut|macadamia|pecan|pistachio|walnut)s?\b/,
  celery: /\b(celery|celeriac)\b/,
  mustard: /\bmustard\b/,
  sesame: /\b(sesame|tahini)\b/,
  sulfites: /\b(wine|sherry|vermouth|balsamic)\b/,
  lupin: /\b(lupin|lupini)\b/,
  molluscs: /\b(clam|mussel|scallop|squid|octopus)s?\b/,
};

/** `allergens` defaults to none, so an entry that omits the key would otherwise compile. */
export function findUndeclaredAllergens(ingredient: Ingredient): string[] {
  const name = normalizeText(ingredient.name);
  return ALLERGENS.filter((allergen) => NAME_PATTERN_BY_ALLERGEN[allergen].test(name))
    .filter((allergen) => !mayContainAllergen(ingredient, allergen))
    .map((allergen) => `allergens lacks "${allergen}", which name "${name}" implies`);
}
