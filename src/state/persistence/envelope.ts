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

  let { state } = envelope;
  for (let version = envelope.version; version < definition.version; version++) {
    const migration = definition.migrationsByVersion?.[version];
    const migrated = migration && v.safeParse(migration, state);
    if (!migrated?.success) return { status: 'unreadable' };
    state = migrated.output;
  }
  const result = v.safeParse(definition.schema, state, { abortEarly: true });
  return result.success ? { status: 'valid', state: result.output } : { status: 'unreadable' };
}
