import { createRing, Dot, Group, type Point, Polygon, Rect } from '@/components/diagrams/kit';

type WrenchProps = { at: Point; length: number; headRadius: number };

/** A ring wrench on a bolt at `at`, with its handle pointing right. */
export function Wrench({ at, length, headRadius }: WrenchProps) {
  const handleRadius = 0.35 * headRadius;
  return (
    <Group at={at}>
      <Rect
        from={[0, -handleRadius]}
        to={[length, handleRadius]}
        cornerRadius={handleRadius}
        fill="brand"
      />
      <Dot at={[0, 0]} radius={headRadius} color="brand" />
      <Polygon points={createRing([0, 0], 0.6 * headRadius, 6)} fill="canvas" />
      <Dot at={[0, 0]} radius={0.2 * headRadius} color="muted" />
    </Group>
  );
}
