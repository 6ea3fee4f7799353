import { listQuantityGroups, type QuantityGroup } from '@/domain/problems/quantityGroups';
import { createSearchIndex } from '@/domain/search/createSearchIndex';
import { formatUnitSpeech } from '@/domain/units/formatUnit';

import { formulas } from '../formulaCatalog';

function buildCatalog() {
  const groups = listQuantityGroups(formulas);
  const names = groups.flatMap((group) =>
    [group.label, formatUnitSpeech(group.siUnit), ...group.otherLabels, ...group.variableNames].map(
      (text) => ({ group, text }),
    ),
  );
  return {
    groups,
    searchNames: createSearchIndex(names, { text: { getText: ({ text }) => text } }),
  };
}

let cachedCatalog: ReturnType<typeof buildCatalog> | undefined;

/**
 * Ranks the groups by how many of their labels and variable names match, so "height" finds Length.
 * A blank query lists every group.
 */
export function searchQuantityGroups(query: string): QuantityGroup[] {
  const { groups, searchNames } = (cachedCatalog ??= buildCatalog());
  if (query.trim() === '') return groups;
  const matchCounts = new Map<QuantityGroup, number>();
  const getMatchCount = (group: QuantityGroup) => matchCounts.get(group) ?? 0;
  for (const { group } of searchNames(query)) matchCounts.set(group, getMatchCount(group) + 1);
  return groups
    .filter((group) => matchCounts.has(group))
    .sort((first, second) => getMatchCount(second) - getMatchCount(first));
}
