export type ContentString = { key: string; text: string };

/** Every string in `value`, with the name of the nearest property that holds it. */
export function collectStrings(value: unknown, key = ''): ContentString[] {
  if (typeof value === 'string') return [{ key, text: value }];
  if (Array.isArray(value)) return value.flatMap((item) => collectStrings(item, key));
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, property]) => collectStrings(property, name));
}
