import { sinDegrees, toDegrees } from '@/components/diagrams/kit';

/** Snell's law in degrees, limited to 90; `indexRatio` is the first refractive index over the second. */
export const getRefractedAngle = (incidence: number, indexRatio: number) =>
  toDegrees(Math.asin(Math.min(1, indexRatio * sinDegrees(incidence))));
