import * as v from 'valibot';

/** Returns null when `text` is not JSON or its value does not match `schema`. */
export function parseJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  text: string,
): Output | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}
