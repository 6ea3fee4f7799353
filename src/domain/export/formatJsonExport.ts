import { ENTITY_NAMES, FORMAT_VERSION, type UserData } from '../records/entities';

/** Distinguishes an export from another app's JSON that also has a `formatVersion`. */
export const EXPORT_APP_ID = 'fulcrum';

export function formatJsonExport(data: UserData, exportedAt: Date): string {
  const document = {
    app: EXPORT_APP_ID,
    formatVersion: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, data[entity]])),
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
