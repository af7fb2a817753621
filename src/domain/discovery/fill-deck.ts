import type { Recipe } from '../catalog/recipe';
import { computeBasicCoverages, type PantryCoverage } from '../pantry/pantry-coverage';
import type { PantryIndex } from '../pantry/pantry-index';
import { createPreferenceScorer, type SwipedRecipe } from './preference-model';

/** The top card and the one that shows behind it. */
const DECK_SIZE = 2;

const WEIGHTS = { pantry: 1.2, mainCourse: 0.2, noise: 0.4, repetition: 0.4 };

/** How many of the preceding cards a new card should differ from. */
const VARIETY_WINDOW_SIZE = 3;

/** Exceeds any difference in scores, so a category that fills the window gives way to another. */
const CATEGORY_STREAK_PENALTY = 10;

/** Bounds the work per swipe in a large catalog. */
const MAX_SAMPLE_SIZE = 400;

type FillDeckOptions = {
  /** The cards that are already on screen, top first. */
  currentIds: readonly string[];
  /** The eligible recipes that have not been swiped. */
  candidates: readonly Recipe[];
  /** Oldest first. */
  swipes: readonly SwipedRecipe[];
  pantryIndex: PantryIndex;
  /** In [0, 1). Varies the order between launches while keeping this function pure. */
  seed: number;
};

/** A hash of `seed` and `index` in [0, 1). */
function getNoise(seed: number, index: number): number {
  return Math.abs(Math.sin(seed * 1000 + index) * 10_000) % 1;
}

/** Takes evenly spaced candidates. Successive values of `offset` cover all of them. */
function sampleCandidates(candidates: readonly Recipe[], offset: number): Recipe[] {
  const stride = Math.ceil(candidates.length / MAX_SAMPLE_SIZE);
  return candidates.filter((_, index) => (index + offset) % stride === 0);
}

function getPantryRatio({ haveCount, requiredCount, hasNonStapleHit }: PantryCoverage): number {
  return hasNonStapleHit ? haveCount / requiredCount : 0;
}

function countRepeatedFeatures(recipe: Recipe, recentRecipes: readonly Recipe[]): number {
  let count = 0;
  for (const { category, cuisine, mainIngredientId } of recentRecipes) {
    if (recipe.category === category) count++;
    if (recipe.cuisine === cuisine) count++;
    if (mainIngredientId !== null && recipe.mainIngredientId === mainIngredientId) count++;
  }
  return count;
}

function getRepetitionPenalty(recipe: Recipe, recentRecipes: readonly Recipe[]): number {
  const extendsStreak =
    recentRecipes.length === VARIETY_WINDOW_SIZE &&
    recentRecipes.every(({ category }) => category === recipe.category);
  const streakPenalty = extendsStreak ? CATEGORY_STREAK_PENALTY : 0;
  return streakPenalty + WEIGHTS.repetition * countRepeatedFeatures(recipe, recentRecipes);
}

/** Keeps the current cards that are still candidates, in order, and appends the best others. */
export function fillDeck(options: FillDeckOptions): Recipe[] {
  const { currentIds, candidates, swipes, pantryIndex, seed } = options;
  const cards = currentIds
    .flatMap((id) => candidates.find((recipe) => recipe.id === id) ?? [])
    .slice(0, DECK_SIZE);
  if (cards.length === DECK_SIZE) return cards;

  const scorePreference = createPreferenceScorer(swipes);
  const sample = sampleCandidates(candidates, swipes.length);
  const getCoverage = computeBasicCoverages(sample, pantryIndex);
  const scoredCandidates = sample.map((recipe, index) => ({
    recipe,
    baseScore:
      scorePreference(recipe) +
      WEIGHTS.pantry * getPantryRatio(getCoverage(index)) +
      (recipe.course === 'main' ? WEIGHTS.mainCourse : 0) +
      WEIGHTS.noise * getNoise(seed, index),
  }));
  const swipedRecipes = swipes.map(({ recipe }) => recipe);

  while (cards.length < Math.min(DECK_SIZE, scoredCandidates.length)) {
    const recentRecipes = [...swipedRecipes, ...cards].slice(-VARIETY_WINDOW_SIZE);
    const bestCandidate = scoredCandidates
      .filter(({ recipe }) => !cards.includes(recipe))
      .map(({ recipe, baseScore }) => ({
        recipe,
        score: baseScore - getRepetitionPenalty(recipe, recentRecipes),
      }))
      .reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
    cards.push(bestCandidate.recipe);
  }
  return cards;
}
