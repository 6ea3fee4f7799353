import { RADIANS_PER_DEGREE } from '@/domain/labs/degrees';
import { formatLabQuantity } from '@/domain/labs/formatLabQuantity';
import { areParamsEqual } from '@/domain/labs/labParams';
import {
  calculateFlight,
  calculatePosition,
  type ProjectileParams,
} from '@/domain/labs/projectile/projectileModel';

import {
  addGridLines,
  addTickLabels,
  createTicks,
  measureAxisGutter,
  roundUpExtent,
  roundUpTickInterval,
} from '../canvas/axes';
import { addFixedLabel, addFloatingLabel, createText, getLineHeight } from '../canvas/labels';
import {
  addCircle,
  addPolyline,
  DOTTED,
  offsetPoint,
  reserveSquare,
  type Point,
  type Scene,
  type ShapeStyle,
} from '../canvas/scene';
import { addGround } from './addGround';
import type { LabScene, SceneFrame } from './labScene';
import { addVectorArrows, type VectorLayout } from './vectorArrows';
import { addLegendRows } from './vectorLegend';

const COMPARISON_RUN_COUNT = 3;
/** The view zooms out by at most this factor to fit a comparison run. */
const MAX_COMPARISON_ZOOM = 2;
/** In meters. */
const MIN_VIEW_HEIGHT = 1;
const BALL_RADIUS = 6.5;
const BARREL_LENGTH = 18;
/** A longer velocity arrow would reach the canvas's rounded corner on landing. */
const MAX_VELOCITY_LENGTH_FACTOR = 1.2;

interface Projection {
  origin: Point;
  pointsPerMeter: number;
}

function projectPoint({ origin, pointsPerMeter }: Projection, x: number, y: number): Point {
  'worklet';
  return { x: origin.x + x * pointsPerMeter, y: origin.y - y * pointsPerMeter };
}

/** Fits `runs[0]`, and the other runs of a similar size, at one scale for x and y. */
function fitProjection(
  scene: Scene,
  runs: ProjectileParams[],
  top: number,
  margin: number,
): Projection {
  'worklet';
  const flights = runs.map(calculateFlight);
  const widestTickText =
    Math.max(flights[0].maxHeight, flights[0].range / 2) > 250 ? '4000' : '400';
  const origin = { x: measureAxisGutter(scene, [widestTickText]), y: scene.height - margin };
  const plotHeight = origin.y - top;
  const aspectRatio = (scene.width - margin - origin.x) / plotHeight;
  const viewHeights = flights.map(({ range, maxHeight }) =>
    Math.max(maxHeight, range / aspectRatio, MIN_VIEW_HEIGHT),
  );
  const viewHeight = Math.max(
    ...viewHeights.filter((height) => height <= viewHeights[0] * MAX_COMPARISON_ZOOM),
  );
  return { origin, pointsPerMeter: plotHeight / roundUpExtent(viewHeight) };
}

/** Adds the path up to `endTime`. A quadratic Bézier curve traces a parabola exactly. */
function addTrajectory(
  scene: Scene,
  projection: Projection,
  run: ProjectileParams,
  endTime: number,
  style: ShapeStyle,
): void {
  'worklet';
  const { launchVelocityX, launchVelocityY, flightTime } = calculateFlight(run);
  const time = Math.min(endTime, flightTime);
  const end = calculatePosition(run, time);
  scene.shapes.push({
    kind: 'parabola',
    start: projectPoint(projection, 0, run.height),
    control: projectPoint(
      projection,
      (launchVelocityX * time) / 2,
      run.height + (launchVelocityY * time) / 2,
    ),
    end: projectPoint(projection, end.x, end.y),
    style,
  });
}

function addLauncher(scene: Scene, projection: Projection, params: ProjectileParams): void {
  'worklet';
  const pivot = projectPoint(projection, 0, params.height);
  const muzzle = offsetPoint(pivot, params.angleDegrees * RADIANS_PER_DEGREE, BARREL_LENGTH);
  const { origin } = projection;
  const tower = [
    offsetPoint(origin, 0, -6),
    offsetPoint(pivot, 0, -3),
    offsetPoint(pivot, 0, 3),
    offsetPoint(origin, 0, 6),
  ];
  addPolyline(scene, tower, { color: 'outline', opacity: 0.7 });
  addPolyline(scene, [pivot, muzzle], { color: 'muted', strokeWidth: 11 });
  addCircle(scene, pivot, 8, { color: 'outline' });
  addCircle(scene, pivot, 3, { color: 'panel' });
  reserveSquare(scene, pivot, 8);
  reserveSquare(scene, muzzle, 6);
}

