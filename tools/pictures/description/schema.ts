import * as v from 'valibot';
import { parseColor, parseRamp } from '../engine/color';
import { createFoodSide } from '../foods/food-side';
import { COATINGS, GARNISHES, NAMED_PALETTES, SHAPES, SIDES, TOPPINGS } from '../foods/registry';
import { LAYOUTS } from '../layouts/registry';
import { CITRUS_FRUITS } from '../scene/citrus';
import { CLOTH_COLORS } from '../scene/cloth';
import { TABLES } from '../scene/tables';
import { CERAMIC_COLORS, ramekin, ramekins } from '../scene/vessels/ceramics';
import { VESSELS } from '../scene/vessels/registry';
import {
  createNameSchema,
  createObjectSchema,
  createRangeSchema,
  HEX_COLOR_PATTERN,
  HEX_RAMP_PATTERN,
} from './fields';

const MAXIMUM_PIECE_COUNT = 400;
const HEX_COLOR = {
  pattern: HEX_COLOR_PATTERN,
  label: 'a hex color such as "38626a"',
  parseValue: parseColor,
};
const HEX_RAMP = {
  pattern: HEX_RAMP_PATTERN,
  label: 'hex colors from pale to dark such as "f6df98 c27422"',
  parseValue: parseRamp,
};

/** The names that each field accepts, for `npm run pictures -- --list`. */
export const NAMES_BY_FIELD = {
  vessel: VESSELS,
  vesselColor: CERAMIC_COLORS,
  table: TABLES,
  cloth: CLOTH_COLORS,
  layout: LAYOUTS,
  shape: SHAPES,
  coating: COATINGS,
  toppings: TOPPINGS,
  'color, accent, dip, drizzle, drips, swoosh': NAMED_PALETTES,
  'bed, side': SIDES,
  citrus: CITRUS_FRUITS,
  garnishes: GARNISHES,
};

const paletteSchema = createNameSchema(NAMED_PALETTES, HEX_RAMP);

/** `icing` is short for `{ name: icing }`. */
const toppingSchema = v.pipe(
  v.unknown(),
  v.transform((input) => (typeof input === 'string' ? { name: input } : input)),
  createObjectSchema({ name: createNameSchema(TOPPINGS), color: v.optional(paletteSchema) }),
  v.transform(({ name: topping, color }) => ({ ...topping, color: color ?? topping.color })),
);

const foodSchema = createObjectSchema({
  shape: createNameSchema(SHAPES),
  count: v.optional(v.pipe(createRangeSchema(1, MAXIMUM_PIECE_COUNT), v.integer()), 1),
  size: v.optional(createRangeSchema(0.2, 2)),
  coating: v.optional(createNameSchema(COATINGS)),
  color: v.optional(paletteSchema),
  accent: v.optional(paletteSchema),
  toppings: v.optional(v.array(toppingSchema)),
});

const layoutSchema = v.optional(createNameSchema(LAYOUTS), 'pile');

const namedSideSchema = createNameSchema(SIDES);
const foodSideSchema = v.pipe(
  createObjectSchema({ ...foodSchema.entries, layout: layoutSchema }),
  v.transform(({ layout, ...food }) => createFoodSide(food, layout)),
);
// A union would report both alternatives' errors; choosing first reports only the relevant one.
const sideSchema = v.lazy((input) =>
  typeof input === 'string' ? namedSideSchema : foodSideSchema,
);

const fillingSchema = createObjectSchema({
  coating: createNameSchema(COATINGS),
  color: paletteSchema,
  toppings: v.optional(v.array(toppingSchema)),
});

const descriptionSchema = v.pipe(
  createObjectSchema({
    vessel: createNameSchema(VESSELS),
    vesselColor: v.optional(createNameSchema(CERAMIC_COLORS, HEX_COLOR)),
    table: v.optional(createNameSchema(TABLES)),
    cloth: v.optional(createNameSchema(CLOTH_COLORS, HEX_COLOR)),
    foods: v.optional(v.array(foodSchema), []),
    layout: layoutSchema,
    filling: v.optional(fillingSchema),
    bed: v.optional(sideSchema),
    side: v.optional(sideSchema),
    swoosh: v.optional(paletteSchema),
    drips: v.optional(paletteSchema),
    dip: v.optional(paletteSchema),
    drizzle: v.optional(paletteSchema),
    citrus: v.optional(createNameSchema(CITRUS_FRUITS)),
    garnishes: v.optional(v.array(createNameSchema(GARNISHES)), []),
    seed: v.optional(v.pipe(v.number(), v.integer()), 0),
  }),
  v.check(
    ({ foods, filling }) => foods.length > 0 || filling !== undefined,
    'expected foods, filling or both',
  ),
  v.check(
    ({ vessel, side, dip, citrus }) =>
      ![ramekin, ramekins].includes(vessel) || !(side ?? dip ?? citrus),
    'a ramekin has no room for side, dip or citrus',
  ),
);

/** A recipe's `picture`, with every name resolved to its definition. */
export type Description = v.InferOutput<typeof descriptionSchema>;

type ParseResult =
  { status: 'valid'; description: Description } | { status: 'invalid'; errors: string[] };

export function parseDescription(input: unknown, filePath: string): ParseResult {
  const result = v.safeParse(descriptionSchema, input);
  if (result.success) return { status: 'valid', description: result.output };
  const errors = result.issues.map((issue) => {
    const field = ['picture', v.getDotPath(issue)].filter(Boolean).join('.');
    return `${filePath}: ${field}: ${issue.message}`;
  });
  return { status: 'invalid', errors };
}
