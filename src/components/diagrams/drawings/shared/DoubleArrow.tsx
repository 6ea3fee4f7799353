import { Arrow, movePoint, type Point, type Stroke } from '@/components/diagrams/kit';

type DoubleArrowProps = Stroke & {
  at: Point;
  /** The length of each arrow. */
  length: number;
  angle?: number;
  /** The distance from `at` to each tail. */
  gap?: number;
};

/** Two arrows that point away from `at`, along `angle` and against it. */
export function DoubleArrow({ at, length, angle = 0, gap = 0, ...stroke }: DoubleArrowProps) {
  return [angle, angle + 180].map((direction) => (
    <Arrow
      key={direction}
      from={movePoint(at, gap, direction)}
      length={length}
      angle={direction}
      strokeWidth={2}
      {...stroke}
    />
  ));
}
