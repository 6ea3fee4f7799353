import { Group, Path, type Point, Rect } from '@/components/diagrams/kit';

type SatelliteProps = { at: Point; scale?: number; angle?: number };

/** 36 wide and centered on `at`, with its solar panels along `angle`. */
export function Satellite(placement: SatelliteProps) {
  return (
    <Group {...placement}>
      <Path d="M-18 -5H-7V5H-18ZM7 -5H18V5H7ZM-7 -1H7V1H-7Z" fill="link" />
      <Rect from={[-4.5, -6]} to={[4.5, 6]} cornerRadius={2} fill="foreground" />
    </Group>
  );
}
