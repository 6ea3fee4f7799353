import type { SharedFile } from '@/services/fileSharer';

import type { UserData } from '../records/entities';
import { formatDateKey } from '../records/formatDateKey';
import { formatCsvExport } from './formatCsvExport';
import { formatJsonExport } from './formatJsonExport';

export type ExportFormat = 'json' | 'csv';

export function createExportFile(format: ExportFormat, data: UserData, now: Date): SharedFile {
  const name = `fulcrum-${formatDateKey(now)}.${format}`;
  return format === 'json'
    ? { name, mimeType: 'application/json', text: formatJsonExport(data, now) }
    : { name, mimeType: 'text/csv', text: formatCsvExport(data.attempts) };
}
