import nutrientTable from '../../cookbook/nutrients.json';
import { loadDictionary } from './load-dictionary';

const { ingredients, errors } = loadDictionary('cookbook');

function getIngredient(id: string) {
  const ingredient = ingredients.find((candidate) => candidate.id === id);
  if (!ingredient) throw new Error(`The dictionary has no id "${id}"`);
  return ingredient;
}

function getAncestorIds(id: string): string[] {
  const { parent } = getIngredient(id);
  return parent === null ? [] : [parent, ...getAncestorIds(parent)];
}

test('the dictionary loads without errors', () => {
  expect(errors).toEqual([]);
});

test('the dictionary has at least 800 ingredients', () => {
  expect(ingredients.length).toBeGreaterThanOrEqual(800);
});

describe('families', () => {
  test.each([
    ['russet-potato', 'potato'],
    ['chicken-wing', 'chicken'],
    ['chicken-breast', 'chicken'],
  ])('the only ancestor of %s is %s', (id, expectedParentId) => {
    expect(getAncestorIds(id)).toEqual([expectedParentId]);
  });

  test.each(['chicken-stock', 'halloumi', 'sweet-potato', 'garlic-powder', 'ground-chicken'])(
    '%s has no parent',
    (id) => {
      expect(getIngredient(id).parent).toBeNull();
    },
  );
});

describe('staples', () => {
  test.each(['salt', 'kosher-salt', 'black-pepper', 'olive-oil', 'cooking-spray', 'water'])(
    '%s is a staple',
    (id) => {
      expect(getIngredient(id).isStaple).toBe(true);
    },
  );

  test.each(['bell-pepper', 'sesame-oil', 'garlic-salt'])('%s is not a staple', (id) => {
    expect(getIngredient(id).isStaple).toBe(false);
  });
});

describe('substitutes', () => {
  test('yogurt replaces sour cream', () => {
    expect(getIngredient('sour-cream').substitutes).toContain('yogurt');
  });

  test('sour cream does not replace yogurt', () => {
    expect(getIngredient('yogurt').substitutes).not.toContain('sour-cream');
  });

  test('a substitute has the same rawProtein, so shrimp never replaces chicken', () => {
    const mismatches = ingredients.filter(({ rawProtein, substitutes }) =>
      substitutes.some((id) => getIngredient(id).rawProtein !== rawProtein),
    );
    expect(mismatches).toEqual([]);
  });
});

describe('nutrients.json', () => {
  test('has exactly the rows that the dictionary references', () => {
    const nutrientRefs = ingredients.flatMap(({ nutrientRef }) => nutrientRef ?? []);
    expect(new Set(Object.keys(nutrientTable))).toEqual(new Set(nutrientRefs));
  });

  test('has no unknown value', () => {
    expect(Object.values(nutrientTable).flatMap(Object.values)).not.toContain(null);
  });

  test('gives chicken wings the 181 kcal of raw wing', () => {
    expect(getIngredient('chicken-wing').nutrientRef).toBe('ciqual:36023');
    expect(nutrientTable['ciqual:36023'].kcal).toBe(181);
  });
});
