import type { ReactNode } from 'react';

import { getAngle, getMidpoint, movePoint } from '@/domain/geometry/vectors';
import type { ColorToken } from '@/theme/colors';

import { Group, Label } from '../scene/nodes';
import { CANVAS_WIDTH } from '../scene/scene';
import type { Labeled } from './arrows';
import { Lines, type Segment } from './shapes';

export const WIRE_WIDTH = 2.5;

export type PartProps = Segment & Labeled & { color?: ColorToken };

type CircuitPartProps = PartProps & {
  /** The size of the symbol along and across the wire. */
  length: number;
  thickness: number;
  /** Draws the symbol around the origin, with the x axis toward `to`. */
  children: (stroke: { color: ColorToken; strokeWidth: number }) => ReactNode;
};

/** Centers a symbol between two points and adds its leads and its label. */
export function CircuitPart({
  from,
  to,
  length,
  thickness,
  color = 'foreground',
  label = '',
  labelSide,
  labelGap = 7,
  children,
}: CircuitPartProps) {
  const center = getMidpoint(from, to);
  const angle = getAngle(from, to);
  const isVertical = Math.abs(to[1] - from[1]) > Math.abs(to[0] - from[0]);
  const outerSide = center[0] < CANVAS_WIDTH / 2 ? 'left' : 'right';
  return (
    <>
      <Lines
        lines={[
          [from, movePoint(center, -length / 2, angle)],
          [movePoint(center, length / 2, angle), to],
        ]}
        strokeWidth={WIRE_WIDTH}
      />
      <Group at={center} angle={angle}>
        {children({ color, strokeWidth: WIRE_WIDTH })}
      </Group>
      <Label
        at={center}
        text={label}
        side={labelSide ?? (isVertical ? outerSide : 'above')}
        gap={thickness / 2 + labelGap}
        color={color}
      />
    </>
  );
}
