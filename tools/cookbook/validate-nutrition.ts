import type { Nutrition } from '../../src/domain/catalog/nutrition';
import type { Recipe } from '../../src/domain/catalog/recipe';

const MIN_KCAL = 20;
const MIN_MAIN_COURSE_KCAL = 120;

/** Per serving. A value above these usually means a wrong unit, weight or serving count. */
const MAXIMUMS: [keyof Nutrition, number][] = [
  ['kcal', 1200],
  ['proteinG', 90],
  ['carbsG', 150],
  ['fatG', 90],
  ['sodiumMg', 2300],
];

export function findNutritionErrors({ nutrition, course }: Recipe): string[] {
  const causes: string[] = [];
  const minKcal = course === 'main' ? MIN_MAIN_COURSE_KCAL : MIN_KCAL;
  if (nutrition.kcal !== null && nutrition.kcal < minKcal) {
    causes.push(`kcal is ${nutrition.kcal} per serving, below ${minKcal} for course ${course}`);
  }
  for (const [nutrient, maximum] of MAXIMUMS) {
    const value = nutrition[nutrient];
    if (value !== null && value > maximum) {
      causes.push(`${nutrient} is ${value} per serving, above ${maximum}`);
    }
  }
  return causes.map((cause) => `implausible nutrition: ${cause}`);
}
