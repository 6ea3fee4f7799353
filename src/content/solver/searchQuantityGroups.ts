import { listQuantityGroups, type QuantityGroup } from '@/domain/problems/quantityGroups';
import { createSearchIndex } from '@/domain/search/createSearchIndex';
import { formatUnitSpeech } from '@/domain/units/formatUnit';

import { formulas } from '../formulaCatalog';

let cachedGroups: QuantityGroup[] | undefined;
let searchIndex: ((query: string) => QuantityGroup[]) | undefined;

/** A blank query lists every group. Variable names are indexed, so "height" finds Length. */
export function searchQuantityGroups(query: string): QuantityGroup[] {
  cachedGroups ??= listQuantityGroups(formulas);
  if (query.trim() === '') return cachedGroups;
  searchIndex ??= createSearchIndex(cachedGroups, {
    label: { getText: (group) => group.label, boost: 20 },
    otherLabels: { getText: (group) => group.otherLabels.join(' '), boost: 20 },
    unit: { getText: (group) => formatUnitSpeech(group.siUnit), boost: 3 },
    variableNames: { getText: (group) => group.variableNames.join(' ') },
  });
  return searchIndex(query);
}
