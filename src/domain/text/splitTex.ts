const OPENING_TOKENS = ['{', '(', '\\left', '\\begin'];
const CLOSING_TOKENS = ['}', ')', '\\right', '\\end'];
const RELATIONS = ['=', '\\approx', '\\equiv', '\\le', '\\leq', '\\ge', '\\geq', '<', '>'];

// After one of these, a sign is unary or is an argument.
const OPERAND_PREFIXES = [...RELATIONS, '^', '_', '\\not', '\\times', '\\cdot'];

/** Splits `tex` before each of `separators` that lies outside every group and environment. */
export function splitTex(tex: string, separators: readonly string[]): string[] {
  const parts: string[] = [];
  let depth = 0;
  let startIndex = 0;
  let canSplit = false;
  for (const { 0: token, index } of tex.matchAll(/\\[a-zA-Z]+|\\.|\S/g)) {
    if (OPENING_TOKENS.includes(token)) depth++;
    else if (CLOSING_TOKENS.includes(token)) depth--;
    else if (depth === 0 && canSplit && separators.includes(token)) {
      parts.push(tex.slice(startIndex, index));
      startIndex = index;
    }
    canSplit = !OPERAND_PREFIXES.includes(token);
  }
  return [...parts, tex.slice(startIndex)];
}

export const splitAtRelations = (tex: string) => splitTex(tex, RELATIONS);
