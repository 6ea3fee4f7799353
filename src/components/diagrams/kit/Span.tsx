import type { ReactNode } from 'react';

import { getAngle, getDistance } from '@/domain/geometry/vectors';

import { Group } from '../scene/nodes';
import type { Segment } from './shapes';

/** Draws its children in a frame whose x axis runs from `from`, at 0, to `to`, at `length`. */
export function Span({
  from,
  to,
  children,
}: Segment & { children: (length: number) => ReactNode }) {
  return (
    <Group at={from} angle={getAngle(from, to)}>
      {children(getDistance(from, to))}
    </Group>
  );
}
