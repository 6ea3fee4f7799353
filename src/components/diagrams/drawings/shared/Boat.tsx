import { Group, Path, type Point } from '@/components/diagrams/kit';

/** A top view, with the bow along `angle`. */
export function Boat({ at, angle = 90 }: { at: Point; angle?: number }) {
  return (
    <Group at={at} angle={angle - 90}>
      <Path d="M0 -22Q14 -6 9 18H-9Q-14 -6 0 -22Z" fill="brand" color="link" strokeWidth={1.5} />
      <Path d="M-6 9H6" color="onBrand" opacity={0.7} />
    </Group>
  );
}
