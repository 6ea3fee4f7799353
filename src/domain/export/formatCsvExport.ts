import type { Attempt } from '../records/attempt';
import { formatDateKey } from '../records/formatDateKey';

export const CSV_HEADER = 'date,topic,question,correct,hint';

/** An imported id may hold any text, so whatever could split a cell or start a formula is replaced. */
function sanitizeId(id: string): string {
  return id.replace(/^-|[^\w.:/#-]/g, '_');
}

/** Returns one row per attempt, oldest first. */
export function formatCsvExport(attempts: readonly Attempt[]): string {
  const rows = attempts
    .map((attempt) => ({ attempt, time: Date.parse(attempt.createdAt) }))
    .sort((left, right) => left.time - right.time)
    .map(({ attempt, time }) =>
      [
        formatDateKey(new Date(time)),
        sanitizeId(attempt.topicId),
        sanitizeId(attempt.questionId),
        attempt.correct,
        attempt.hintShown,
      ].join(','),
    );
  return `${[CSV_HEADER].concat(rows).join('\n')}\n`;
}
