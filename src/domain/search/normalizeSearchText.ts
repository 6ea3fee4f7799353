const APOSTROPHES_AND_ACCENTS = /['’\u0300-\u036f]/g;

/** Lowercases `text`, removes accents and apostrophes, and turns "²" and "½" into digits. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(APOSTROPHES_AND_ACCENTS, '');
}
