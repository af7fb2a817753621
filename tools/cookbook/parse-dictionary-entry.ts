import * as v from 'valibot';

import { PLURALS_BY_COUNT_UNIT } from '../../src/domain/amounts/units';
import type { Aisle } from '../../src/domain/catalog/enums';
import { ingredientSchema, type Ingredient } from '../../src/domain/catalog/ingredient';
import { positiveNumberSchema } from '../../src/domain/schema-fields';

type EntryResult =
  | { kind: 'valid'; ingredient: Ingredient }
  | { kind: 'invalid'; causes: string[] };

const KEBAB_CASE_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

const fields = ingredientSchema.entries;
const nutrientRefSchema = v.pipe(v.string(), v.regex(/^(ciqual|usda):\d+$/));
const countUnitSchema = v.picklist([...PLURALS_BY_COUNT_UNIT.keys()]);

const entrySchema = v.strictObject(
  {
    name: v.optional(fields.name),
    plural: v.optional(fields.plural),
    synonyms: v.optional(fields.synonyms, []),
    substitutes: v.optional(fields.substitutes, []),
    parent: v.optional(fields.parent, null),
    allergens: v.optional(fields.allergens, []),
    strictestDiet: v.optional(fields.strictestDiet, 'vegan'),
    rawProtein: v.optional(fields.rawProtein, null),
    isStaple: v.optional(fields.isStaple, false),
    isLiquid: v.optional(fields.isLiquid, false),
    nutrientRef: v.nullish(nutrientRefSchema, null),
    gramsPerCup: v.optional(fields.gramsPerCup, null),
    gramsPerPiece: v.optional(fields.gramsPerPiece, null),
    gramsPerUnit: v.optional(v.record(countUnitSchema, positiveNumberSchema), {}),
    refusePercent: v.optional(fields.refusePercent, 0),
  },
  (issue) => (issue.expected === 'never' ? 'unknown key' : 'expected a mapping'),
);

/** Validates one YAML entry and applies the defaults of its omitted keys. */
export function parseDictionaryEntry(id: string, aisle: Aisle, entry: unknown): EntryResult {
  if (!KEBAB_CASE_PATTERN.test(id)) return { kind: 'invalid', causes: ['id is not kebab-case'] };

  const result = v.safeParse(entrySchema, entry);
  if (!result.success) return { kind: 'invalid', causes: result.issues.map(formatIssue) };

  const { name = id.replaceAll('-', ' '), plural = name, ...otherFields } = result.output;
  return { kind: 'valid', ingredient: { id, name, plural, aisle, ...otherFields } };
}

function formatIssue(issue: v.BaseIssue<unknown>): string {
  const keyPath = v.getDotPath(issue);
  return keyPath ? `${keyPath}: ${issue.message}` : issue.message;
}
