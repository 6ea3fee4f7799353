import { RADIANS_PER_DEGREE } from '@/domain/labs/degrees';
import { appendUnit, formatExactNumber, formatLabQuantity } from '@/domain/labs/formatLabQuantity';
import {
  calculateSlide,
  RAMP_LENGTH,
  type InclineParams,
  type Slide,
} from '@/domain/labs/incline/inclineModel';

import { addFixedLabel, createText, getLineHeight, measureRuns } from '../canvas/labels';
import {
  addAngleMark,
  addCircle,
  addPolyline,
  DASHED,
  EDGE_INSET,
  offsetPoint,
  reserveSquare,
  type Point,
  type Scene,
} from '../canvas/scene';
import { addCaption, getCaptionSwatch, SWATCH_HALF_WIDTH } from './addCaption';
import { addGround } from './addGround';
import type { LabScene } from './labScene';
import { addVectorArrows } from './vectorArrows';
import { addLegendColumn } from './vectorLegend';

const BLOCK_WIDTH = 26;
const BLOCK_HEIGHT = 18;
const ARC_RADIUS = 30;
const LEFT_MARGIN = 30;
const SLIP_LINE_STYLE = { color: 'link', strokeWidth: 1.5, dashIntervals: DASHED } as const;

/** The ramp descends to the right and meets the ground at `foot`. */
interface Ramp {
  foot: Point;
  angle: number;
  /** Canvas length of RAMP_LENGTH; the drawn surface adds BLOCK_WIDTH behind the release point. */
  trackLength: number;
}

/** The point `distance` up the slope from the foot and `height` off its surface. */
function getRampPoint({ foot, angle }: Ramp, distance: number, height: number): Point {
  'worklet';
  return offsetPoint(foot, -angle, -distance, height);
}

/** Leaves room for the force arrows of a block at either end of the ramp. */
function fitRamp(scene: Scene, angle: number, right: number, arrowLength: number): Ramp {
  'worklet';
  const top = 18 + (arrowLength + BLOCK_HEIGHT / 2) * Math.cos(angle) ** 2;
  const availableWidth = right - LEFT_MARGIN;
  const availableHeight = scene.height - EDGE_INSET - arrowLength - top;
  const surfaceLength = Math.min(
    availableWidth / Math.cos(angle),
    availableHeight / Math.sin(angle),
  );
  const foot = {
    x: LEFT_MARGIN + (availableWidth + surfaceLength * Math.cos(angle)) / 2,
    y: top + availableHeight * 0.65 + surfaceLength * Math.sin(angle) * 0.35,
  };
  return { foot, angle, trackLength: surfaceLength - BLOCK_WIDTH };
}

function addRamp(scene: Scene, ramp: Ramp): void {
  'worklet';
  const { foot, trackLength } = ramp;
  const peak = getRampPoint(ramp, trackLength + BLOCK_WIDTH, 0);
  const outline = [foot, peak, { x: peak.x, y: foot.y }];
  addPolyline(scene, outline, { color: 'outline', opacity: 0.18 });
  addPolyline(scene, outline, { color: 'outline', strokeWidth: 2 });
  for (let meter = 1; meter <= RAMP_LENGTH; meter += 1) {
    const distance = (trackLength * meter) / RAMP_LENGTH;
    addPolyline(scene, [getRampPoint(ramp, distance, 0), getRampPoint(ramp, distance, -4)], {
      color: 'outline',
      strokeWidth: 1.5,
    });
  }
  addAngleMark(scene, foot, ARC_RADIUS, Math.PI, Math.PI - ramp.angle);
}

