/** The thin lens and mirror equation. The result is negative for a virtual image. */
export const getImageDistance = (focalLength: number, objectDistance: number) =>
  1 / (1 / focalLength - 1 / objectDistance);
