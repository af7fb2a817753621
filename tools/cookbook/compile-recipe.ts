import type { Category } from '../../src/domain/catalog/enums';
import type { Recipe } from '../../src/domain/catalog/recipe';
import { assembleRecipe } from './assemble-recipe';
import { compileStep } from './compile-step';
import { parseFrontMatter, type FrontMatter } from './parse-front-matter';
import type { RecipeSource, ReportError } from './recipe-source';
import type { ReferenceData } from './reference-data';
import { findNutritionErrors } from './validate-nutrition';
import { findSafetyErrors } from './validate-safety';
import { findStepErrors, findTimeErrors } from './validate-steps';
import { findProseErrors } from './validate-text';

const PROSE_KEYS = ['description', 'tip', 'storage'] as const;

function findFrontMatterErrors(frontMatter: FrontMatter, recipe: Recipe): string[] {
  const causes = PROSE_KEYS.flatMap((key) =>
    findProseErrors(frontMatter[key]).map((cause) => `${key}: ${cause}`),
  );
  const hasMainIngredient = recipe.ingredients.some(
    ({ ingredientId, optional }) => ingredientId === recipe.mainIngredientId && !optional,
  );
  if (!hasMainIngredient) causes.push(`main: "${frontMatter.main}" is not a required ingredient`);
  return causes;
}

/** The result is a valid recipe only if `reportError` was never called. */
export function compileRecipe(
  source: RecipeSource,
  category: Category,
  data: ReferenceData,
  reportError: ReportError,
): Recipe | null {
  const frontMatter = parseFrontMatter(source.frontMatter, reportError);
  const steps = source.steps.map((tokens, index) =>
    compileStep(tokens, data, (cause) => reportError(`step ${index + 1}: ${cause}`)),
  );
  findStepErrors(steps).forEach(reportError);
  if (!frontMatter) return null;

  const recipe = assembleRecipe(frontMatter, steps, category, data);
  findFrontMatterErrors(frontMatter, recipe).forEach(reportError);
  findTimeErrors(steps, frontMatter).forEach(reportError);
  findSafetyErrors(recipe, steps, data.ingredientsById).forEach(reportError);
  findNutritionErrors(recipe).forEach(reportError);
  return recipe;
}
