import { createRange } from '@/domain/geometry/polyline';
import { interpolateNumber, type Point } from '@/domain/geometry/vectors';
import type { ColorToken } from '@/theme/colors';

import { Group } from '../scene/nodes';
import { Dot, Line, Lines, Path, type Segment } from './shapes';

/** `level` is the filled fraction, from 0 to 1. */
type Filling = { level: number; color?: ColorToken };

/** An open vessel from the top left corner `from` to the bottom right corner `to`. */
export function Container({
  from: [left, top],
  to: [right, bottom],
  level,
  color = 'blue',
}: Segment & Filling) {
  const surfaceY = interpolateNumber(bottom, top, level);
  const traceWalls = (startY: number) => {
    const cornerY = Math.max(startY, bottom - 10);
    return `M${left} ${startY}V${cornerY}Q${left} ${bottom} ${left + 10} ${bottom}H${right - 10}Q${right} ${bottom} ${right} ${cornerY}V${startY}`;
  };
  return (
    <>
      {level > 0 && (
        <>
          <Path d={traceWalls(surfaceY)} fill={color} opacity={0.3} />
          <Line from={[left, surfaceY]} to={[right, surfaceY]} color={color} />
        </>
      )}
      <Path d={traceWalls(top)} color="muted" strokeWidth={2.5} />
    </>
  );
}

/** `at` is the center of the bulb. */
export function Thermometer({
  at,
  level,
  height = 100,
  color = 'coral',
}: Filling & { at: Point; height?: number }) {
  const [scaleBottom, scaleTop] = [-16, 8 - height];
  const ticks = createRange(scaleBottom, scaleTop, 6).map((y): Point[] => [
    [10, y],
    [14, y],
  ]);
  return (
    <Group at={at}>
      <Path
        d={`M-6 -9.2V${6 - height}a6 6 0 0 1 12 0V-9.2A11 11 0 1 1 -6 -9.2Z`}
        fill="canvas"
        color="muted"
      />
      <Line
        from={[0, 0]}
        to={[0, interpolateNumber(scaleBottom, scaleTop, level)]}
        color={color}
        strokeWidth={5}
      />
      <Dot at={[0, 0]} radius={7.5} color={color} />
      <Lines lines={ticks} strokeWidth={1.5} />
    </Group>
  );
}
