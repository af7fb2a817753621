export function buildStep(overrides = {}) {
  return {
    index: 0,
    text: 'Season the food.',
    timerSec: null,
    kind: 'prep',
    amounts: [],
    tempF: null,
    turns: [],
    isPerBatch: false,
    ...overrides,
  };
}

export function buildRecipeIngredient(ingredientId, overrides = {}) {
  const name = ingredientId.replaceAll('-', ' ');
  return { ingredientId, name, qty: 1, unit: '', optional: false, note: null, ...overrides };
}

/** A normalized recipe with the times and temperatures of Lemon Pepper Wings. */
export function buildRecipe(overrides = {}) {
  return {
    id: 'r-1',
    title: 'Wings',
    description: null,
    tip: null,
    storageAdvice: null,
    photoUrl: '',
    thumbnailUrl: '',
    placeholderUri: null,
    category: 'chicken',
    course: 'main',
    cuisine: 'american',
    difficulty: 'easy',
    dietTags: [],
    allergens: [],
    mainIngredientId: 'chicken-wing',
    rawProtein: 'poultry',
    baseServings: 2,
    servingsPerLoad: 2,
    isIndivisible: false,
    tempF: 400,
    tempC: 205,
    doneTempF: 165,
    prepMin: 3,
    waitMin: 0,
    preheatMin: 3,
    cookMin: 22,
    shakeAtMin: 11,
    restMin: 2,
    totalMin: 27,
    isPro: false,
    ingredients: [buildRecipeIngredient('chicken-wing', { unit: 'lb' })],
    steps: [
      buildStep({ index: 0, kind: 'preheat', timerSec: 180, tempF: 400 }),
      buildStep({ index: 1, text: 'Load the basket.', isPerBatch: true }),
      buildStep({
        index: 2,
        kind: 'cook',
        timerSec: 1320,
        tempF: 400,
        isPerBatch: true,
        turns: [{ atSec: 660, action: 'shake' }],
      }),
      buildStep({ index: 3, kind: 'rest', timerSec: 120 }),
    ],
    nutrition: {
      kcal: 400,
      proteinG: 30,
      carbsG: 2,
      fatG: 28,
      saturatedFatG: 8,
      fiberG: 0,
      sugarG: 0,
      sodiumMg: 600,
    },
    ...overrides,
  };
}
