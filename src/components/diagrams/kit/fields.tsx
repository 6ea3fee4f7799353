import { type Box, expandBox } from '@/domain/geometry/box';
import { traceFieldLine, type VectorField } from '@/domain/geometry/fieldLines';
import { type Point, scaleVector } from '@/domain/geometry/vectors';

import { Group, Label } from '../scene/nodes';
import { CANVAS_BOX } from '../scene/scene';
import { Ray, type RayProps } from './arrows';
import { getContrastColor } from './getContrastColor';
import { Circle, Dot, type DotStyle, Path } from './shapes';

type SymbolProps = DotStyle & { at: Point };

export function Charge({
  at,
  sign,
  radius = 11,
  color = sign === '+' ? 'coral' : 'blue',
  opacity,
}: SymbolProps & { sign: '+' | '-' }) {
  return (
    <Group at={at} scale={radius} opacity={opacity}>
      <Dot at={[0, 0]} radius={1} color={color} />
      <Path
        d={sign === '+' ? 'M-0.45 0H0.45M0 -0.45V0.45' : 'M-0.45 0H0.45'}
        color={getContrastColor(color)}
        strokeWidth={radius < 9 ? 1.5 : 2.2}
      />
    </Group>
  );
}

export function IntoPage({ at, radius = 7, color = 'blue', opacity }: SymbolProps) {
  return (
    <Group at={at} scale={radius} opacity={opacity}>
      <Path
        d="M1 0A1 1 0 0 0 -1 0A1 1 0 0 0 1 0M-0.4 -0.4L0.4 0.4M0.4 -0.4L-0.4 0.4"
        color={color}
        strokeWidth={1.5}
      />
    </Group>
  );
}

export function OutOfPage({ at, radius = 7, color = 'blue', opacity }: SymbolProps) {
  return (
    <Group opacity={opacity}>
      <Circle at={at} radius={radius} color={color} strokeWidth={1.5} />
      <Dot at={at} radius={0.3 * radius} color={color} />
    </Group>
  );
}

type FieldLinesProps = Pick<RayProps, 'arrowsAt'> & {
  field: VectorField;
  /** One line is traced from each point. */
  starts: readonly Point[];
  /** Traces against the field, for lines that end at `starts`. Arrowheads still follow the field. */
  isReversed?: boolean;
  bounds?: Box;
};

export function FieldLines({
  field,
  starts,
  isReversed = false,
  bounds = expandBox(CANVAS_BOX, -14),
  arrowsAt,
}: FieldLinesProps) {
  const tracedField: VectorField = isReversed ? (point) => scaleVector(field(point), -1) : field;
  return starts
    .map((start) => traceFieldLine(tracedField, start, bounds))
    .filter((points) => points.length > 1)
    .map((points, index) => (
      <Ray
        key={index}
        points={isReversed ? points.reverse() : points}
        color="link"
        strokeWidth={1.4}
        arrowsAt={arrowsAt}
      />
    ));
}

/** A bar magnet, 30 high, with its north pole on the right. */
export function Magnet({ at, width = 96 }: { at: Point; width?: number }) {
  const pole = `M0 -15H${width / 2 - 5}q5 0 5 5V10q0 5 -5 5H0Z`;
  return (
    <Group at={at}>
      <Path d={pole} fill="coral" />
      <Group angle={180}>
        <Path d={pole} fill="blue" />
      </Group>
      <Label at={[0.3 * width, 0]} text="N" color="canvas" size={14} />
      <Label at={[-0.3 * width, 0]} text="S" color="canvas" size={14} />
    </Group>
  );
}
