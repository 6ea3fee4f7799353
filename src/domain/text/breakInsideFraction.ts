import { breakTex } from './breakTex';
import { maskGroups } from './maskGroups';
import { splitAtIndices } from './splitTex';
import { measureTex } from './typesetTex';

/** A top-level fraction in the output of maskGroups. */
const FRACTION = /\\frac\{#+\}\{#+\}/g;

/** The result is in display style, like its measurement, so a nested fraction does not shrink. */
function stackLines(lines: string[]): string {
  if (lines.length === 1) return `\\displaystyle ${lines[0]}`;
  // The braces keep a leading minus sign unary.
  return `\\begin{aligned}${lines.map((line) => `&{${line}}`).join('\\\\')}\\end{aligned}`;
}

/** Returns the TeX before the widest fraction of `line`, that fraction, and the TeX after it. */
function splitAtWidestFraction(line: string): string[] | undefined {
  return Array.from(maskGroups(line).matchAll(FRACTION), ({ 0: mask, index }) =>
    splitAtIndices(line, [index, index + mask.length]),
  ).sort((left, right) => measureTex(right[1]) - measureTex(left[1]))[0];
}

/**
 * Narrows `line` toward `maxWidth` em by breaking the numerator and denominator of its widest
 * fraction. Radicals and brackets stay on one line, because they are hard to read around several.
 */
export function breakInsideFraction(line: string, maxWidth: number): string {
  const parts = measureTex(line) > maxWidth && splitAtWidestFraction(line);
  if (!parts) return line;
  const [prefix, fraction, suffix] = parts;
  const replaceArguments = (rewrite: (argument: string) => string) =>
    prefix +
    maskGroups(fraction).replace(/#+/g, (mask, index: number) =>
      rewrite(fraction.slice(index, index + mask.length)),
    ) +
    suffix;

  const argumentWidth = maxWidth - measureTex(replaceArguments(() => ''));
  const brokenLine = replaceArguments((argument) => stackLines(breakTex(argument, argumentWidth)));
  return measureTex(brokenLine) < measureTex(line) ? brokenLine : line;
}
