import { getAngle, getMidpoint, movePoint, type Point } from '@/domain/geometry/vectors';
import type { ColorToken } from '@/theme/colors';

import { Group, Label } from '../scene/nodes';
import type { Labeled } from './arrows';
import { Arc, type ArcGeometry, Circle, Line, Lines, Path, Sector, type Segment } from './shapes';

type Colored = { color?: ColorToken };

type DimensionProps = Segment &
  Labeled &
  Colored & {
    /** Shifts the marker to the left of the direction from `from` to `to`; negative is to the right. */
    offset?: number;
  };

export function Dimension({
  from,
  to,
  offset = 0,
  color = 'muted',
  label = '',
  labelSide,
  labelGap,
}: DimensionProps) {
  const normal = getAngle(from, to) + (offset < 0 ? -90 : 90);
  const [start, end] = [from, to].map((point) => movePoint(point, Math.abs(offset), normal));
  const ticks = [start, end].map((point) => [
    movePoint(point, -4, normal),
    movePoint(point, 4, normal),
  ]);
  return (
    <>
      <Lines lines={[[start, end], ...ticks]} color={color} strokeWidth={1.5} />
      <Label
        at={getMidpoint(start, end)}
        text={label}
        side={labelSide ?? normal}
        gap={labelGap}
        color={color}
      />
    </>
  );
}

type AngleArcProps = Omit<ArcGeometry, 'radius'> &
  Omit<Labeled, 'labelSide'> &
  Colored & { radius?: number };

export function AngleArc({
  at,
  angles,
  radius = 36,
  color = 'yellow',
  label = '',
  labelGap,
}: AngleArcProps) {
  const bisector = (angles[0] + angles[1]) / 2;
  return (
    <>
      <Sector at={at} radius={radius} angles={angles} tint={color} opacity={0.7} />
      <Arc at={at} radius={radius} angles={angles} color={color} />
      <Label
        at={movePoint(at, radius, bisector)}
        text={label}
        side={bisector}
        gap={labelGap}
        color={color}
      />
    </>
  );
}

/** Marks the corner between the directions `angle` and `angle` + 90. */
export function RightAngle({
  at,
  angle = 0,
  color = 'muted',
}: Colored & { at: Point; angle?: number }) {
  return (
    <Group at={at} angle={angle}>
      <Path d="M9 0V-9H0" color={color} strokeWidth={1.5} />
    </Group>
  );
}

/** A label at `from`, with a thin leader to the part at `to`. */
export function Callout({
  from,
  to,
  label,
  color = 'muted',
}: Segment & Colored & { label: string }) {
  return (
    <>
      <Line from={from} to={to} color={color} strokeWidth={1} />
      <Label at={from} text={label} side={getAngle(to, from)} gap={5} color={color} />
    </>
  );
}

export function CheckMark({ at }: { at: Point }) {
  return (
    <>
      <Circle at={at} radius={11} tint="teal" />
      <Path at={at} d="M-5 0.5L-1.5 4L5 -3.5" color="teal" strokeWidth={2.2} />
    </>
  );
}

export function CrossMark({ at }: { at: Point }) {
  return (
    <>
      <Circle at={at} radius={11} tint="coral" />
      <Path at={at} d="M-4 -4L4 4M4 -4L-4 4" color="coral" strokeWidth={2.2} />
    </>
  );
}
