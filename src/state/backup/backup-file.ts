import * as v from 'valibot';

import { positiveIntegerSchema, timestampSchema } from '../../domain/schema-fields';
import { parseJson } from '../../domain/text/parse-json';
import { decodeEnvelope, type Envelope, envelopeSchema } from '../persistence/envelope';
import {
  BACKUP_STORE_NAMES,
  type BackupData,
  type BackupStoreName,
  createEnvelopesByKey,
  getDefinition,
  type UnreadableRecord,
} from './backup-data';
import { findRuleViolation } from './backup-rules';

const BACKUP_FORMAT = 'air-fryer-recipe-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 5_000_000;

/** The fields that every version of the format has. */
const headerSchema = v.looseObject({
  format: v.literal(BACKUP_FORMAT),
  version: positiveIntegerSchema,
});

const bodySchema = v.object({
  exportedAt: timestampSchema,
  stores: v.record(v.string(), v.fallback(v.nullable(envelopeSchema), null)),
});

export type Backup = { exportedAt: string; data: BackupData };

export type BackupRefusal =
  | { status: 'too-large' | 'empty' | 'wrong-format' | 'damaged' | 'newer' }
  | { status: 'invalid'; violation: string };

type ParseResult = ({ status: 'valid' } & Backup) | BackupRefusal;

export function exceedsSizeLimit(text: string): boolean {
  return new TextEncoder().encode(text).byteLength > MAX_BACKUP_BYTES;
}

/** `unreadable` is there for recovery by hand. An import ignores it. */
export function serializeBackup({ exportedAt, data }: Backup, unreadable: UnreadableRecord[]) {
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION };
  const body = { exportedAt, stores: createEnvelopesByKey(data), unreadable };
  return JSON.stringify({ ...header, ...body }, null, 2);
}

function decodeStores(
  envelopesByKey: Record<string, Envelope | null>,
): { status: 'valid'; data: BackupData } | BackupRefusal {
  const statesByName: Partial<Record<BackupStoreName, unknown>> = {};
  for (const name of BACKUP_STORE_NAMES) {
    const definition = getDefinition(name);
    const result = decodeEnvelope(definition, envelopesByKey[definition.key] ?? null);
    if (result.status === 'newer') return result;
    if (result.status === 'unreadable') {
      return { status: 'invalid', violation: `its ${definition.label} couldn’t be read` };
    }
    statesByName[name] = result.state;
  }
  // Every name now has a state that its own schema produced.
  const data = statesByName as BackupData;
  const violation = findRuleViolation(data);
  return violation === undefined ? { status: 'valid', data } : { status: 'invalid', violation };
}

export function parseBackup(fileText: string): ParseResult {
  if (exceedsSizeLimit(fileText)) return { status: 'too-large' };
  // trim also removes a byte order mark, which JSON.parse rejects.
  const text = fileText.trim();
  if (text === '') return { status: 'empty' };

  const file = parseJson(headerSchema, text);
  if (!file) return { status: text.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'wrong-format' };
  if (file.version > BACKUP_VERSION) return { status: 'newer' };

  const body = v.safeParse(bodySchema, file);
  if (!body.success) return { status: 'damaged' };
  const result = decodeStores(body.output.stores);
  return result.status === 'valid' ? { ...result, exportedAt: body.output.exportedAt } : result;
}
