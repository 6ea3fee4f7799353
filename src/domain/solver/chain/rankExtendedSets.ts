import type { Variable } from '@/domain/units/variable';

import type { EquationSet } from '../equationSet';
import { getDependencyGraph } from './dependencyGraph';
import { findShortestChain } from './findShortestChain';
import { listExtendedSets } from './listExtendedSets';

/** Lists the extended sets that reach `unknown` from `givens`, the shortest chain first. */
export function rankExtendedSets(
  equationSet: EquationSet,
  givens: Variable[],
  unknown: Variable,
): EquationSet[] {
  return listExtendedSets(equationSet)
    .flatMap((extendedSet) => {
      const { edges, getMask } = getDependencyGraph(extendedSet);
      const chain = findShortestChain(edges, getMask(givens), getMask([unknown]));
      return chain ? [{ extendedSet, stepCount: chain.length }] : [];
    })
    .sort((first, second) => first.stepCount - second.stepCount)
    .map(({ extendedSet }) => extendedSet);
}
