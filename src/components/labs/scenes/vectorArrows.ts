import type { LabVector, VectorId, VectorQuantity } from '@/domain/labs/labModel';
import { VECTOR_STYLES } from '@/domain/labs/vectorStyles';

import { addFloatingLabel, type LabelContent } from '../canvas/labels';
import {
  addPolyline,
  DASHED,
  offsetPoint,
  reserveSquare,
  type Point,
  type Scene,
  type TextRun,
} from '../canvas/scene';
import type { SceneFrame } from './labScene';

/** The peak magnitude, in SI units, whose arrow is 71 % of `maxLength`. */
const REFERENCE_MAGNITUDES: Record<VectorQuantity, number> = {
  velocity: 1,
  acceleration: 6,
  force: 1,
};
const MIN_PEAK_FRACTION = 0.45;
const MIN_ARROW_LENGTH = 3;
const MAX_HEAD_FRACTION = 0.7;
/** A shorter component would hide under the body, and the other would repeat the vector. */
const MIN_COMPONENT_LENGTH = 9;
const OBSTACLE_SPACING = 9;

export interface VectorLayout {
  /** Direction of the lab's x axis, in radians counterclockwise from the right. */
  axisAngle: number;
  maxLength: number;
  /** Multiplies `maxLength` for a quantity whose arrows have more room. */
  lengthFactors?: Partial<Record<VectorQuantity, number>>;
  /** Limits the components that are drawn to those of one quantity. */
  decomposedQuantity?: VectorQuantity;
  origin: Point;
  /** A rectangle centered on `origin`, along the lab's axes; arrows then start at its outline. */
  bodySize?: Point;
  /** Origins of the vectors that do not start at `origin`. */
  originOverrides?: Partial<Record<VectorId, Point>>;
}

interface Arrow {
  start: Point;
  angle: number;
  length: number;
  isComponent: boolean;
  label: LabelContent;
}

export function getVisibleVectors({ measurement, visibility }: SceneFrame): LabVector[] {
  'worklet';
  return measurement.vectors.filter(({ id }) => visibility[VECTOR_STYLES[id].quantity]);
}

/** `direction` is in radians from the lab's x axis. */
function getArrowStart({ origin, axisAngle, bodySize }: VectorLayout, direction: number): Point {
  'worklet';
  if (!bodySize) return origin;
  const chordLength = Math.min(
    bodySize.x / Math.abs(Math.cos(direction)),
    bodySize.y / Math.abs(Math.sin(direction)),
  );
  return offsetPoint(origin, axisAngle + direction, chordLength / 2);
}

function createArrows(vector: LabVector, frame: SceneFrame, layout: VectorLayout): Arrow[] {
  'worklet';
  const { symbol, quantity, color } = VECTOR_STYLES[vector.id];
  const peak = frame.peakMagnitudes[quantity];
  if (peak === 0) return [];
  // One scale holds for a whole run. It saturates with the peak, so every setup fits the canvas.
  const peakFraction = Math.sqrt(peak / (peak + REFERENCE_MAGNITUDES[quantity]));
  const maxLength = layout.maxLength * (layout.lengthFactors?.[quantity] ?? 1);
  const scale = (maxLength * Math.max(peakFraction, MIN_PEAK_FRACTION)) / peak;
  const createArrow = (x: number, y: number, subscript: string): Arrow => {
    const runs: TextRun[] = [{ text: symbol, font: 'symbol' }];
    if (subscript) runs.push({ text: subscript, font: 'subscript' });
    const direction = Math.atan2(y, x);
    return {
      start: layout.originOverrides?.[vector.id] ?? getArrowStart(layout, direction),
      angle: layout.axisAngle + direction,
      length: Math.hypot(x, y) * scale,
      isComponent: subscript !== '',
      label: { runs, color },
    };
  };
  const arrows = [createArrow(vector.x, vector.y, '')];
  const shorterComponentLength = Math.min(Math.abs(vector.x), Math.abs(vector.y)) * scale;
  const isDecomposed =
    frame.visibility.components && quantity === (layout.decomposedQuantity ?? quantity);
  if (isDecomposed && shorterComponentLength >= MIN_COMPONENT_LENGTH) {
    arrows.push(createArrow(vector.x, 0, 'x'), createArrow(0, vector.y, 'y'));
  }
  return arrows.filter(({ length }) => length >= MIN_ARROW_LENGTH);
}

function addArrow(
  scene: Scene,
  { start, angle, length, isComponent, label: { color } }: Arrow,
): void {
  'worklet';
  const headLength = Math.min(isComponent ? 6 : 9, length * MAX_HEAD_FRACTION);
  const shaftLength = length - headLength;
  addPolyline(
    scene,
    [start, offsetPoint(start, angle, shaftLength)],
    isComponent ? { color, strokeWidth: 1.5, dashIntervals: DASHED } : { color, strokeWidth: 2.5 },
  );
  addPolyline(
    scene,
    [
      offsetPoint(start, angle, length),
      offsetPoint(start, angle, shaftLength, headLength * 0.55),
      offsetPoint(start, angle, shaftLength, -headLength * 0.55),
    ],
    { color },
  );
  for (let distance = length - 3; distance > 0; distance -= OBSTACLE_SPACING) {
    reserveSquare(scene, offsetPoint(start, angle, distance), 3);
  }
}

export function addVectorArrows(scene: Scene, frame: SceneFrame, layout: VectorLayout): void {
  'worklet';
  const arrows = getVisibleVectors(frame).flatMap((vector) => createArrows(vector, frame, layout));
  // Longest first, so that a shorter arrow in the same direction stays visible.
  arrows.sort((first, second) => second.length - first.length);
  for (const arrow of arrows) addArrow(scene, arrow);
  for (const { start, angle, length, label } of arrows) {
    addFloatingLabel(scene, label, offsetPoint(start, angle, length - 3), angle);
  }
}
