import {
  type ColorToken,
  Dots,
  getTriangleWave,
  Group,
  interpolateNumber,
  type Point,
  Polyline,
  Rect,
  scatterPoints,
} from '@/components/diagrams/kit';

type GasCylinderProps = {
  /** The center of the closed end. */
  at: Point;
  /** The direction from the closed end to the piston. */
  angle?: number;
  length: number;
  radius: number;
  gasLength: number;
  color?: ColorToken;
  /** The round trips that the slowest molecule has made across the cylinder. */
  phase?: number;
  /** Its round trips along the axis: the time integral of speed over `gasLength`. */
  axialPhase?: number;
};

export const PISTON_THICKNESS = 12;
const MOLECULE_COUNT = 22;

export function GasCylinder({
  at,
  angle,
  length,
  radius,
  gasLength,
  color = 'link',
  phase = 0,
  axialPhase = phase,
}: GasCylinderProps) {
  const startOffsets = scatterPoints([0, 0], [1, 1], MOLECULE_COUNT, 3);
  const molecules = startOffsets.map(([offsetX, offsetY], index): Point => {
    // Integer speeds make the loop seamless.
    const axialSpeed = 1 + (index % 2);
    const transverseSpeed = 1 + (index % 3);
    return [
      interpolateNumber(5, gasLength - 3, getTriangleWave(offsetX + axialSpeed * axialPhase)),
      interpolateNumber(5 - radius, radius - 5, getTriangleWave(offsetY + transverseSpeed * phase)),
    ];
  });
  return (
    <Group at={at} angle={angle}>
      <Rect from={[0, -radius]} to={[gasLength, radius]} tint={color} cornerRadius={0} />
      <Dots points={molecules} color={color} />
      <Rect
        from={[gasLength, -radius]}
        to={[gasLength + PISTON_THICKNESS, radius]}
        fill="brand"
        cornerRadius={2}
      />
      <Polyline
        points={[
          [length, -radius],
          [0, -radius],
          [0, radius],
          [length, radius],
        ]}
        color="muted"
        strokeWidth={3}
      />
    </Group>
  );
}
