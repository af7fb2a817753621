import * as v from 'valibot';

import { decodeEnvelope } from './envelope';

const DEFINITION = {
  version: 3,
  schema: v.object({ durationMs: v.number() }),
  migrationsByVersion: {
    1: v.pipe(
      v.object({ durationMin: v.number() }),
      v.transform(({ durationMin }) => ({ durationSec: durationMin * 60 })),
    ),
    2: v.pipe(
      v.object({ durationSec: v.number() }),
      v.transform(({ durationSec }) => ({ durationMs: durationSec * 1000 })),
    ),
  },
};

test('an old state passes through each later migration', () => {
  expect(decodeEnvelope(DEFINITION, { version: 1, state: { durationMin: 2 } })).toEqual({
    status: 'valid',
    state: { durationMs: 120_000 },
  });
});

test('an old state that its migration rejects is unreadable', () => {
  expect(decodeEnvelope(DEFINITION, { version: 2, state: null }).status).toBe('unreadable');
});

test('a version without a migration is unreadable', () => {
  const envelope = { version: 3, state: { durationMs: 5 } };

  expect(decodeEnvelope({ ...DEFINITION, version: 4 }, envelope).status).toBe('unreadable');
});
