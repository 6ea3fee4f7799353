const OPENING_TOKENS = ['{', '(', '\\left', '\\begin'];
const CLOSING_TOKENS = ['}', ')', '\\right', '\\end'];
const RELATIONS = ['=', '\\approx', '\\equiv', '\\le', '\\leq', '\\ge', '\\geq', '<', '>'];

/** Splits `tex` before each of `separators` that lies outside every group and environment. */
export function splitTex(tex: string, separators: readonly string[]): string[] {
  const parts: string[] = [];
  let depth = 0;
  let startIndex = 0;
  for (const { 0: token, index } of tex.matchAll(/\\[a-zA-Z]+|\\.|\S/g)) {
    if (OPENING_TOKENS.includes(token)) depth++;
    else if (CLOSING_TOKENS.includes(token)) depth--;
    else if (depth === 0 && separators.includes(token) && tex.slice(startIndex, index).trim()) {
      parts.push(tex.slice(startIndex, index));
      startIndex = index;
    }
  }
  return [...parts, tex.slice(startIndex)];
}

export const splitAtRelations = (tex: string) => splitTex(tex, RELATIONS);
