import { breakTex } from './breakTex';
import { maskGroups } from './maskGroups';
import { splitAtIndices } from './splitTex';
import { measureTex } from './typesetTex';

/** A fraction, a radical or a pair of stretched delimiters, in the output of maskGroups. */
const CONTAINER = /\\frac\{#+\}\{#+\}|\\sqrt(?:\[\d\])?\{#+\}|\\left[([|]#+\\right[)\]|]/g;
/** How much wider the delimiters of each container become around several lines, in em. */
const DELIMITER_GROWTH_EM: Record<string, number> = { frac: 0, sqrt: 0.25, left: 1 };

/** The result is in display style, like its measurement, so a nested fraction does not shrink. */
function stackLines(lines: string[]): string {
  if (lines.length === 1) return `\\displaystyle ${lines[0]}`;
  // The braces keep a leading minus sign unary.
  return `\\begin{aligned}${lines.map((line) => `&{${line}}`).join('\\\\')}\\end{aligned}`;
}

/** Returns the TeX before the widest container of `line`, that container, and the TeX after it. */
function splitAtWidestContainer(line: string): string[] | undefined {
  return Array.from(maskGroups(line).matchAll(CONTAINER), ({ 0: mask, index }) =>
    splitAtIndices(line, [index, index + mask.length]),
  ).sort((left, right) => measureTex(right[1]) - measureTex(left[1]))[0];
}

/**
 * Narrows `line` toward `maxWidth` em by breaking the arguments of its widest container,
 * recursively. The container still encloses them, so no precedence changes.
 */
export function breakInsideContainer(line: string, maxWidth: number): string {
  const parts = measureTex(line) > maxWidth && splitAtWidestContainer(line);
  if (!parts) return line;
  const [prefix, container, suffix] = parts;
  const replaceArguments = (rewrite: (argument: string) => string) =>
    prefix +
    maskGroups(container).replace(/#+/g, (mask, index: number) =>
      rewrite(container.slice(index, index + mask.length)),
    ) +
    suffix;

  const [, command] = container.split(/\W/);
  const argumentWidth =
    maxWidth - measureTex(replaceArguments(() => '')) - DELIMITER_GROWTH_EM[command];
  const brokenLine = replaceArguments((argument) => {
    const stack = stackLines(
      breakTex(argument, argumentWidth).map((row) => breakInsideContainer(row, argumentWidth)),
    );
    // Delimiters are symmetric about the math axis, which leaves a gap under a tall numerator.
    return command === 'left' ? `\\vcenter{${stack}}` : stack;
  });
  return measureTex(brokenLine) < measureTex(line) ? brokenLine : line;
}