function addMark(scene: Scene, point: Point, distance: number, labelAngle: number): void {
  'worklet';
  addCircle(scene, point, 3.5, { color: 'panel' });
  addCircle(scene, point, 3.5, { color: 'link', strokeWidth: 1.5 });
  // The anchor is offset so that the ball passes the mark without touching its label.
  const anchor = offsetPoint(point, labelAngle, 2);
  addFloatingLabel(scene, createText(formatLabQuantity(distance, 'm'), 'link'), anchor, labelAngle);
}

function addFlightMarks(scene: Scene, projection: Projection, params: ProjectileParams): void {
  'worklet';
  const { launchVelocityX, apexTime, maxHeight, range, flightTime } = calculateFlight(params);
  if (flightTime === 0) {
    const anchor = offsetPoint(projection.origin, 0, 2 * BARREL_LENGTH, getLineHeight(scene));
    addFixedLabel(scene, createText('The ball stays on the ground', 'link'), anchor, 0);
    return;
  }
  const apex = projectPoint(projection, launchVelocityX * apexTime, maxHeight);
  const isApexNearAxis = apex.x - projection.origin.x < 2 * getLineHeight(scene);
  if (range > 0) addMark(scene, projectPoint(projection, range, 0), range, Math.PI / 4);
  if (apexTime > 0) addMark(scene, apex, maxHeight, isApexNearAxis ? Math.PI / 4 : Math.PI / 2);
}

function createVectorLayout(
  { params, peakMagnitudes, visibility }: SceneFrame<ProjectileParams>,
  origin: Point,
  maxLength: number,
): VectorLayout {
  'worklet';
  // The margins need to fit only the velocity's components, so a diagonal arrow can be longer.
  const { launchVelocityX, landingVelocityY } = calculateFlight(params);
  const peakComponent = Math.max(launchVelocityX, -landingVelocityY);
  const lengthFactor = peakComponent > 0 ? peakMagnitudes.velocity / peakComponent : 1;
  // The acceleration is collinear with the weight, so it moves aside when both are shown.
  const acceleration = offsetPoint(origin, 0, visibility.force ? -2 * BALL_RADIUS : 0);
  return {
    origin,
    axisAngle: 0,
    maxLength,
    lengthFactors: { velocity: Math.min(lengthFactor, MAX_VELOCITY_LENGTH_FACTOR) },
    originOverrides: { acceleration },
  };
}

export const projectileScene: LabScene<ProjectileParams> = {
  defaultVisibility: { velocity: true, acceleration: true, force: false, components: false },
  drawFrame(scene, frame) {
    'worklet';
    const { params, measurement } = frame;
    const comparisonRuns = frame.previousRuns
      .filter((run) => !areParamsEqual(run, params))
      .slice(-COMPARISON_RUN_COUNT);
    const maxLength = scene.height * 0.21;
    const legendBottom = addLegendRows(scene, frame);
    const lineHeight = getLineHeight(scene);
    const top = Math.max(legendBottom + lineHeight + 10, maxLength);
    const projection = fitProjection(scene, [params, ...comparisonRuns], top, maxLength + 2);
    const { origin, pointsPerMeter } = projection;

    const xTicks = createTicks(
      {
        min: 0,
        max: (scene.width - origin.x - 2 * lineHeight) / pointsPerMeter,
        interval: roundUpTickInterval((lineHeight * 3.5) / pointsPerMeter),
        unit: 'm',
      },
      (x) => origin.x + x * pointsPerMeter,
    );
    const interval = roundUpTickInterval((lineHeight * 1.6) / pointsPerMeter);
    const yTicks = createTicks(
      {
        min: interval,
        max: (origin.y - legendBottom - lineHeight) / pointsPerMeter,
        interval,
        unit: '',
      },
      (y) => origin.y - y * pointsPerMeter,
    );
    addGridLines(scene, xTicks, yTicks, {
      left: origin.x,
      top: legendBottom + 4,
      right: scene.width,
      bottom: origin.y,
    });
    addGround(scene, origin.y);

    comparisonRuns.forEach((run, index) => {
      const opacity = 1 - 0.28 * (comparisonRuns.length - 1 - index);
      addTrajectory(scene, projection, run, Infinity, {
        color: 'outline',
        strokeWidth: 1.5,
        opacity,
      });
    });
    addTrajectory(scene, projection, params, Infinity, {
      color: 'link',
      strokeWidth: 2.2,
      dashIntervals: DOTTED,
    });
    addTrajectory(scene, projection, params, measurement.time, { color: 'link', strokeWidth: 3 });
    addLauncher(scene, projection, params);
    addFlightMarks(scene, projection, params);

    const ball = projectPoint(projection, measurement.values.x, measurement.values.y);
    reserveSquare(scene, ball, BALL_RADIUS);
    addVectorArrows(scene, frame, createVectorLayout(frame, ball, maxLength));
    addCircle(scene, ball, BALL_RADIUS, { color: 'foreground' });
    addTickLabels(scene, xTicks, yTicks, origin);
  },
};
