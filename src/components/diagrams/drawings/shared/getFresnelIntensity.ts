import { createRange, getLength, movePoint, type Point } from '@/components/diagrams/kit';

const STRIP_COUNT = 100;
const STRIP_WIDTH = 1 / STRIP_COUNT;

/**
 * The intensity behind a slit, relative to the incident one, as a sum of phasors from strips of the
 * slit. `position` is in slit widths from the axis, and `fresnelNumber` is a² / (λL).
 */
export function getFresnelIntensity(position: number, fresnelNumber: number): number {
  const outerOffset = (1 - STRIP_WIDTH) / 2;
  const getPhaseAngle = (offset: number) => 180 * fresnelNumber * (position - offset) ** 2;
  const phasorSum = createRange(-outerOffset, outerOffset, STRIP_COUNT).reduce<Point>(
    (sum, offset) => movePoint(sum, STRIP_WIDTH, getPhaseAngle(offset)),
    [0, 0],
  );
  return fresnelNumber * getLength(phasorSum) ** 2;
}
