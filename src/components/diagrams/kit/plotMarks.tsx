import { clampNumber } from '@/domain/common/clampNumber';
import { type Interval, samplePoints } from '@/domain/geometry/polyline';
import { interpolatePoint, type Point } from '@/domain/geometry/vectors';
import type { ColorToken } from '@/theme/colors';

import { Group, Label } from '../scene/nodes';
import type { Labeled, Stroke } from './arrows';
import type { Plot } from './createPlot';
import { Dot, Line, Lines, Polygon, Polyline, Rect, type Segment } from './shapes';

type GraphProps = {
  plot: Plot;
  getY: (x: number) => number;
  range?: Interval;
  sampleCount?: number;
};

/** Splits a polyline into the parts that lie between `minimum` and `maximum` in y. */
function clipVertically(points: Point[], [minimum, maximum]: Interval): Point[][] {
  const isOutside = ([, y]: Point) => y < minimum || y > maximum;
  function findCrossing(inside: Point, outside: Point): Point {
    const limit = clampNumber(outside[1], minimum, maximum);
    return [
      interpolatePoint(inside, outside, (limit - inside[1]) / (outside[1] - inside[1]))[0],
      limit,
    ];
  }
  const parts: Point[][] = [];
  points.forEach((point, index) => {
    if (isOutside(point)) return;
    const [previous, next] = [points[index - 1], points[index + 1]];
    if (!previous) parts.push([]);
    else if (isOutside(previous)) parts.push([findCrossing(point, previous)]);
    parts[parts.length - 1].push(point);
    if (next && isOutside(next)) parts[parts.length - 1].push(findCrossing(point, next));
  });
  return parts;
}

/** The graph of `getY`, cut off where it leaves the plot's y range. */
export function PlotCurve({
  plot,
  getY,
  range = plot.x,
  sampleCount,
  ...stroke
}: GraphProps & Stroke) {
  const parts = clipVertically(
    samplePoints((x) => [x, getY(x)], range, sampleCount),
    plot.y,
  );
  const lines = parts.map((part) => part.map(([x, y]) => plot.toCanvas(x, y)));
  return <Lines lines={lines} color="link" strokeWidth={3} {...stroke} />;
}

type PlotAreaProps = GraphProps & {
  getBaseY?: (x: number) => number;
  color?: ColorToken;
  opacity?: number;
};

/** Shades between the graphs of `getY` and `getBaseY`, which is 0 by default. */
export function PlotArea({
  plot,
  getY,
  getBaseY = () => 0,
  range = plot.x,
  sampleCount,
  color = 'link',
  opacity,
}: PlotAreaProps) {
  const [edge, base] = [getY, getBaseY].map((getValue) =>
    samplePoints((x) => plot.toCanvas(x, clampNumber(getValue(x), ...plot.y)), range, sampleCount),
  );
  return <Polygon points={[...edge, ...base.reverse()]} tint={color} opacity={opacity} />;
}

type PlotPointProps = Labeled & {
  plot: Plot;
  x: number;
  y: number;
  color?: ColorToken;
  hasGuides?: boolean;
};

export function PlotPoint({
  plot,
  x,
  y,
  color = 'yellow',
  hasGuides = false,
  label = '',
  labelSide = 'above',
  labelGap = 11,
}: PlotPointProps) {
  const at = plot.toCanvas(x, y);
  return (
    <>
      {hasGuides && (
        <Polyline
          points={[[plot.origin[0], at[1]], at, [at[0], plot.origin[1]]]}
          color={color}
          strokeWidth={1.2}
          dash="dashed"
        />
      )}
      <Dot at={at} radius={5.5} color={color} />
      <Label at={at} text={label} side={labelSide} gap={labelGap} color={color} />
    </>
  );
}

type Bar = { value: number; color: ColorToken; label?: string; valueLabel?: string };

/** Bars between the top left corner `from` and the bottom right corner `to`; `maximum` fills the height. */
export function Bars({
  from: [left, top],
  to: [right, bottom],
  maximum,
  bars,
}: Segment & { maximum: number; bars: readonly Bar[] }) {
  const slotWidth = (right - left) / bars.length;
  const halfWidth = Math.min(0.32 * slotWidth, 22);
  return (
    <>
      {bars.map(({ value, color, label = '', valueLabel = '' }, index) => {
        const endY = ((top - bottom) * value) / maximum;
        return (
          <Group key={index} at={[left + (index + 0.5) * slotWidth, bottom]}>
            <Rect from={[-halfWidth, endY]} to={[halfWidth, 0]} fill={color} />
            <Label
              at={[0, 0]}
              text={label}
              side={value < 0 ? 'above' : 'below'}
              gap={9}
              color={color}
            />
            <Label
              at={[0, endY]}
              text={valueLabel}
              side={value < 0 ? 'below' : 'above'}
              color={color}
            />
          </Group>
        );
      })}
      <Line from={[left, bottom]} to={[right, bottom]} strokeWidth={1.5} />
    </>
  );
}
