import * as v from 'valibot';

import { positiveIntegerSchema } from '../../domain/schema-fields';
import type { StoreDefinition } from './store-definitions';

/** The stored form of one store. */
export const envelopeSchema = v.object({
  version: positiveIntegerSchema,
  state: v.optional(v.unknown()),
});
export type Envelope = v.InferOutput<typeof envelopeSchema>;

export type DecodeResult<State> =
  { status: 'valid'; state: State } | { status: 'newer' } | { status: 'unreadable' };

export function createEnvelope<State>(definition: StoreDefinition<State>, state: State): Envelope {
  return { version: definition.version, state };
}

export function decodeEnvelope<State>(
  definition: StoreDefinition<State>,
  envelope: Envelope | null,
): DecodeResult<State> {
  if (envelope === null) return { status: 'unreadable' };
  if (envelope.version > definition.version) return { status: 'newer' };
  const result = v.safeParse(definition.schema, envelope.state, { abortEarly: true });
  return result.success ? { status: 'valid', state: result.output } : { status: 'unreadable' };
}
