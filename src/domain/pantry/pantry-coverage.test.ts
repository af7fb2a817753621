import { buildRecipe, buildRecipeIngredient } from '../../../test/support/builders';
import { buildPantryIndex, buildRecipeWith, CATALOG } from '../../../test/support/match-fixtures';
import { indexById } from '../catalog/catalog';
import { getPantryCoverage, hasIngredient } from './pantry-coverage';
import { createPantryIndex } from './pantry-index';

describe('hasIngredient', () => {
  test.each([
    ['russet-potato', 'potato'],
    ['chicken', 'chicken-wing'],
    ['chicken', 'boneless-chicken-thigh'],
    ['egg', 'egg-white'],
    ['lemon', 'lemon-juice'],
  ])('%s satisfies %s', (pantryId, requiredId) => {
    expect(hasIngredient(buildPantryIndex([pantryId]), requiredId)).toBe(true);
  });

  test.each([
    ['chicken-breast', 'chicken-wing'],
    ['chicken-stock', 'chicken'],
    ['chicken-stock', 'chicken-wing'],
    ['cheese', 'halloumi'],
    ['egg-white', 'egg'],
    ['orange-juice', 'orange'],
    ['oil', 'sesame-oil'],
  ])('%s does not satisfy %s', (pantryId, requiredId) => {
    expect(buildPantryIndex([pantryId, requiredId]).ingredients).toHaveLength(2);
    expect(hasIngredient(buildPantryIndex([pantryId]), requiredId)).toBe(false);
  });

  test.each(['salt', 'black-pepper', 'olive-oil', 'water'])('%s is a staple', (id) => {
    expect(hasIngredient(buildPantryIndex([]), id)).toBe(true);
  });

  test.each(['bell-pepper', 'sesame-oil'])('%s is not a staple', (id) => {
    expect(hasIngredient(buildPantryIndex([]), id)).toBe(false);
  });

  test('terminates when the dictionary has a parent cycle', () => {
    const potato = CATALOG.ingredientsById.get('potato');
    const dictionary = indexById([
      { ...potato, id: 'a', parent: 'b' },
      { ...potato, id: 'b', parent: 'a' },
    ]);
    expect(hasIngredient(createPantryIndex(['a'], dictionary), 'b')).toBe(true);
  });
});

describe('getPantryCoverage', () => {
  test('counts an ingredient that is used twice once', () => {
    expect(
      getPantryCoverage(buildRecipeWith(['egg', 'milk', 'egg']), buildPantryIndex(['egg'])),
    ).toEqual({ haveCount: 1, requiredCount: 2, hasNonStapleHit: true });
  });

  test('counts a staple as required and present, but not as a hit', () => {
    expect(getPantryCoverage(buildRecipeWith(['egg', 'salt']), buildPantryIndex(['salt']))).toEqual(
      { haveCount: 1, requiredCount: 2, hasNonStapleHit: false },
    );
  });

  test('ignores optional ingredients', () => {
    const ingredients = [
      buildRecipeIngredient('egg'),
      buildRecipeIngredient('milk', { optional: true }),
    ];
    expect(getPantryCoverage(buildRecipe({ ingredients }), buildPantryIndex(['milk']))).toEqual({
      haveCount: 0,
      requiredCount: 1,
      hasNonStapleHit: false,
    });
  });
});
