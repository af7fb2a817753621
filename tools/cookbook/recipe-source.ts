/** `qty` is a string when the author wrote something other than a number, such as "1-2". */
export type SourceQuantity = { qty: number | string; unit: string; isScalable: boolean };

export type IngredientToken = {
  type: 'ingredient';
  name: string;
  modifier: 'optional' | 'hidden' | null;
  quantity: SourceQuantity | null;
  note: string | null;
};

export type TimerToken = { type: 'timer'; name: string; quantity: SourceQuantity | null };

export type StepToken =
  | { type: 'text'; text: string }
  | { type: 'cookware'; name: string }
  | IngredientToken
  | TimerToken;

/** A .cook file as plain data, before any cookbook rule is applied. */
export type RecipeSource = { frontMatter: unknown; steps: StepToken[][] };

/** Records a cause and lets compilation continue, so that one run reports every error. */
export type ReportError = (cause: string) => void;
