import * as v from 'valibot';

export const nonEmptyStringSchema = v.pipe(v.string(), v.nonEmpty());
export const nonNegativeNumberSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const positiveNumberSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));
export const nonNegativeIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const positiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  // ISO 8601 allows forms that Date cannot parse, such as an offset without minutes.
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
