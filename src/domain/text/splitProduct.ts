import { maskGroups } from './maskGroups';
import { splitAtIndices } from './splitTex';

// These patterns match the output of maskGroups.
/** Excludes the sign of scientific notation, which is part of a number. */
const MULTIPLICATION_SIGN = /\\(?:times|cdot)(?![a-zA-Z]|\s*10\^)/g;
/** Parentheses or absolute value bars with their exponent, a fraction, or a radical. */
const FACTOR_END =
  /(?:(?:\)|\\right\|)(?:\^(?:\{#+\}|\w))?|\\frac\{#+\}\{#+\}|\\sqrt\{#+\})(?:\s|\\,)*/g;
const FACTOR_START = /^(?:\(|\\left[(|]|\\(?:frac|sqrt|pi|sin|cos|tan|exp|ln|log))/;
/** A slash, or a function without parentheses. An inserted × would end its operand early. */
const OPEN_ENDED_OPERATOR =
  /\/|\\div|\\(?:sin|cos|tan|ln|log)h?(?:[_^](?:\{#+\}|\w))?(?![h_^(]|\\left)/;

/** Next to an operator, adjacency is not multiplication; next to a vector, × is a cross product. */
const OPERATOR_OR_VECTOR = /\\(?:frac\{d|partial|nabla|hat|vec|mathbf|boldsymbol)/;

/** Splits `tex` before each multiplication sign, and between factors that are only adjacent. */
export function splitProduct(tex: string): string[] {
  const mask = maskGroups(tex);
  const signIndices = Array.from(mask.matchAll(MULTIPLICATION_SIGN), ({ index }) => index);
  if (OPEN_ENDED_OPERATOR.test(mask) || OPERATOR_OR_VECTOR.test(tex)) {
    return splitAtIndices(tex, signIndices);
  }
  const adjacencyIndices = Array.from(
    mask.matchAll(FACTOR_END),
    (match) => match.index + match[0].length,
  ).filter((index) => FACTOR_START.test(mask.slice(index)));
  const indices = [...signIndices, ...adjacencyIndices].sort((left, right) => left - right);
  return splitAtIndices(tex, indices);
}

/** Returns `factor`, a part from splitProduct, with a multiplication sign before it. */
export const addMultiplicationSign = (factor: string) =>
  FACTOR_START.test(factor) ? `\\times ${factor}` : factor;
