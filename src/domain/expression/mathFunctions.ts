/** The relative rounding error that a short calculation can accumulate: a few ulps. */
export const ROUNDING_TOLERANCE = 8 * Number.EPSILON;

/** Returns 0 when `value` is rounding noise relative to `scale`. */
function snapToZero(value: number, scale: number): number {
  return Math.abs(value) < ROUNDING_TOLERANCE * Math.abs(scale) ? 0 : value;
}

/** Returns ±1 when `value` differs from it only by rounding noise. */
function snapToUnit(value: number): number {
  return Math.abs(Math.abs(value) - 1) < ROUNDING_TOLERANCE ? Math.sign(value) : value;
}

const sin = (angle: number) => snapToZero(Math.sin(angle), angle);
const cos = (angle: number) => snapToZero(Math.cos(angle), angle);

/** Angles are in radians. Each function returns NaN outside its domain, poles included. */
export const mathFunctions = {
  sqrt: Math.sqrt,
  cbrt: Math.cbrt,
  abs: Math.abs,
  exp: Math.exp,
  expm1: Math.expm1,
  ln: (value) => (value > 0 ? Math.log(value) : NaN),
  log10: (value) => (value > 0 ? Math.log10(value) : NaN),
  log2: (value) => (value > 0 ? Math.log2(value) : NaN),
  log1p: (value) => (value > -1 ? Math.log1p(value) : NaN),
  sin,
  cos,
  tan: (angle) => (cos(angle) === 0 ? NaN : sin(angle) / cos(angle)),
  asin: (value) => Math.asin(snapToUnit(value)),
  acos: (value) => Math.acos(snapToUnit(value)),
  atan: Math.atan,
  // Adding 0 normalizes -0, for which Math.atan2 returns -π instead of π.
  atan2: (y, x) => (x === 0 && y === 0 ? NaN : Math.atan2(y + 0, x)),
  sinh: Math.sinh,
  cosh: Math.cosh,
  tanh: Math.tanh,
  asinh: Math.asinh,
  acosh: (value) => Math.acosh(snapToUnit(value)),
  atanh: (value) => (Math.abs(value) < 1 ? Math.atanh(value) : NaN),
} satisfies Record<string, (first: number, second: number) => number>;

export type FunctionName = keyof typeof mathFunctions;

export const CIRCULAR_FUNCTIONS: FunctionName[] = ['sin', 'cos', 'tan'];
export const INVERSE_CIRCULAR_FUNCTIONS: FunctionName[] = ['asin', 'acos', 'atan', 'atan2'];

export function isFunctionName(name: string): name is FunctionName {
  return Object.keys(mathFunctions).includes(name);
}
