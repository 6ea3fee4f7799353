import { Block, Dots, Group, type Point } from '@/components/diagrams/kit';

const RIDER_HEADS: Point[] = [
  [-7, -25],
  [6, -25],
];
const WHEELS: Point[] = [
  [-10, -5],
  [10, -5],
];

type CoasterCarProps = { at: Point; angle: number; scale?: number; opacity?: number };

/** `at` is on the track, midway between the wheels. */
export function CoasterCar({ scale = 1, ...placement }: CoasterCarProps) {
  return (
    <Group {...placement} scale={scale}>
      <Dots points={RIDER_HEADS} radius={4 * scale} />
      <Block at={[0, -13]} width={34} height={15} />
      <Dots points={WHEELS} radius={3.5 * scale} color="foreground" />
    </Group>
  );
}
