import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const TIMESTAMP_FIELDS = ['createdAt', 'completedAt'];
const STORED_FORM_PATTERN = /T[\d:]{8}\.\d{3}Z$/;
/** A time without a zone is ambiguous, so it is left for validation to reject. */
const ZONED_TIME_PATTERN = /[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;

/** Rewrites the timestamps of an unvalidated `record` in place as UTC, so that they sort as text. */
export function normalizeTimestamps(record: unknown): void {
  if (typeof record !== 'object' || record === null) return;
  for (const field of TIMESTAMP_FIELDS) {
    const text: unknown = Reflect.get(record, field);
    if (typeof text !== 'string' || STORED_FORM_PATTERN.test(text)) continue;
    const date = parseISO(text);
    if (ZONED_TIME_PATTERN.test(text) && isValid(date))
      Reflect.set(record, field, date.toISOString());
  }
}
