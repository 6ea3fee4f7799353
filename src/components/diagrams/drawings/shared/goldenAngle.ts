/** In degrees. Successive points at this angle fill a disk with uniform density. */
export const GOLDEN_ANGLE = 137.508;
