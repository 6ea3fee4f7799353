import {
  cosDegrees,
  movePoint,
  type Point,
  sinDegrees,
  toDegrees,
} from '@/components/diagrams/kit';

import { getLorentzFactor } from './getLorentzFactor';

/** A brief, uniform acceleration of a charge to the right, from rest at `start`. */
type Kick = {
  start: Point;
  /** The final speed over c. */
  speedRatio: number;
  /** The distance that light travels during the acceleration. */
  shellThickness: number;
};

/**
 * One electric field line, from the charge to the outside of the radiation shell, when the start of
 * the acceleration has propagated to `radius`. `angle` is the line's direction outside the shell.
 */
export function createKinkedFieldLine(
  { start, speedRatio, shellThickness }: Kick,
  angle: number,
  radius: number,
): [charge: Point, kinkStart: Point, kinkEnd: Point] {
  const innerRadius = radius - shellThickness;
  const innerCenter = movePoint(start, (speedRatio * shellThickness) / 2, 0);
  // Flux conservation joins the line to the inner sphere at the aberrated angle.
  const innerAngle = toDegrees(
    Math.atan2(sinDegrees(angle) / getLorentzFactor(speedRatio), cosDegrees(angle) + speedRatio),
  );
  return [
    movePoint(innerCenter, speedRatio * innerRadius, 0),
    movePoint(innerCenter, innerRadius, innerAngle),
    movePoint(start, radius, angle),
  ];
}
