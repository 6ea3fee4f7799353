/** A normal curve with a peak of 1, at `offset` from its mean. */
export const getGaussian = (offset: number, deviation: number) =>
  Math.exp(-0.5 * (offset / deviation) ** 2);
