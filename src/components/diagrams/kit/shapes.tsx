import { memoizeRecent } from '@/domain/common/memoizeRecent';
import { getCorners } from '@/domain/geometry/box';
import {
  createPolylineOutline,
  joinOutlines,
  parseOutline,
  transformOutline,
} from '@/domain/geometry/outline';
import { type Interval, sampleArc, samplePoints } from '@/domain/geometry/polyline';
import type { Point } from '@/domain/geometry/vectors';
import type { ColorToken } from '@/theme/colors';

import { createRoundedOutline } from '../scene/createRoundedOutline';
import { type Paint, Shape } from '../scene/nodes';

export type Segment = { from: Point; to: Point };
export type ArcGeometry = { at: Point; radius: number; angles: Interval };

const UNIT_CIRCLE = createRoundedOutline(getCorners({ left: -1, top: -1, right: 1, bottom: 1 }), 1);
const parseCachedOutline = memoizeRecent(100, parseOutline);

/** `d` is SVG path data. */
export function Path({ d, ...props }: Paint & { d: string; at?: Point }) {
  return <Shape outline={parseCachedOutline(d)} {...props} />;
}

export function Polyline({ points, ...paint }: Paint & { points: readonly Point[] }) {
  return <Shape outline={createPolylineOutline(points)} {...paint} />;
}

/** Many polylines of one paint, drawn as a single element. */
export function Lines({ lines, ...paint }: Paint & { lines: readonly (readonly Point[])[] }) {
  return (
    <Shape outline={joinOutlines(lines.map((line) => createPolylineOutline(line)))} {...paint} />
  );
}

export function Line({ from, to, ...paint }: Paint & Segment) {
  return <Polyline points={[from, to]} {...paint} />;
}

type CurveProps = Paint & {
  getPoint: (parameter: number) => Point;
  range?: Interval;
  sampleCount?: number;
};

export function Curve({ getPoint, range, sampleCount, ...paint }: CurveProps) {
  return (
    <Polyline
      points={samplePoints(getPoint, range, sampleCount)}
      color="link"
      strokeWidth={2.5}
      {...paint}
    />
  );
}

type PolygonProps = Paint & { points: readonly Point[]; cornerRadius?: number };

export function Polygon({ points, cornerRadius = 0, ...paint }: PolygonProps) {
  return <Shape outline={createRoundedOutline(points, cornerRadius)} {...paint} />;
}

/** `from` and `to` are opposite corners. */
export function Rect({ from, to, ...props }: Paint & Segment & { cornerRadius?: number }) {
  const corners = getCorners({ left: from[0], top: from[1], right: to[0], bottom: to[1] });
  return <Polygon points={corners} cornerRadius={4} {...props} />;
}

type EllipseProps = Paint & { at: Point; radiusX: number; radiusY: number };

export function Ellipse({ radiusX, radiusY, ...props }: EllipseProps) {
  return (
    <Shape outline={transformOutline(UNIT_CIRCLE, [radiusX, 0, 0, radiusY, 0, 0])} {...props} />
  );
}

export function Circle({ radius, ...props }: Paint & { at: Point; radius: number }) {
  return <Ellipse radiusX={radius} radiusY={radius} {...props} />;
}

export function Arc({ at, radius, angles, ...paint }: Paint & ArcGeometry) {
  return <Polyline points={sampleArc(at, radius, angles)} {...paint} />;
}

export function Sector({ at, radius, angles, ...paint }: Paint & ArcGeometry) {
  return <Polygon points={[at, ...sampleArc(at, radius, angles)]} {...paint} />;
}

export type DotStyle = { radius?: number; color?: ColorToken; opacity?: number };

export function Dot({ at, radius = 4, color = 'foreground', opacity }: DotStyle & { at: Point }) {
  return <Circle at={at} radius={radius} fill={color} opacity={opacity} />;
}

type DotsProps = DotStyle & {
  points: readonly Point[];
  isVisible?: (point: Point, index: number) => boolean;
};

/** Many equal dots as a single element: each is the round cap of a very short line. */
export function Dots({
  points,
  isVisible = () => true,
  radius = 3,
  color = 'link',
  opacity,
}: DotsProps) {
  // A hidden dot keeps its coordinates, so that every keyframe has the same number of them.
  const commands = points.map((point, index) => (isVisible(point, index) ? 'ML' : 'MM')).join('');
  const coordinates = points.flatMap(([x, y]) => [x, y, x + 0.05, y]);
  return (
    <Shape
      outline={{ commands, coordinates }}
      color={color}
      strokeWidth={2 * radius}
      opacity={opacity}
    />
  );
}
