import { type Segment, type Stroke, Wire } from '@/components/diagrams/kit';

/** The upper and the lower wire of a circuit whose opposite corners are `from` and `to`. */
export function WirePair({ from: [left, top], to: [right, bottom], ...stroke }: Segment & Stroke) {
  return [top, bottom].map((y) => (
    <Wire
      key={y}
      points={[
        [left, y],
        [right, y],
      ]}
      {...stroke}
    />
  ));
}
