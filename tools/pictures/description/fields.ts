import * as v from 'valibot';

export const HEX_COLOR_PATTERN = /^[0-9a-f]{6}$/i;
export const HEX_RAMP_PATTERN = /^[0-9a-f]{6}( [0-9a-f]{6})+$/i;

/** A way to write a value out in full instead of naming it. */
type LiteralFormat<Value> = { pattern: RegExp; label: string; parseValue: (text: string) => Value };

export function formatNames(registry: object): string {
  return Object.keys(registry).sort().join(', ');
}

/** Accepts a key of `registry` and outputs its value. The error lists every key. */
export function createNameSchema<Value>(
  registry: Readonly<Record<string, Value>>,
  literal?: LiteralFormat<Value>,
) {
  const entries = new Map(Object.entries(registry));
  const validValues = formatNames(registry) + (literal ? `, or ${literal.label}` : '');
  const formatMessage = (received: string) =>
    `invalid value ${received}; valid values: ${validValues}`;
  return v.pipe(
    v.string((issue) => formatMessage(issue.received)),
    v.rawTransform<string, Value>(({ dataset: { value: name }, addIssue, NEVER }) => {
      const value = literal?.pattern.test(name) ? literal.parseValue(name) : entries.get(name);
      if (value !== undefined) return value;
      addIssue({ message: formatMessage(`"${name}"`) });
      return NEVER;
    }),
  );
}

/** A strict object whose errors list its fields. */
export function createObjectSchema<Entries extends v.ObjectEntries>(entries: Entries) {
  return v.strictObject(entries, (issue) => {
    if (issue.expected === 'never') return `unknown field; valid fields: ${formatNames(entries)}`;
    if (issue.input === undefined) return 'required field is missing';
    return `expected a mapping with the fields ${formatNames(entries)}`;
  });
}

export function createRangeSchema(minimum: number, maximum: number) {
  const message = `expected a number from ${minimum} to ${maximum}`;
  return v.pipe(v.number(message), v.minValue(minimum, message), v.maxValue(maximum, message));
}
