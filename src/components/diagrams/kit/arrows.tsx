import { getPolylineLength, getPoseAlong, sampleArc } from '@/domain/geometry/polyline';
import {
  getAngle,
  getDistance,
  interpolatePoint,
  movePoint,
  type Point,
} from '@/domain/geometry/vectors';
import type { ColorToken } from '@/theme/colors';

import { Group, Label, type Paint, type Side } from '../scene/nodes';
import { type ArcGeometry, Path, Polyline } from './shapes';

export type Stroke = Omit<Paint, 'fill' | 'tint'>;
export type Labeled = { label?: string; labelSide?: Side; labelGap?: number };

type ArrowheadProps = { at: Point; angle: number; color: ColorToken; size?: number };

/** `at` is the tip. */
export function Arrowhead({ at, angle, color, size = 8 }: ArrowheadProps) {
  return (
    <Group at={at} angle={angle} scale={size} opacity={Math.min(size, 1)}>
      <Path d="M-0.06 0L-1 -0.48V0.48Z" fill={color} color={color} strokeWidth={1.2} />
    </Group>
  );
}

/** An arrow along a polyline. The head shrinks with a short arrow, down to nothing. */
export function PathArrow({
  points,
  color = 'foreground',
  dash,
  strokeWidth = dash ? 2 : 3,
}: Omit<Stroke, 'opacity'> & { points: readonly Point[] }) {
  const length = getPolylineLength(points);
  if (length === 0) return null;
  const headSize = Math.min(5 + 1.8 * strokeWidth, 0.7 * length);
  const tip = points[points.length - 1];
  const headBase = getPoseAlong(points, 1 - headSize / length).at;
  const shaft = points.slice(0, -1);
  while (shaft.length > 1 && getDistance(shaft[shaft.length - 1], tip) < headSize) shaft.pop();
  return (
    <>
      <Polyline
        points={[...shaft, headBase]}
        color={color}
        dash={dash}
        strokeWidth={strokeWidth}
        opacity={Math.min(length / strokeWidth, 1)}
      />
      <Arrowhead at={tip} angle={getAngle(headBase, tip)} color={color} size={headSize} />
    </>
  );
}

type ArrowProps = Stroke &
  Labeled & {
    from: Point;
    /** The label's position along the arrow, from 0 to 1. It lies beyond the tip by default. */
    labelAt?: number;
  } & ({ to: Point } | { length: number; angle: number });

export function Arrow(props: ArrowProps) {
  const {
    from,
    color = 'foreground',
    label = '',
    labelAt = 1,
    labelSide,
    labelGap = 8,
    dash,
    strokeWidth,
    opacity,
  } = props;
  const to = 'to' in props ? props.to : movePoint(from, props.length, props.angle);
  const side = labelSide ?? getAngle(from, to) + (labelAt === 1 ? 0 : 90);
  return (
    <Group opacity={opacity}>
      <PathArrow points={[from, to]} color={color} dash={dash} strokeWidth={strokeWidth} />
      <Label
        at={interpolatePoint(from, to, labelAt)}
        text={label}
        side={side}
        gap={labelGap}
        color={color}
      />
    </Group>
  );
}

type CurvedArrowProps = ArcGeometry & { color?: ColorToken; strokeWidth?: number; label?: string };

/** The head is at the second of `angles`. */
export function CurvedArrow({
  at,
  radius,
  angles,
  color = 'foreground',
  strokeWidth = 2.5,
  label = '',
}: CurvedArrowProps) {
  const bisector = (angles[0] + angles[1]) / 2;
  return (
    <>
      <PathArrow points={sampleArc(at, radius, angles)} color={color} strokeWidth={strokeWidth} />
      <Label at={movePoint(at, radius, bisector)} text={label} side={bisector} color={color} />
    </>
  );
}

export type RayProps = Stroke & {
  points: readonly Point[];
  /** Fractions of the total length at which an arrowhead is centered. */
  arrowsAt?: readonly number[];
};

export function Ray({
  points,
  arrowsAt = [0.5],
  color = 'yellow',
  strokeWidth = 2,
  dash,
  opacity,
}: RayProps) {
  const headSize = 4 + 2 * strokeWidth;
  return (
    <Group opacity={opacity}>
      <Polyline points={points} color={color} strokeWidth={strokeWidth} dash={dash} />
      {arrowsAt.map((fraction) => {
        const { at, angle } = getPoseAlong(points, fraction);
        return (
          <Arrowhead
            key={fraction}
            at={movePoint(at, headSize / 2, angle)}
            angle={angle}
            color={color}
            size={headSize}
          />
        );
      })}
    </Group>
  );
}
