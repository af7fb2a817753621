import { buildRecipe } from '../../../test/support/builders';
import { applyCookFeedback, getDefaultServings } from './recipe-preferences';

test.each([
  [0, 'needed-more', true, 10],
  [10, 'needed-less', true, 0],
  [-10, 'needed-less', true, -10],
  [-10, 'needed-less', false, -20],
  [50, 'needed-more', false, 50],
])(
  '%i percent with %s (raw protein: %s) becomes %i',
  (percent, feedback, hasRawProtein, expected) => {
    expect(applyCookFeedback(percent, feedback, hasRawProtein)).toBe(expected);
  },
);

test.each([
  [{}, 5, 5],
  [{}, 2, 4],
  [{ course: 'dessert' }, 5, 4],
  [{ isIndivisible: true }, 5, 4],
])(
  'a recipe for 4 with %j opens for a household of %i at %i servings',
  (overrides, householdSize, expected) => {
    expect(getDefaultServings(buildRecipe({ baseServings: 4, ...overrides }), householdSize)).toBe(
      expected,
    );
  },
);
