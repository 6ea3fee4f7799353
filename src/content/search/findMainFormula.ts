import { parseSearchQuery } from '@/domain/search/parseSearchQuery';
import { stemWord } from '@/domain/search/stemWord';
import type { Formula } from '@/domain/solver/formula';

import { findFormula } from '../formulaCatalog';

/** Broad terms occur in many titles, but often not in that of the formula which a course teaches first. */
export const MAIN_FORMULA_IDS: Record<string, string> = {
  charge: 'electric-current',
  distance: 'average-speed',
  efficiency: 'energy-efficiency',
  electricity: 'ohms-law',
  entropy: 'entropy-change',
  force: 'newtons-second-law',
  gravity: 'weight',
  heat: 'specific-heat',
  lens: 'thin-lens-equation',
  light: 'light-wave-speed',
  'magnetic field': 'magnetic-force-charge',
  resistance: 'ohms-law',
  spring: 'hookes-law',
  time: 'average-speed',
  voltage: 'ohms-law',
  wavelength: 'wave-speed',
};

const joinStems = (words: string[]) => words.map(stemWord).join(' ');

/** Returns the main formula of a broad term, if `query` asks for nothing else. */
export function findMainFormula(query: string): Formula | undefined {
  const queryStems = joinStems(parseSearchQuery(query));
  const term = Object.keys(MAIN_FORMULA_IDS).find(
    (key) => joinStems(key.split(' ')) === queryStems,
  );
  return term ? findFormula(MAIN_FORMULA_IDS[term]) : undefined;
}
