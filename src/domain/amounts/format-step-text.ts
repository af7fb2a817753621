import type { IngredientsById } from '../catalog/ingredient';
import type { AmountSpan, Recipe, Step } from '../catalog/recipe';
import { formatAmount } from './format-amount';
import { formatIngredient } from './format-ingredient';
import { type DisplayUnits, localizeText } from './localize-text';
import { scaleAmount } from './scale-amount';

type StepTextOptions = {
  recipe: Recipe;
  servings: number;
  displayUnits: DisplayUnits;
  ingredientsById: IngredientsById;
};

function formatSpan(span: AmountSpan, options: StepTextOptions): string {
  const { recipe, servings, displayUnits, ingredientsById } = options;
  const amount = scaleAmount(span, servings, recipe.baseServings);
  const line = recipe.ingredients.find(({ ingredientId }) => ingredientId === span.ingredientId);
  if (line) {
    const ingredient = ingredientsById.get(line.ingredientId);
    return formatIngredient({ ...amount, name: line.name }, displayUnits.units, ingredient).text;
  }
  // A bare count is a number of pieces to shape or cut, which cannot be fractional.
  const qty = amount.unit === '' ? Math.max(1, Math.round(amount.qty)) : amount.qty;
  return formatAmount({ ...amount, qty }, displayUnits.units);
}

/** Words match by this many leading letters, so that "melted" matches "melt". */
const STEM_REGEX = /\b[a-z]{4}/g;

/** Returns a note such as " (finely grated)" for an ingredient's first use, unless `step` says it. */
function formatPreparationNote(
  span: AmountSpan,
  step: Step,
  { recipe, displayUnits }: StepTextOptions,
): string {
  const isSameIngredient = ({ ingredientId }: Pick<AmountSpan, 'ingredientId'>) =>
    ingredientId === span.ingredientId;
  const note = recipe.ingredients.find(isSameIngredient)?.note;
  const firstSpan = recipe.steps.flatMap(({ amounts }) => amounts).find(isSameIngredient);
  if (!note || span !== firstSpan) return '';

  const stems = note.toLowerCase().match(STEM_REGEX) ?? [note];
  const isRedundant = stems.every((stem) => step.text.toLowerCase().includes(stem));
  return isRedundant ? '' : ` (${localizeText(note, displayUnits)})`;
}

/** Returns the step's text with every amount scaled to `servings` and in the user's units. */
export function formatStepText(step: Step, options: StepTextOptions): string {
  let text = '';
  let offset = 0;
  for (const span of step.amounts) {
    text += localizeText(step.text.slice(offset, span.start), options.displayUnits);
    text += formatSpan(span, options) + formatPreparationNote(span, step, options);
    offset = span.end;
  }
  return text + localizeText(step.text.slice(offset), options.displayUnits);
}
