import { RADIANS_PER_DEGREE } from '@/domain/labs/degrees';
import { appendUnit, formatExactNumber } from '@/domain/labs/formatLabQuantity';
import {
  EQUATION_LABELS,
  exceedsSmallAngleLimit,
  MAX_SMALL_AMPLITUDE_DEGREES,
} from '@/domain/labs/pendulum/pendulumLab';
import { BOB_MASS, type PendulumParams } from '@/domain/labs/pendulum/pendulumModel';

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
import { addCaption, getCaptionSwatch } from './addCaption';
import type { LabScene, SceneFrame } from './labScene';
import { addVectorArrows, type VectorLayout } from './vectorArrows';
import { addLegendCorners, LEGEND_INSET } from './vectorLegend';

const DOWNWARD = -Math.PI / 2;
const BOB_RADIUS = 9;
const MIN_SCALE_BAR_LENGTH = 18;
const MIN_PIVOT_Y = 20;
/** Half the least width between the two corners of the legend. */
const LEGEND_HALF_GAP = 32;
const MAX_FORCE_LENGTH_FACTOR = 1.6;

/** The pivot hangs between the legend's corners, as high as lets the string swing clear of them. */
function getPivotY(legendBottom: number, amplitude: number): number {
  'worklet';
  const stringDrop = LEGEND_HALF_GAP / Math.tan(amplitude);
  return Math.max(MIN_PIVOT_Y, legendBottom + BOB_RADIUS + 2 - stringDrop);
}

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

function createVectorLayout(
  { params, peakMagnitudes, visibility }: SceneFrame<PendulumParams>,
  layout: VectorLayout,
): VectorLayout {
  'worklet';
  // Only the weight must fit below the bob; the tension lies along the string.
  const force = Math.min(
    peakMagnitudes.force / (BOB_MASS * params.gravity),
    MAX_FORCE_LENGTH_FACTOR,
  );
  const lengthFactors = { velocity: 1.5, acceleration: 1.25, force };
  if (!visibility.force) return { ...layout, lengthFactors };
  // The velocity and the acceleration's components are collinear with the weight's components.
  return {
    ...layout,
    lengthFactors,
    decomposedQuantity: 'force',
    originOverrides: {
      acceleration: offsetPoint(layout.origin, layout.axisAngle, 0, BOB_RADIUS - 1),
      velocity: offsetPoint(layout.origin, layout.axisAngle, 0, 1 - BOB_RADIUS),
    },
  };
}

export const pendulumScene: LabScene<PendulumParams> = {
  defaultVisibility: { velocity: true, acceleration: true, force: false, components: false },
  drawFrame(scene, frame) {
    'worklet';
    const { params, measurement } = frame;
    const maxLength = scene.height * 0.21;
    const amplitude = params.amplitudeDegrees * RADIANS_PER_DEGREE;
    const pivot = { x: scene.width / 2, y: getPivotY(addLegendCorners(scene, frame), amplitude) };
    const maxRadius = Math.min(scene.height - pivot.y - maxLength, scene.width / 2 - 28);
    const pointsPerMeter = maxRadius / roundUpExtent(params.length);
    const radius = params.length * pointsPerMeter;
    const angle = measurement.values.angleDegrees * RADIANS_PER_DEGREE;
    const comparisonAngle = measurement.values.comparisonAngleDegrees * RADIANS_PER_DEGREE;
    const bob = offsetPoint(pivot, DOWNWARD + angle, radius);
    const comparisonBob = offsetPoint(pivot, DOWNWARD + comparisonAngle, radius);

    // The force arrows would overlap the comparison bob, its caption and the scale bar.
    const isFreeBodyDiagram = frame.visibility.force;
    const swatch = getCaptionSwatch(scene);
    if (!isFreeBodyDiagram) {
      addCaption(scene, EQUATION_LABELS[1 - params.isSmallAngle]);
      addComparisonBob(scene, swatch, 5);
      addScaleBar(scene, pointsPerMeter, swatch.y);
      addPolyline(scene, [pivot, comparisonBob], {
        color: 'outline',
        strokeWidth: 1,
        opacity: 0.7,
      });
      addComparisonBob(scene, comparisonBob, BOB_RADIUS);
    }
    if (exceedsSmallAngleLimit(params)) {
      const captionHeight = isFreeBodyDiagram ? 0 : getLineHeight(scene) + 2;
      addAmplitudeWarning(scene, offsetPoint(swatch, 0, 0, captionHeight));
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

    const arcRadius = radius * 0.32;
    addAngleMark(scene, pivot, arcRadius, DOWNWARD, DOWNWARD + angle);
    addPolyline(scene, [offsetPoint(pivot, 0, -22, 5), offsetPoint(pivot, 0, 22, 5)], {
      color: 'outline',
      strokeWidth: 4,
    });
    addPolyline(scene, [pivot, bob], { color: 'muted', strokeWidth: 2 });
    addCircle(scene, pivot, 4, { color: 'muted' });

    reserveSquare(scene, bob, BOB_RADIUS);
    for (let distance = radius / 2; distance < radius; distance += BOB_RADIUS) {
      reserveSquare(scene, offsetPoint(pivot, DOWNWARD + angle, distance), 1);
    }
    addVectorArrows(
      scene,
      frame,
      createVectorLayout(frame, { origin: bob, axisAngle: angle, maxLength }),
    );
    addCircle(scene, bob, BOB_RADIUS, { color: 'foreground' });

    const labelRadius = arcRadius + getLineHeight(scene) * 0.8;
    if (Math.abs(angle) * labelRadius > getLineHeight(scene)) {
      const anchor = offsetPoint(pivot, DOWNWARD + angle / 2, labelRadius);
      addFixedLabel(scene, { runs: [{ text: 'θ', font: 'symbol' }], color: 'yellow' }, anchor, 0.5);
    }
  },
};
