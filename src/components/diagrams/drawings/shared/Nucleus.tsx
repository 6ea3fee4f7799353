import { createRing, Dots, Group, movePoint, type Point } from '@/components/diagrams/kit';

import { GOLDEN_ANGLE } from './goldenAngle';

/** Up to this many nucleons form a ring; more fill a disk. */
const MAX_RING_NUCLEON_COUNT = 4;
const ORIGIN: Point = [0, 0];

function packNucleons(count: number, nucleonRadius: number): Point[] {
  if (count === 1) return [ORIGIN];
  if (count <= MAX_RING_NUCLEON_COUNT)
    return createRing(ORIGIN, nucleonRadius / Math.sin(Math.PI / count), count, 60);
  // Sorting by x makes evenly spaced indexes spread over the whole disk.
  return Array.from({ length: count }, (_, index) =>
    movePoint(ORIGIN, 1.14 * nucleonRadius * Math.sqrt(index + 0.5), GOLDEN_ANGLE * index),
  ).sort((first, second) => first[0] - second[0]);
}

type NucleusProps = {
  at: Point;
  protonCount: number;
  neutronCount: number;
  nucleonRadius?: number;
  opacity?: number;
};

/** A cluster of coral protons and blue neutrons. */
export function Nucleus({
  at,
  protonCount,
  neutronCount,
  nucleonRadius = 7,
  opacity,
}: NucleusProps) {
  const count = protonCount + neutronCount;
  const points = packNucleons(count, nucleonRadius);
  // Selects protonCount evenly spaced indexes.
  const isProton = (index: number) => (index * protonCount) % count < protonCount;
  return (
    <Group at={at} opacity={opacity}>
      {neutronCount > 0 && (
        <Dots
          points={points.filter((_, index) => !isProton(index))}
          radius={nucleonRadius}
          color="blue"
        />
      )}
      {protonCount > 0 && (
        <Dots
          points={points.filter((_, index) => isProton(index))}
          radius={nucleonRadius}
          color="coral"
        />
      )}
    </Group>
  );
}
