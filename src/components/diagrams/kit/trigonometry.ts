import { toDegrees, toRadians } from '@/domain/geometry/vectors';

export { cosDegrees, sinDegrees } from '@/domain/labs/degrees';

export const tanDegrees = (angle: number) => Math.tan(toRadians(angle));

export const asinDegrees = (sine: number) => toDegrees(Math.asin(sine));
