import { addMultiplicationSign, splitProduct } from './splitProduct';
import { splitAtRelations, splitTex, startsWithRelation } from './splitTex';
import { measureTex } from './typesetTex';

type BreakRule = {
  splitLine: (tex: string) => string[];
  /** In em. A narrower part, such as the `t` of `t = …` or the `1` of `1 + …`, stays with the next. */
  minLineWidth: number;
  /** Rewrites a part that starts a continuation line. */
  startLine?: (part: string) => string;
};

const STATEMENT_SEPARATORS = ['\\quad', '\\qquad', '\\Rightarrow', '\\implies'];
const TERM_SEPARATORS = ['+', '-', '\\pm'];

// In order of preference. The empty group gives a leading sign the spacing of a binary operator.
const BREAK_RULES: BreakRule[] = [
  { splitLine: (tex) => splitTex(tex, STATEMENT_SEPARATORS), minLineWidth: 0 },
  { splitLine: splitAtRelations, minLineWidth: 2.5 },
  {
    splitLine: (tex) => splitTex(tex, TERM_SEPARATORS),
    minLineWidth: 1.5,
    startLine: (term) => `{}${term}`,
  },
  {
    splitLine: splitProduct,
    minLineWidth: 1.5,
    startLine: (factor) => `{}${addMultiplicationSign(factor)}`,
  },
];

const trimLine = (tex: string) => tex.replace(/^(\s|\\\\|\\q?quad\b)+|(\\q?quad\s*)+$/g, '');

/** Splits `line` by `rule`, and joins consecutive parts for as long as they fit in `maxWidth`. */
function applyRule(line: string, rule: BreakRule, maxWidth: number): string[] {
  if (measureTex(line) <= maxWidth) return [line];
  const [firstPart, ...parts] = rule.splitLine(line);
  const lines = [firstPart];
  for (const part of parts) {
    const lastLine = lines[lines.length - 1];
    const shouldJoin =
      measureTex(trimLine(lastLine + part)) <= maxWidth || measureTex(lastLine) < rule.minLineWidth;
    if (shouldJoin) lines[lines.length - 1] += part;
    else lines.push(rule.startLine?.(part) ?? part);
  }
  return lines.map(trimLine).filter(Boolean);
}

/** True if `line`, a result of breakTex, continues the statement of the line before it. */
export const isContinuationLine = (line: string) =>
  line.startsWith('{}') || startsWithRelation(line);

/** Breaks `tex` at each `\\`, and then outside its groups to approach `maxWidth` em. */
export function breakTex(tex: string, maxWidth: number): string[] {
  let lines = splitTex(tex, ['\\\\']).map(trimLine);
  for (const rule of BREAK_RULES) lines = lines.flatMap((line) => applyRule(line, rule, maxWidth));
  return lines;
}
