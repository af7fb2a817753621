import * as v from 'valibot';
import { parseDocument } from 'yaml';

import type { RecipeSource, ReportError, SourceQuantity, StepToken } from './recipe-source';

export type ParseRecipe = (fileContent: string, reportError: ReportError) => RecipeSource | null;

const FRONT_MATTER_PATTERN = /^---\n.*?\n(?=---\n)/s;
const FAILED_PARSE_OUTPUT = '<no output>';
const MODIFIERS_BY_PREFIX = new Map<string, 'optional' | 'hidden'>([
  ['?', 'optional'],
  ['-', 'hidden'],
]);

const fractionSchema = v.pipe(
  v.object({ whole: v.number(), num: v.number(), den: v.number() }),
  v.transform(({ whole, num, den }) => whole + num / den),
);
const numberSchema = v.pipe(
  v.object({ value: v.union([v.number(), fractionSchema]) }),
  v.transform(({ value }) => value),
);
const quantitySchema = v.pipe(
  v.object({
    value: v.object({ value: v.union([v.string(), numberSchema]) }),
    unit: v.nullable(v.string(), ''),
    scalable: v.boolean(),
  }),
  v.transform(
    ({ value, unit, scalable }): SourceQuantity => ({ qty: value.value, unit, isScalable: scalable }),
  ),
);
const componentsSchema = v.array(
  v.object({
    name: v.nullable(v.string(), ''),
    quantity: v.nullable(quantitySchema),
    note: v.nullish(v.string(), null),
  }),
);
const itemSchema = v.variant('type', [
  v.object({ type: v.literal('text'), value: v.string() }),
  v.object({ type: v.picklist(['ingredient', 'cookware', 'timer']), index: v.number() }),
]);
const blockSchema = v.variant('type', [
  v.object({ type: v.literal('step'), value: v.object({ items: v.array(itemSchema) }) }),
  v.object({ type: v.literal('text') }),
]);
const parserOutputSchema = v.object({
  sections: v.array(v.object({ name: v.nullable(v.string()), content: v.array(blockSchema) })),
  ingredients: componentsSchema,
  cookware: componentsSchema,
  timers: componentsSchema,
});
type ParserOutput = v.InferOutput<typeof parserOutputSchema>;

function convertItem(item: v.InferOutput<typeof itemSchema>, output: ParserOutput): StepToken {
  if (item.type === 'text') return { type: 'text', text: item.value };

  const { ingredients, cookware, timers } = output;
  const component = { ingredient: ingredients, cookware, timer: timers }[item.type][item.index];
  if (!component) throw new Error(`Parser output has no ${item.type} at index ${item.index}`);

  const { name, quantity, note } = component;
  if (item.type === 'cookware') return { type: 'cookware', name };
  if (item.type === 'timer') return { type: 'timer', name, quantity };
  const modifier = MODIFIERS_BY_PREFIX.get(name.charAt(0)) ?? null;
  return { type: 'ingredient', name: modifier ? name.slice(1) : name, modifier, quantity, note };
}

function extractSteps(output: ParserOutput, reportError: ReportError): StepToken[][] {
  const blocks = output.sections.flatMap(({ content }) => content);
  if (output.sections.some(({ name }) => name) || blocks.some(({ type }) => type === 'text')) {
    reportError('sections (=) and note blocks (>) are not supported; use a step or the tip key');
  }
  return blocks
    .filter((block) => block.type === 'step')
    .map((block) => block.value.items.map((item) => convertItem(item, output)));
}

export async function createRecipeParser(): Promise<ParseRecipe> {
  // Node loads the package's WebAssembly module only through the ES module loader.
  const { Parser } = await import('@cooklang/cooklang');
  const parser = new Parser();
  parser.load_units = false;
  // The modifiers extension omits "?" and "-" from its output. Without it they stay in the name.
  parser.extensions = 0;

  return (fileContent, reportError) => {
    const normalizedContent = fileContent.trimStart().replaceAll('\r\n', '\n');
    const frontMatter = parseDocument(FRONT_MATTER_PATTERN.exec(normalizedContent)?.[0] ?? '');
    for (const error of frontMatter.errors) reportError(`front matter: ${error.message.trim()}`);
    if (frontMatter.errors.length > 0) return null;

    // Parser.parse aborts on a syntax error, whereas parse_full returns a report in HTML.
    const result = parser.parse_full(normalizedContent, true);
    if (result.value === FAILED_PARSE_OUTPUT) {
      reportError(`invalid Cooklang: ${result.error.replace(/<[^>]+>/g, '').trim()}`);
      return null;
    }
    const output = v.parse(parserOutputSchema, JSON.parse(result.value));
    return { frontMatter: frontMatter.toJS(), steps: extractSteps(output, reportError) };
  };
}