function addSlipAngle(scene: Scene, ramp: Ramp, { isStatic, slipAngleDegrees }: Slide): void {
  'worklet';
  const slipAngle = slipAngleDegrees * RADIANS_PER_DEGREE;
  const length = Math.min(
    ramp.trackLength,
    (ramp.foot.y - 16) / Math.sin(slipAngle),
    ramp.foot.x - 16,
  );
  addPolyline(
    scene,
    [ramp.foot, offsetPoint(ramp.foot, Math.PI - slipAngle, length)],
    SLIP_LINE_STYLE,
  );
  const swatch = getCaptionSwatch(scene);
  addCaption(
    scene,
    `${isStatic ? 'Stays still up to' : 'Slides above'} ${formatLabQuantity(slipAngleDegrees, '°')}`,
  );
  addPolyline(
    scene,
    [offsetPoint(swatch, 0, -SWATCH_HALF_WIDTH), offsetPoint(swatch, 0, SWATCH_HALF_WIDTH)],
    SLIP_LINE_STYLE,
  );
}

/** Labels the angle beside its arc, or below the ground where the wedge is too thin. */
function addAngleLabel(scene: Scene, { foot, angle }: Ramp, angleDegrees: number): void {
  'worklet';
  const content = createText(appendUnit(formatExactNumber(angleDegrees), '°'), 'yellow');
  const lineHeight = getLineHeight(scene);
  const fitsInWedge =
    (ARC_RADIUS + measureRuns(scene, content.runs) / 2) * Math.tan(angle) > lineHeight;
  const y = foot.y + (fitsInWedge ? -lineHeight / 2 - 1.5 : lineHeight / 2 + 5);
  addFixedLabel(scene, content, { x: foot.x - ARC_RADIUS - 5, y }, 1);
}

function addBlock(scene: Scene, ramp: Ramp, frontDistance: number): void {
  'worklet';
  const corners = [
    getRampPoint(ramp, frontDistance, 1),
    getRampPoint(ramp, frontDistance, BLOCK_HEIGHT),
    getRampPoint(ramp, frontDistance + BLOCK_WIDTH, BLOCK_HEIGHT),
    getRampPoint(ramp, frontDistance + BLOCK_WIDTH, 1),
  ];
  addPolyline(scene, corners, { color: 'canvas' });
  addPolyline(scene, [...corners, corners[0]], { color: 'foreground', strokeWidth: 2 });
}

export const inclineScene: LabScene<InclineParams> = {
  defaultVisibility: { velocity: true, acceleration: true, force: true, components: true },
  drawFrame(scene, frame) {
    'worklet';
    const { params, measurement } = frame;
    const maxLength = scene.height * 0.24;
    // Five rows would reach the arrows at the foot; the readouts show velocity and acceleration.
    const visibility = { ...frame.visibility, velocity: false, acceleration: false };
    const legendLeft = addLegendColumn(scene, { ...frame, visibility });
    const right = Math.min(legendLeft - 8, scene.width - maxLength - 24);
    const ramp = fitRamp(scene, params.angleDegrees * RADIANS_PER_DEGREE, right, maxLength);
    addRamp(scene, ramp);
    addGround(scene, ramp.foot.y);
    addSlipAngle(scene, ramp, calculateSlide(params));

    const frontDistance = ramp.trackLength * (1 - measurement.values.distance / RAMP_LENGTH);
    const center = getRampPoint(ramp, frontDistance + BLOCK_WIDTH / 2, BLOCK_HEIGHT / 2);
    addBlock(scene, ramp, frontDistance);
    reserveSquare(scene, center, BLOCK_WIDTH / 2 + 1);
    addVectorArrows(scene, frame, {
      origin: center,
      axisAngle: -ramp.angle,
      maxLength,
      // From the center, a small force would end inside the block.
      bodySize: { x: BLOCK_WIDTH, y: BLOCK_HEIGHT },
      // Only forces touch the block in a free-body diagram.
      originOverrides: {
        acceleration: getRampPoint(ramp, frontDistance + 2, BLOCK_HEIGHT + 24),
        velocity: getRampPoint(ramp, frontDistance + 2, BLOCK_HEIGHT + 11),
      },
    });
    addCircle(scene, center, 2.5, { color: 'foreground' });
    addAngleLabel(scene, ramp, params.angleDegrees);
  },
};
