import * as v from 'valibot';

import { servingsSchema } from '../../src/domain/amounts/scale-amount';
import { COURSES, DIFFICULTIES } from '../../src/domain/catalog/enums';
import { positiveIntegerSchema, positiveNumberSchema } from '../../src/domain/schema-fields';
import type { ReportError } from './recipe-source';

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

const frontMatterSchema = v.strictObject(
  {
    id: v.pipe(v.string(), v.regex(/^r-\d+$/, 'expected an id such as r-101')),
    title: textSchema,
    description: textSchema,
    course: v.picklist(COURSES),
    cuisine: v.pipe(v.string(), v.regex(/^[a-z]+([ -][a-z]+)*$/, 'expected lower-case words')),
    difficulty: v.picklist(DIFFICULTIES),
    main: textSchema,
    servings: servingsSchema,
    servingsPerLoad: positiveNumberSchema,
    indivisible: v.optional(v.boolean(), false),
    prepMin: positiveIntegerSchema,
    cookMin: positiveIntegerSchema,
    doneTempF: v.nullish(positiveIntegerSchema, null),
    pro: v.optional(v.boolean(), false),
    tip: textSchema,
    storage: textSchema,
    /** Read and validated by tools/pictures. */
    picture: v.optional(v.unknown()),
  },
  (issue) => {
    if (issue.expected === 'Object') return 'expected a YAML mapping between two --- lines';
    return issue.expected === 'never' ? 'unknown key' : 'missing key';
  },
);
export type FrontMatter = v.InferOutput<typeof frontMatterSchema>;

export function parseFrontMatter(input: unknown, reportError: ReportError): FrontMatter | null {
  const result = v.safeParse(frontMatterSchema, input);
  if (result.success) return result.output;
  for (const issue of result.issues) {
    reportError(`${v.getDotPath(issue) ?? 'front matter'}: ${issue.message}`);
  }
  return null;
}
