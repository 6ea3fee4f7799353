/** The relative intensity of single-slit diffraction; `x` is in radians. */
export const getSincSquared = (x: number) => (x === 0 ? 1 : (Math.sin(x) / x) ** 2);
