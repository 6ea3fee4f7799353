import type { PickedFile } from '@/services/filePicker';

import { MAX_IMPORT_MEGABYTES } from './importError';
import { parseJsonExport, type ParseExportResult } from './parseJsonExport';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export async function readExportFile(file: PickedFile): Promise<ParseExportResult> {
  if (file.sizeInBytes > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) {
    return { ok: false, error: { code: 'tooLarge' } };
  }
  try {
    return parseJsonExport(await file.readText());
  } catch {
    return { ok: false, error: { code: 'unreadable' } };
  }
}
