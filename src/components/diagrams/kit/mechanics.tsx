import { createRange, samplePoints } from '@/domain/geometry/polyline';
import { movePoint, type Point } from '@/domain/geometry/vectors';
import type { ColorToken } from '@/theme/colors';

import { Group, Label, type Paint } from '../scene/nodes';
import type { Stroke } from './arrows';
import { getContrastColor } from './getContrastColor';
import { Circle, Dot, Line, Lines, Polygon, Polyline, Rect, type Segment } from './shapes';
import { Span } from './Span';

type BlockProps = Paint & {
  at: Point;
  width?: number;
  height?: number;
  angle?: number;
  label?: string;
};

/** `at` is the center. */
export function Block({
  at,
  width = 56,
  height = 40,
  angle,
  label = '',
  opacity,
  tint,
  fill = tint ? 'panel' : 'brand',
  ...stroke
}: BlockProps) {
  const cornerRadius = Math.min(7, width / 4, height / 4);
  return (
    <Group at={at} angle={angle} opacity={opacity}>
      <Rect
        from={[-width / 2, -height / 2]}
        to={[width / 2, height / 2]}
        cornerRadius={cornerRadius}
        fill={fill}
        tint={tint}
        {...stroke}
      />
      <Label at={[0, 0]} text={label} color={getContrastColor(fill)} />
    </Group>
  );
}

const HATCH_SPACING = 10;
const HATCH_DEPTH = 7;

/** Hatched on the right of the direction from `from` to `to`: below a line drawn left to right. */
export function Ground({ from, to, color = 'outline' }: Segment & { color?: ColorToken }) {
  const createHatches = (length: number) =>
    createRange(HATCH_DEPTH, length, Math.round(length / HATCH_SPACING)).map((x): Point[] => [
      [x, 0],
      [x - HATCH_DEPTH, HATCH_DEPTH],
    ]);
  return (
    <>
      <Span from={from} to={to}>
        {(length) => (
          <Lines lines={createHatches(length)} color={color} strokeWidth={1.2} opacity={0.6} />
        )}
      </Span>
      <Line from={from} to={to} color={color} />
    </>
  );
}

type HelixProps = Segment & Stroke & { turnCount?: number; radius?: number };

export function Spring({ from, to, turnCount = 7, radius = 8, ...stroke }: HelixProps) {
  function createZigzag(length: number): Point[] {
    const leadLength = Math.min(10, length / 6);
    const zigzag = createRange(leadLength, length - leadLength, 4 * turnCount + 1).map(
      (x, index): Point => [x, -radius * Math.sin((index * Math.PI) / 2)],
    );
    return [[0, 0], ...zigzag, [length, 0]];
  }
  return (
    <Span from={from} to={to}>
      {(length) => <Polyline points={createZigzag(length)} color="muted" {...stroke} />}
    </Span>
  );
}

/** A solenoid seen from the side, as overlapping loops. */
export function Coil({ from, to, turnCount = 6, radius = 18, ...stroke }: HelixProps) {
  function createLoops(length: number): Point[] {
    const loopWidth = (0.45 * length) / (turnCount + 1);
    const getPoint = (fraction: number): Point => {
      const turnAngle = (2 * turnCount + 1) * Math.PI * fraction;
      return [
        (length - 2 * loopWidth) * fraction + loopWidth * (1 - Math.cos(turnAngle)),
        -radius * Math.sin(turnAngle),
      ];
    };
    return samplePoints(getPoint, [0, 1], 24 * turnCount + 13);
  }
  return (
    <Span from={from} to={to}>
      {(length) => <Polyline points={createLoops(length)} color="yellow" {...stroke} />}
    </Span>
  );
}

type PulleyProps = { at: Point; radius?: number; angle?: number };

/** A spoked wheel; `angle` turns it. */
export function Pulley({ at, radius = 18, angle = 0 }: PulleyProps) {
  const spokes = [0, 60, 120].map((offset) =>
    [-0.7, 0.7].map((fraction) => movePoint(at, fraction * radius, angle + offset)),
  );
  return (
    <>
      <Circle at={at} radius={radius} fill="canvas" color="muted" strokeWidth={2.5} />
      <Lines lines={spokes} strokeWidth={1.5} />
      <Dot at={at} radius={3.5} color="muted" />
    </>
  );
}

type PivotProps = { at: Point; height?: number; fill?: ColorToken };

/** A triangular support whose apex is `at`. */
export function Pivot({ at, height = 32, fill = 'brand' }: PivotProps) {
  // The apex is raised by the length that rounding cuts from it.
  const corners: Point[] = [
    [0, -1.5],
    [0.6 * height, height],
    [-0.6 * height, height],
  ];
  return (
    <Group at={at}>
      <Polygon points={corners} cornerRadius={4} fill={fill} />
    </Group>
  );
}
