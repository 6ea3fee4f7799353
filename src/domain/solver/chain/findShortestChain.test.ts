import { getEquationSet } from '@test/helpers/solveProblem';
import fc from 'fast-check';

import { getDependencyGraph, isEdgeReady, type Edge } from './dependencyGraph';
import { findShortestChain } from './findShortestChain';

/** Exhaustive breadth-first search over every subset of known variables. */
function countFewestSteps(edges: Edge[], knownMask: number, targetMask: number) {
  let masks = [knownMask];
  for (let stepCount = 0; masks.length > 0; stepCount += 1) {
    if (masks.some((mask) => mask & targetMask)) return stepCount;
    const nextMasks = masks.flatMap((mask) =>
      edges.filter((edge) => isEdgeReady(edge, mask)).map((edge) => mask | edge.outputMask),
    );
    masks = [...new Set(nextMasks)];
  }
  return undefined;
}

it.each(['constant-acceleration', 'block-on-incline', 'ideal-gas'])(
  'matches an exhaustive search in %s',
  (id) => {
    const equationSet = getEquationSet(id);
    const { edges, getMask } = getDependencyGraph(equationSet);
    const subsets = fc.shuffledSubarray(equationSet.variables, { minLength: 4, maxLength: 7 });
    const property = fc.property(subsets, ([unknown, ...givens]) => {
      const masks = [getMask(givens), getMask([unknown])] as const;
      expect(findShortestChain(edges, ...masks)?.length).toBe(countFewestSteps(edges, ...masks));
    });
    fc.assert(property, { seed: 1, numRuns: 150 });
  },
);
