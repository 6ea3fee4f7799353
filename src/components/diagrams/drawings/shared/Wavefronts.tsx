import { Circle, type ColorToken, getProgress, type Point } from '@/components/diagrams/kit';

type WavefrontsProps = {
  source: Point;
  spacing: number;
  count: number;
  machNumber?: number;
  color?: ColorToken;
  /** Expands each wavefront by one `spacing` per loop, and fades the outermost. */
  phase?: number;
};

/** Each wavefront is centered where the source, which moves right, was at its emission. */
export function Wavefronts({
  source,
  spacing,
  count,
  machNumber = 0,
  color = 'blue',
  phase,
}: WavefrontsProps) {
  return Array.from({ length: count }, (_, index) => {
    const age = Math.max(0, index + (phase ?? 1));
    return (
      <Circle
        key={index}
        at={[source[0] - machNumber * spacing * age, source[1]]}
        radius={spacing * age}
        color={color}
        opacity={phase === undefined ? 1 : 1 - getProgress(age, count - 0.6, count)}
      />
    );
  });
}
