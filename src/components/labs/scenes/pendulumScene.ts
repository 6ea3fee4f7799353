import { RADIANS_PER_DEGREE } from '@/domain/labs/degrees';
import { appendUnit, formatExactNumber } from '@/domain/labs/formatLabQuantity';
import {
  EQUATION_LABELS,
  exceedsSmallAngleLimit,
  MAX_SMALL_AMPLITUDE_DEGREES,
} from '@/domain/labs/pendulum/pendulumLab';
import type { PendulumParams } from '@/domain/labs/pendulum/pendulumModel';

import { roundUpExtent, roundUpTickInterval } from '../canvas/axes';
import { addFixedLabel, createText, getLineHeight } from '../canvas/labels';
import {
  addAngleMark,
  addCircle,
  addPolyline,
  DASHED,
  DOTTED,
  getArcPoints,
  offsetPoint,
  reserveSquare,
  type Point,
  type Scene,
} from '../canvas/scene';
import { addCaption } from './addCaption';
import type { LabScene } from './labScene';
import { addVectorArrows } from './vectorArrows';
import { addLegendRows, LEGEND_INSET } from './vectorLegend';

const DOWNWARD = -Math.PI / 2;
const BOB_RADIUS = 9;
const MIN_SCALE_BAR_LENGTH = 18;

function addScaleBar(scene: Scene, pointsPerMeter: number, y: number): void {
  'worklet';
  const distance = roundUpTickInterval(MIN_SCALE_BAR_LENGTH / pointsPerMeter);
  const right = scene.width - LEGEND_INSET - 2;
  const left = right - distance * pointsPerMeter;
  addPolyline(
    scene,
    [
      { x: left, y: y - 3 },
      { x: left, y: y + 2 },
      { x: right, y: y + 2 },
      { x: right, y: y - 3 },
    ],
    { color: 'outline', strokeWidth: 1.5 },
  );
  addFixedLabel(
    scene,
    createText(appendUnit(formatExactNumber(distance), 'm')),
    { x: left - 6, y },
    1,
  );
  scene.occupiedBoxes.push({ left, top: y - 3, right, bottom: y + 3 });
}

function addComparisonBob(scene: Scene, center: Point, radius: number): void {
  'worklet';
  addCircle(scene, center, radius, { color: 'panel' });
  addCircle(scene, center, radius, { color: 'outline', strokeWidth: 1.5 });
}

function addAmplitudeWarning(scene: Scene, center: Point): void {
  'worklet';
  const getPoint = (x: number, y: number) => offsetPoint(center, 0, x, y);
  addPolyline(scene, [getPoint(0, 6), getPoint(7, -6), getPoint(-7, -6)], { color: 'yellow' });
  addPolyline(scene, [getPoint(0, 1.5), getPoint(0, -1.5)], { color: 'panel', strokeWidth: 1.5 });
  addCircle(scene, getPoint(0, -4), 0.9, { color: 'panel' });
  addFixedLabel(
    scene,
    createText(`Over ${MAX_SMALL_AMPLITUDE_DEGREES}°`, 'yellow'),
    getPoint(12, 0),
    0,
  );
}

export const pendulumScene: LabScene<PendulumParams> = {
  defaultVisibility: { velocity: true, acceleration: true, force: false, components: false },
  drawFrame(scene, frame) {
    'worklet';
    const { params, measurement } = frame;
    const maxLength = scene.height * 0.21;
    const pivot = { x: scene.width / 2, y: addLegendRows(scene, frame) + 16 };
    const maxRadius = Math.min(scene.height - pivot.y - maxLength, scene.width / 2 - 28);
    const pointsPerMeter = maxRadius / roundUpExtent(params.length);
    const radius = params.length * pointsPerMeter;
    const amplitude = params.amplitudeDegrees * RADIANS_PER_DEGREE;
    const angle = measurement.values.angleDegrees * RADIANS_PER_DEGREE;
    const comparisonAngle = measurement.values.comparisonAngleDegrees * RADIANS_PER_DEGREE;
    const bob = offsetPoint(pivot, DOWNWARD + angle, radius);
    const comparisonBob = offsetPoint(pivot, DOWNWARD + comparisonAngle, radius);

    const swatch = addCaption(scene, EQUATION_LABELS[1 - params.isSmallAngle]);
    addComparisonBob(scene, swatch, 5);
    addScaleBar(scene, pointsPerMeter, swatch.y);
    if (exceedsSmallAngleLimit(params)) {
      addAmplitudeWarning(scene, offsetPoint(swatch, 0, 0, getLineHeight(scene) + 2));
    }

    addPolyline(scene, [pivot, offsetPoint(pivot, DOWNWARD, radius)], {
      color: 'outline',
      strokeWidth: 1,
      dashIntervals: DASHED,
    });
    addPolyline(scene, getArcPoints(pivot, radius, DOWNWARD - amplitude, DOWNWARD + amplitude), {
      color: 'link',
      strokeWidth: 2.2,
      dashIntervals: DOTTED,
    });
    addPolyline(scene, [pivot, comparisonBob], { color: 'outline', strokeWidth: 1, opacity: 0.7 });
    addComparisonBob(scene, comparisonBob, BOB_RADIUS);

    const arcRadius = radius * 0.32;
    addAngleMark(scene, pivot, arcRadius, DOWNWARD, DOWNWARD + angle);
    addPolyline(scene, [offsetPoint(pivot, 0, -22, 5), offsetPoint(pivot, 0, 22, 5)], {
      color: 'outline',
      strokeWidth: 4,
    });
    addPolyline(scene, [pivot, bob], { color: 'muted', strokeWidth: 2 });
    addCircle(scene, pivot, 4, { color: 'muted' });

    reserveSquare(scene, bob, BOB_RADIUS);
    addVectorArrows(scene, frame, {
      origin: bob,
      axisAngle: angle,
      maxLength,
      lengthFactors: { velocity: 1.5, acceleration: 1.25 },
    });
    addCircle(scene, bob, BOB_RADIUS, { color: 'foreground' });

    const labelRadius = arcRadius + getLineHeight(scene) * 0.8;
    if (Math.abs(angle) * labelRadius > getLineHeight(scene)) {
      const anchor = offsetPoint(pivot, DOWNWARD + angle / 2, labelRadius);
      addFixedLabel(scene, { runs: [{ text: 'θ', font: 'symbol' }], color: 'yellow' }, anchor, 0.5);
    }
  },
};
