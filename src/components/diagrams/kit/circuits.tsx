import { getAngle, movePoint, type Point } from '@/domain/geometry/vectors';

import { Group, Label } from '../scene/nodes';
import type { Stroke } from './arrows';
import { CircuitPart, type PartProps, WIRE_WIDTH } from './CircuitPart';
import { getContrastColor } from './getContrastColor';
import { Circle, Dots, Line, Path, Polyline } from './shapes';

export function Wire(props: Stroke & { points: readonly Point[] }) {
  return <Polyline strokeWidth={WIRE_WIDTH} {...props} />;
}

/** The positive terminal, the long plate, faces `to`. */
export function Battery(props: PartProps) {
  return (
    <CircuitPart {...props} length={10} thickness={34}>
      {(stroke) => (
        <>
          <Path d="M5 -16V16" {...stroke} />
          <Path d="M-5 -7V7" {...stroke} strokeWidth={4.5} />
          <Path d="M11 -12H17M14 -15V-9" {...stroke} strokeWidth={1.5} />
        </>
      )}
    </CircuitPart>
  );
}

export function Resistor(props: PartProps) {
  return (
    <CircuitPart {...props} length={42} thickness={18}>
      {(stroke) => <Path d="M-21 0l3.5 -8l7 16l7 -16l7 16l7 -16l7 16l3.5 -8" {...stroke} />}
    </CircuitPart>
  );
}

/** `brightness` runs from 0 (off) to 1. */
export function Bulb({ brightness = 1, ...props }: PartProps & { brightness?: number }) {
  return (
    <CircuitPart color={brightness > 0 ? 'yellow' : 'muted'} {...props} length={28} thickness={44}>
      {(stroke) => (
        <>
          <Circle at={[0, 0]} radius={14 + 13 * brightness} tint={stroke.color} opacity={0.6} />
          <Circle at={[0, 0]} radius={14 + 6.5 * brightness} tint={stroke.color} />
          <Circle at={[0, 0]} radius={14} fill="canvas" {...stroke} />
          <Circle at={[0, 0]} radius={14} fill={stroke.color} opacity={brightness} />
          <Path
            d="M-13 0H-8C1 0 6 -8 0 -8S-1 0 8 0H13"
            color={brightness > 0.55 ? getContrastColor(stroke.color) : stroke.color}
          />
        </>
      )}
    </CircuitPart>
  );
}

export function Switch({ isClosed = false, ...props }: PartProps & { isClosed?: boolean }) {
  const hinge: Point = [-15, 0];
  return (
    <CircuitPart {...props} length={30} thickness={isClosed ? 10 : 32}>
      {(stroke) => (
        <>
          <Line from={hinge} to={movePoint(hinge, 30, isClosed ? 0 : 30)} {...stroke} />
          <Dots points={[hinge, [15, 0]]} radius={3.5} color={stroke.color} />
        </>
      )}
    </CircuitPart>
  );
}

export function Capacitor(props: PartProps) {
  return (
    <CircuitPart {...props} length={10} thickness={32}>
      {(stroke) => <Path d="M-5 -15V15M5 -15V15" {...stroke} strokeWidth={3} />}
    </CircuitPart>
  );
}

export function Inductor(props: PartProps) {
  return (
    <CircuitPart {...props} length={48} thickness={20}>
      {(stroke) => <Path d={`M-24 0${'a6 9 0 0 1 12 0'.repeat(4)}`} {...stroke} />}
    </CircuitPart>
  );
}

export function AcSource(props: PartProps) {
  return (
    <CircuitPart {...props} length={32} thickness={34}>
      {(stroke) => (
        <Group angle={-getAngle(props.from, props.to)}>
          <Circle at={[0, 0]} radius={16} fill="canvas" {...stroke} />
          <Path d="M-9 0Q-4.5 -11 0 0T9 0" {...stroke} strokeWidth={2} />
        </Group>
      )}
    </CircuitPart>
  );
}

/** `symbol` is the letter on the dial, such as A or V. */
export function Meter({ symbol, ...props }: PartProps & { symbol: string }) {
  return (
    <CircuitPart {...props} length={28} thickness={30}>
      {(stroke) => (
        <>
          <Circle at={[0, 0]} radius={14} fill="canvas" {...stroke} />
          <Label at={[0, 0]} text={symbol} color={stroke.color} size={14} />
        </>
      )}
    </CircuitPart>
  );
}
