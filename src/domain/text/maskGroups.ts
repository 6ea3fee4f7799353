/** A command, or one character. `\left` and `\right` include their delimiter. */
export const TEX_TOKEN = /(?:\\(?:left|right)\b\s*)?(?:\\[a-zA-Z]+|\\.|\S)/g;

const OPENING_TOKEN = /^(?:[{(]|\\left\b|\\begin\b)/;
const CLOSING_TOKEN = /^(?:[})]|\\right\b|\\end\b)/;

/**
 * Replaces each character inside braces, parentheses, `\left…\right` and environments with `#`, so
 * that a pattern matches only the top level: `\frac{a+b}{c}` gives `\frac{###}{#}`. An index into
 * the result is also an index into `tex`.
 */
export function maskGroups(tex: string): string {
  let mask = '';
  let depth = 0;
  for (const { 0: token, index } of tex.matchAll(TEX_TOKEN)) {
    if (OPENING_TOKEN.test(token)) {
      if (depth === 0) mask += tex.slice(mask.length, index + token.length);
      depth++;
    } else if (depth > 0 && CLOSING_TOKEN.test(token)) {
      depth--;
      if (depth === 0) mask = mask.padEnd(index, '#');
    }
  }
  return depth === 0 ? mask + tex.slice(mask.length) : mask.padEnd(tex.length, '#');
}
