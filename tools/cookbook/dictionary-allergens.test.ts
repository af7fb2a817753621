// The expected values are model-labelled. docs/cookbook.md has the labelling rules.
import { loadDictionary } from './load-dictionary';

const { ingredients } = loadDictionary('cookbook');

/** Whitespace-separated ids of foods whose name does not imply the allergen. */
const EXPECTED_IDS_BY_ALLERGEN = {
  gluten: `asafoetida beer black-pudding black-vinegar chaat-masala chicken-bouillon
    chipotle-in-adobo cocktail-sausage cornflakes crisp-rice-cereal enchilada-sauce english-mustard
    gnocchi gochujang hoisin-sauce imitation-crab miso oat-milk oyster-sauce rolled-oats sausage
    sausage-meat seitan shaoxing-wine smoked-tofu soba-noodles soy-sauce sweet-and-sour-sauce
    tonkatsu-sauce vegan-sausage white-miso worcestershire-sauce zaatar`,
  crustaceans: 'fish-stock green-curry-paste kimchi red-curry-paste',
  eggs: `blue-cheese-dressing brioche chicken-bouillon cocktail-sauce croissant gnocchi grana-padano
    imitation-crab japanese-mayonnaise manchego mayonnaise naan pesto ranch-dressing red-pesto
    tartar-sauce thousand-island-dressing vanilla-ice-cream wonton-wrapper`,
  fish: 'caesar-dressing dashi furikake kimchi ponzu tapenade worcestershire-sauce',
  peanuts: 'chili-crisp mixed-nuts',
  soy: `american-cheese bagel beef-stock bread breadcrumbs canned-tuna chicken-nugget chili-crisp
    chocolate-chips cooking-spray dark-chocolate dinner-roll enchilada-sauce english-muffin
    fresh-breadcrumbs gochujang hamburger-bun hoisin-sauce hot-dog hot-dog-bun imitation-crab
    italian-breadcrumbs multigrain-bread naan oyster-sauce puff-pastry ramen-noodles rye-bread
    slider-bun sub-roll sweet-and-sour-sauce vegan-breadcrumbs vegan-cheese vegan-mayonnaise
    vegan-puff-pastry vegan-sausage white-bread whole-wheat-bread worcestershire-sauce`,
  milk: `biscuit-dough bratwurst breadcrumbs brioche chicken-bouillon chocolate-chips chorizo
    crescent-roll-dough dark-chocolate gnocchi hot-dog margarine mortadella naan pesto pie-crust
    puff-pastry salami spring-roll-wrapper tzatziki vegetarian-pie-crust`,
  nuts: 'amaretti dukkah granola marzipan mortadella pesto red-pesto vegan-cheese vegan-pesto',
  celery: `barbecue-rub barbecue-sauce beef-stock chicken-stock curry-powder ketchup
    old-bay-seasoning seasoned-salt vegetable-stock yeast-extract`,
  mustard: `baked-beans barbecue-rub barbecue-sauce bratwurst cocktail-sauce corned-beef
    curry-powder dill-pickle hot-dog mayonnaise old-bay-seasoning pastrami pickle-relish
    vegan-mayonnaise`,
  sesame: `breadcrumbs chili-crisp everything-bagel-seasoning hamburger-bun hoisin-sauce hummus
    italian-breadcrumbs shichimi-togarashi teriyaki-sauce vegan-breadcrumbs zaatar`,
  sulfites: `apple-cider-vinegar cocktail-sausage coconut-cream coconut-flakes coconut-milk
    cooked-shrimp cornichon dijon-mustard dried-apricot gnocchi golden-raisin grape-leaf horseradish
    jumbo-shrimp langoustine light-coconut-milk lobster-tail merguez mustard sauerkraut sausage
    shell-on-shrimp shredded-coconut shrimp sriracha sun-dried-tomato`,
  molluscs: 'fish-stock oyster oyster-sauce',
};

function getIngredient(id: string) {
  return ingredients.find((ingredient) => ingredient.id === id);
}

describe.each(Object.entries(EXPECTED_IDS_BY_ALLERGEN))('%s', (allergen, expectedIds) => {
  test.each(expectedIds.split(/\s+/))('is declared by %s', (id) => {
    expect(getIngredient(id)?.allergens).toContain(allergen);
  });
});

test.each(['frozen-french-fries', 'frozen-sweet-potato-fries', 'hash-browns', 'tater-tot'])(
  'the allergens of %s are unknown',
  (id) => {
    expect(getIngredient(id)?.allergens).toBeNull();
  },
);

test('every seafood entry declares fish, crustaceans or molluscs', () => {
  const seafoodAllergens = ['fish', 'crustaceans', 'molluscs'];
  const undeclaredEntries = ingredients
    .filter(({ aisle }) => aisle === 'seafood')
    .filter(({ allergens }) => !allergens?.some((allergen) => seafoodAllergens.includes(allergen)));
  expect(undeclaredEntries).toEqual([]);
});

test('every non-vegan dairy entry declares milk or eggs', () => {
  const undeclaredEntries = ingredients
    .filter(({ aisle, strictestDiet }) => aisle === 'dairy' && strictestDiet !== 'vegan')
    .filter(({ allergens }) => !allergens?.includes('milk') && !allergens?.includes('eggs'));
  expect(undeclaredEntries).toEqual([]);
});

test.each([
  ['baked-beans', 'omnivore'],
  ['cheese-ravioli', 'omnivore'],
  ['cheese-tortellini', 'omnivore'],
  ['gelatin', 'omnivore'],
  ['gruyere', 'omnivore'],
  ['marshmallow', 'omnivore'],
  ['parmesan', 'omnivore'],
  ['pesto', 'omnivore'],
  ['pie-crust', 'omnivore'],
  ['refried-beans', 'omnivore'],
  ['kimchi', 'pescatarian'],
  ['worcestershire-sauce', 'pescatarian'],
  ['breadcrumbs', 'vegetarian'],
  ['honey', 'vegetarian'],
  ['spring-roll-wrapper', 'vegetarian'],
  ['tofu', 'vegan'],
])('the strictest diet that permits %s is %s', (id, expectedDiet) => {
  expect(getIngredient(id)?.strictestDiet).toBe(expectedDiet);
});
