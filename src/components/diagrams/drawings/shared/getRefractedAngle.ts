import { asinDegrees, sinDegrees } from '@/components/diagrams/kit';

/** Snell's law in degrees, limited to 90; `indexRatio` is the first refractive index over the second. */
export const getRefractedAngle = (incidence: number, indexRatio: number) =>
  asinDegrees(Math.min(1, indexRatio * sinDegrees(incidence)));
