import type { Aisle } from '../catalog/enums';
import type { Ingredient } from '../catalog/ingredient';

type IngredientPredicate = (ingredient: Ingredient) => boolean;

/**
 * A modifier is a word that describes a food without making it another food. That depends on the
 * food: dried thyme is in the spice aisle, so "dried" cannot be dropped to reach fresh thyme.
 * Words are in the form that `tokenizeName` returns.
 */
const MODIFIER_RULES: { words: string; isApplicable: IngredientPredicate }[] = [
  {
    words: `of some about at to-taste optional very extra well just finely coarsely roughly thinly
      thickly lightly firmly loosely freshly packed heaped heaping level fine coarse thin thick wide
      organic free-range grass-fed good good-quality best-quality high-quality homemade
      store-bought prepared jarred bottled pure natural plain regular whole half piece chunk
      light lean mild sharp mature aged unsweetened unsalted low-fat reduced-fat full-fat non-fat
      nonfat fat-free part-skim low-sodium reduced-sodium low-salt reduced-salt
      cold chilled room-temperature soft softened melted beaten sifted squeezed drained rinsed
      washed cleaned trimmed grated crushed cracked crumbled mashed torn stale day-old
      peeled unpeeled pitted seeded deseeded seedless cored hulled shelled deveined
      boneless skinless boned skinned bone-in skin-on shell-on unbleached unwaxed uncooked`,
    isApplicable: () => true,
  },
  {
    words: `large medium small big jumbo mini size sized frozen thawed
      chopped diced sliced cubed shredded shaved halved quartered snipped slice wedge`,
    isApplicable: (ingredient) => !isPreserved(ingredient) || ingredient.gramsPerPiece !== null,
  },
  {
    words: 'fresh raw',
    isApplicable: (ingredient) => !isPreserved(ingredient) || ingredient.isLiquid,
  },
  { words: 'minced cooked leftover', isApplicable: ({ rawProtein }) => rawProtein === null },
  { words: 'hot warm lukewarm boiling', isApplicable: ({ isLiquid }) => isLiquid },
  {
    words: 'leaf sprig',
    isApplicable: (ingredient) =>
      isInAisle(ingredient, ['produce', 'spices']) && ingredient.gramsPerPiece === null,
  },
  createAisleRule('ripe overripe firm young baby head ear stalk bulb floret', ['produce']),
  createAisleRule('stick block', ['produce', 'dairy']),
  createAisleRule('fillet filet', ['seafood']),
  createAisleRule('loaf', ['bakery']),
  createAisleRule('dried dry', ['spices', 'grains', 'baking', 'snacks', 'drinks']),
  createAisleRule('ground', ['spices', 'snacks']),
  createAisleRule('toasted roasted salted', ['spices', 'snacks', 'baking', 'bakery']),
  createAisleRule('canned in-brine in-oil in-water', ['canned', 'condiments', 'baking', 'drinks']),
];

const PREDICATES_BY_MODIFIER: ReadonlyMap<string, IngredientPredicate> = new Map(
  MODIFIER_RULES.flatMap(({ words, isApplicable }) =>
    words.split(/\s+/).map((word) => [word, isApplicable] as const),
  ),
);

export function isModifier(word: string): boolean {
  return PREDICATES_BY_MODIFIER.has(word);
}

/** True when `ingredient` described by `word` is still `ingredient`. */
export function isModifierOf(word: string, ingredient: Ingredient): boolean {
  return PREDICATES_BY_MODIFIER.get(word)?.(ingredient) ?? false;
}

function createAisleRule(words: string, aisles: Aisle[]) {
  return { words, isApplicable: (ingredient: Ingredient) => isInAisle(ingredient, aisles) };
}

function isInAisle(ingredient: Ingredient, aisles: Aisle[]): boolean {
  return aisles.includes(ingredient.aisle);
}

function isPreserved(ingredient: Ingredient): boolean {
  return isInAisle(ingredient, ['spices', 'canned']) || ingredient.name.startsWith('dried ');
}
