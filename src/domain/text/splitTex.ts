import { maskGroups, TEX_TOKEN } from './maskGroups';

const RELATIONS = ['=', '\\approx', '\\equiv', '\\le', '\\leq', '\\ge', '\\geq', '<', '>'];

// After one of these, a sign is unary or is an argument.
const OPERAND_PREFIXES = [...RELATIONS, '^', '_', '\\not', '\\times', '\\cdot'];

/** `indices` must be in ascending order. */
export const splitAtIndices = (tex: string, indices: number[]) =>
  [0, ...indices].map((startIndex, partIndex) => tex.slice(startIndex, indices[partIndex]));

/** Splits `tex` before each of `separators` that lies outside every group and environment. */
export function splitTex(tex: string, separators: readonly string[]): string[] {
  const indices: number[] = [];
  let canSplit = false;
  for (const { 0: token, index } of maskGroups(tex).matchAll(TEX_TOKEN)) {
    if (canSplit && separators.includes(token)) indices.push(index);
    canSplit = !OPERAND_PREFIXES.includes(token);
  }
  return splitAtIndices(tex, indices);
}

export const startsWithRelation = (tex: string) =>
  RELATIONS.includes(tex.match(TEX_TOKEN)?.[0] ?? '');

export const splitAtRelations = (tex: string) => splitTex(tex, RELATIONS);
