/** A chart row with the figures of frozen chicken nuggets. */
export function buildChartFood(overrides = {}) {
  return {
    id: 'frozen-nuggets',
    name: 'Frozen nuggets',
    synonyms: [],
    state: 'frozen',
    group: 'poultry',
    size: 'One layer',
    tempF: 385,
    minMinutes: 9,
    maxMinutes: 12,
    turnAction: 'shake',
    turnCount: 1,
    doneTempF: 165,
    restMin: 0,
    doneCue: 'Crisp',
    rawProtein: null,
    servingsPerLoad: 4,
    source: null,
    allergens: null,
    dietTags: [],
    knownFacts: { allergens: ['gluten'], dietTags: [] },
    ...overrides,
  };
}
