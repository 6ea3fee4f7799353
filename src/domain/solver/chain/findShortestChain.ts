import { findReachableMask, isEdgeReady, type Edge, type VariableMask } from './dependencyGraph';

function countBits(mask: VariableMask): number {
  let count = 0;
  for (let remainder = mask; remainder !== 0; remainder &= remainder - 1) count += 1;
  return count;
}

/** Orders acyclic `edges` so that each one follows the edges that give its inputs. */
function sortTopologically(edges: Edge[], knownMask: VariableMask): Edge[] {
  const edge = edges.find((candidate) => isEdgeReady(candidate, knownMask));
  return edge ? [edge, ...sortTopologically(edges, knownMask | edge.outputMask)] : [];
}

/** Returns `mask` plus the outputs of `edges` that depend on it. */
function findDependentMask(edges: Edge[], mask: VariableMask): VariableMask {
  let dependentMask = mask;
  for (const edge of edges) {
    if ((edge.inputMask & dependentMask) !== 0) dependentMask |= edge.outputMask;
  }
  return dependentMask === mask ? mask : findDependentMask(edges, dependentMask);
}

/**
 * Returns the fewest one-unknown steps that lead from `knownMask` to `targetMask`, or null if no
 * chain exists. It searches backward from the target, by iterative deepening.
 */
export function findShortestChain(
  edges: Edge[],
  knownMask: VariableMask,
  targetMask: VariableMask,
): Edge[] | null {
  const openEdges = edges.filter(
    (edge) => (edge.outputMask & knownMask) === 0 && (edge.inputMask & targetMask) === 0,
  );
  const edgesByOutput = new Map<VariableMask, Edge[]>();

  /** Lists the edges to `outputMask` whose inputs are reachable without that output. */
  function getUsableEdges(outputMask: VariableMask): Edge[] {
    const cachedEdges = edgesByOutput.get(outputMask);
    if (cachedEdges) return cachedEdges;
    const otherEdges = openEdges.filter((edge) => edge.outputMask !== outputMask);
    const reachableMask = findReachableMask(otherEdges, knownMask);
    const usableEdges = openEdges.filter(
      (edge) => edge.outputMask === outputMask && isEdgeReady(edge, reachableMask),
    );
    edgesByOutput.set(outputMask, usableEdges);
    return usableEdges;
  }

  function extendChain(
    chain: Edge[],
    solvedMask: VariableMask,
    pendingMask: VariableMask,
    maxLength: number,
  ): Edge[] | null {
    if (pendingMask === 0) return chain;
    const outputMask = pendingMask & -pendingMask;
    const dependentMask = findDependentMask(chain, outputMask);
    const nextSolvedMask = solvedMask | outputMask;
    for (const edge of getUsableEdges(outputMask)) {
      const nextPendingMask = (pendingMask | edge.inputMask) & ~nextSolvedMask;
      const isCyclic = (edge.inputMask & dependentMask) !== 0;
      if (isCyclic || chain.length + 1 + countBits(nextPendingMask) > maxLength) continue;
      const result = extendChain([...chain, edge], nextSolvedMask, nextPendingMask, maxLength);
      if (result) return result;
    }
    return null;
  }

  if (getUsableEdges(targetMask).length === 0) return null;
  // The target is reachable, so the loop ends within the number of variables.
  for (let maxLength = 1; ; maxLength += 1) {
    const chain = extendChain([], knownMask, targetMask, maxLength);
    if (chain) return sortTopologically(chain, knownMask);
  }
}
