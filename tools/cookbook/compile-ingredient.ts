import { convertToGrams } from '../../src/domain/amounts/convert-to-grams';
import { formatAmount } from '../../src/domain/amounts/format-amount';
import { formatIngredient } from '../../src/domain/amounts/format-ingredient';
import { ML_BY_UNIT, type Amount } from '../../src/domain/amounts/units';
import type { Ingredient } from '../../src/domain/catalog/ingredient';
import type { AmountSpan, RecipeIngredient } from '../../src/domain/catalog/recipe';
import type { IngredientToken, ReportError } from './recipe-source';
import type { ReferenceData } from './reference-data';
import { parseAmount } from './source-amount';
import { findNoteErrors } from './validate-text';

export type CompiledIngredient = {
  text: string;
  /** Offsets are relative to `text`. */
  span: AmountSpan | null;
  recipeIngredient: RecipeIngredient | null;
};

const NO_AMOUNT: Amount = { qty: 0, unit: '' };

function getWeightFieldName(unit: string): string {
  if (unit === '') return 'gramsPerPiece';
  return ML_BY_UNIT.has(unit) ? 'gramsPerCup' : `gramsPerUnit.${unit}`;
}

function findMissingData(ingredient: Ingredient, amount: Amount, data: ReferenceData): string[] {
  const { id, aisle, nutrientRef } = ingredient;
  const entryLabel = `${id} in ingredients/${aisle}.yaml`;
  const causes: string[] = [];
  if (convertToGrams(amount, ingredient) === null) {
    causes.push(`missing weight: ${entryLabel} has no ${getWeightFieldName(amount.unit)}`);
  }
  if (nutrientRef === null) {
    causes.push(`${entryLabel} has no nutrientRef`);
  } else if (!data.nutrientTable[nutrientRef]) {
    causes.push(`nutrientRef ${nutrientRef} of ${id} is missing from nutrients.json`);
  }
  return causes;
}

/** `@-balls{12}` scales and `@-each{=1%tbsp}` does not. Neither adds an ingredient. */
function compileHiddenIngredient(token: IngredientToken, amount: Amount): CompiledIngredient {
  const amountText = formatAmount(amount, 'us');
  const span = { start: 0, end: amountText.length, ingredientId: null, ...amount };
  return {
    text: `${amountText} ${token.name}`.trim(),
    span: token.quantity?.isScalable ? span : null,
    recipeIngredient: null,
  };
}

function compileListedIngredient(
  { name, modifier, note }: IngredientToken,
  amount: Amount | null,
  ingredient: Ingredient,
): CompiledIngredient {
  const recipeIngredient = {
    ingredientId: ingredient.id,
    name: ingredient.name,
    ...(amount ?? NO_AMOUNT),
    optional: modifier === 'optional',
    note,
  };
  if (!amount) return { text: name, span: null, recipeIngredient };

  const { text } = formatIngredient(recipeIngredient, 'us', ingredient);
  const span = { start: 0, end: text.length, ingredientId: ingredient.id, ...amount };
  return { text, span, recipeIngredient };
}

export function compileIngredient(
  token: IngredientToken,
  data: ReferenceData,
  reportError: ReportError,
): CompiledIngredient {
  const { name, modifier, quantity, note } = token;
  const reportTokenError: ReportError = (cause) => reportError(`@${name}: ${cause}`);
  const nameOnly = { text: name, span: null, recipeIngredient: null };
  const amount = quantity && parseAmount(quantity, reportTokenError);

  if (modifier === 'hidden') {
    if (!quantity || note) reportTokenError('a hidden ingredient takes a quantity and no note');
    return amount ? compileHiddenIngredient(token, amount) : nameOnly;
  }

  const ingredient = data.findIngredient(name);
  if (!ingredient) {
    reportTokenError('unknown ingredient');
    return nameOnly;
  }
  if (!quantity && modifier !== 'optional' && !ingredient.isStaple) {
    reportTokenError('only a staple or an optional ingredient may omit its quantity');
  }
  if (amount && !quantity.isScalable) {
    reportTokenError('only a hidden ingredient may have a fixed (=) quantity');
  }
  if (amount) findMissingData(ingredient, amount, data).forEach(reportTokenError);
  if (note) findNoteErrors(note).forEach(reportTokenError);
  return compileListedIngredient(token, amount, ingredient);
}
