import { z } from 'zod';

import {
  COLLECTION_NAMES,
  ENTITIES,
  ENTITY_NAMES,
  FORMAT_VERSION,
  type EntityName,
  type UserData,
} from '../records/entities';
import { parseJson } from '../records/parseJson';
import { CSV_HEADER } from './formatCsvExport';
import { EXPORT_APP_ID } from './formatJsonExport';
import type { ImportError } from './importError';
import { normalizeTimestamps } from './normalizeTimestamps';

/** In UTF-16 code units of JSON. A larger record could make its storage key unreadable. */
const MAX_RECORD_LENGTH = 50_000;

const envelopeSchema = z.looseObject({ app: z.literal(EXPORT_APP_ID) });
const formatVersionSchema = z.int().positive();

export type ParseExportResult = { ok: true; data: UserData } | { ok: false; error: ImportError };

function classifyInvalidJson(text: string): ImportError {
  if (text === '') return { code: 'empty' };
  if (text.startsWith(CSV_HEADER)) return { code: 'csvExport' };
  return { code: text.includes('formatVersion') ? 'invalidJson' : 'notAnExport' };
}

function findRecordError(entity: EntityName, values: unknown[]): ImportError | null {
  for (let index = 0; index < values.length; index += 1) {
    const { error } = ENTITIES[entity].schema.safeParse(values[index]);
    if (error || JSON.stringify(values[index]).length > MAX_RECORD_LENGTH) {
      return { code: 'invalidRecord', entity, index, field: error?.issues[0].path[0]?.toString() };
    }
  }
  return null;
}

/** Accepts the export only if every record is valid, so that an import is never partial. */
export function parseJsonExport(fileText: string): ParseExportResult {
  // trim also removes a byte order mark.
  const text = fileText.trim();
  const value = parseJson(text);
  if (value === undefined) return { ok: false, error: classifyInvalidJson(text) };

  const { data: envelope } = envelopeSchema.safeParse(value);
  if (!envelope) return { ok: false, error: { code: 'notAnExport' } };
  const { data: formatVersion } = formatVersionSchema.safeParse(envelope.formatVersion);
  if (!formatVersion) return { ok: false, error: { code: 'invalidVersion' } };
  if (formatVersion > FORMAT_VERSION) return { ok: false, error: { code: 'newerFormat' } };
  if (findRecordError('settings', [envelope.settings])) {
    return { ok: false, error: { code: 'invalidEntity', entity: 'settings' } };
  }
  for (const entity of COLLECTION_NAMES) {
    const records = envelope[entity];
    if (!Array.isArray(records)) return { ok: false, error: { code: 'invalidEntity', entity } };
    records.forEach(normalizeTimestamps);
    const error = findRecordError(entity, records);
    if (error) return { ok: false, error };
  }

  const entries = ENTITY_NAMES.map((entity) => [entity, envelope[entity]]);
  return { ok: true, data: Object.fromEntries(entries) as UserData };
}
