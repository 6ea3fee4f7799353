/** Length, mass, time, current, temperature, amount of substance and luminous intensity. */
export const BASE_DIMENSIONS = ['L', 'M', 'T', 'I', 'Θ', 'N', 'J'] as const;

type BaseDimension = (typeof BASE_DIMENSIONS)[number];

/** The exponent of each SI base dimension. */
export type Dimension = Readonly<Record<BaseDimension, number>>;

export const DIMENSIONLESS: Dimension = { L: 0, M: 0, T: 0, I: 0, Θ: 0, N: 0, J: 0 };

// A fractional power such as 1/3 leaves rounding error in an exponent.
const EXPONENT_TOLERANCE = 1e-9;

export function createDimension(exponents: Partial<Dimension>): Dimension {
  return { ...DIMENSIONLESS, ...exponents };
}

function mapExponents(getExponent: (base: BaseDimension) => number): Dimension {
  const dimension = { ...DIMENSIONLESS };
  // Adding 0 normalizes -0.
  for (const base of BASE_DIMENSIONS) dimension[base] = getExponent(base) + 0;
  return dimension;
}

export function multiplyDimensions(left: Dimension, right: Dimension): Dimension {
  return mapExponents((base) => left[base] + right[base]);
}

export function divideDimensions(left: Dimension, right: Dimension): Dimension {
  return mapExponents((base) => left[base] - right[base]);
}

export function raiseDimension(dimension: Dimension, power: number): Dimension {
  return mapExponents((base) => dimension[base] * power);
}

export function areDimensionsEqual(left: Dimension, right: Dimension): boolean {
  return BASE_DIMENSIONS.every((base) => Math.abs(left[base] - right[base]) < EXPONENT_TOLERANCE);
}

export function isDimensionless(dimension: Dimension): boolean {
  return areDimensionsEqual(dimension, DIMENSIONLESS);
}
