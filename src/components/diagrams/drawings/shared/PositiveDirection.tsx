import { Arrow, type Point } from '@/components/diagrams/kit';

/** The sign convention of a scene: an axis arrow that starts at `at` and points along `angle`. */
export function PositiveDirection({ at, angle = 0 }: { at: Point; angle?: number }) {
  return (
    <Arrow
      from={at}
      length={30}
      angle={angle}
      color="muted"
      strokeWidth={1.5}
      label="$+$"
      labelGap={4}
    />
  );
}
