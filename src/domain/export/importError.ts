import type { EntityName } from '../records/entities';
import { ENTITY_LABELS } from './entityLabels';

export const MAX_IMPORT_MEGABYTES = 50;

export type ImportError =
  | { code: 'tooLarge' | 'unreadable' | 'empty' | 'csvExport' | 'notAnExport' | 'invalidJson' }
  | { code: 'invalidVersion' | 'newerFormat' | 'storageUnreadable' }
  | { code: 'invalidEntity'; entity: EntityName }
  | { code: 'invalidRecord'; entity: EntityName; index: number; field?: string };

const EXPORT_AGAIN = 'Export it again and choose the new file.';

export function describeImportError(error: ImportError): string {
  switch (error.code) {
    case 'tooLarge':
      return `This file is larger than ${MAX_IMPORT_MEGABYTES} MB, the most that Fulcrum can import.`;
    case 'unreadable':
      return 'This file couldn’t be read. Save a JSON export to this phone and choose it again.';
    case 'empty':
      return `This file is empty. ${EXPORT_AGAIN}`;
    case 'csvExport':
      return 'This is a CSV export, which only lists answers. Choose a JSON export instead.';
    case 'notAnExport':
      return 'This file isn’t a Fulcrum export. Choose a file made with Export JSON in Settings.';
    case 'invalidJson':
      return `This export is cut off or is no longer valid JSON. ${EXPORT_AGAIN}`;
    case 'invalidVersion':
      return `This export has a missing or invalid “formatVersion”. ${EXPORT_AGAIN}`;
    case 'newerFormat':
      return 'This export comes from a newer version of Fulcrum. Update the app, then try again.';
    case 'storageUnreadable':
      return 'Some of the data already on this phone couldn’t be read. Restart Fulcrum, then try again.';
    case 'invalidEntity':
      return `The “${ENTITY_LABELS[error.entity]}” part of this export is missing or damaged. ${EXPORT_AGAIN}`;
    case 'invalidRecord': {
      const problem = error.field ? `has a missing or invalid “${error.field}”` : 'is damaged';
      return `Entry ${error.index + 1} under “${ENTITY_LABELS[error.entity]}” ${problem}. ${EXPORT_AGAIN}`;
    }
  }
}
