import {
  type ColorToken,
  createRange,
  getOscillation,
  Lines,
  movePoint,
  type Point,
  Polygon,
  Polyline,
} from '@/components/diagrams/kit';

type FieldWaveProps = {
  from: Point;
  length: number;
  wavelength: number;
  amplitude: number;
  /** The direction of the field on screen, in oblique projection. */
  angle: number;
  color: ColorToken;
  phase?: number;
};

/** One field of an electromagnetic wave that travels to the right from `from`. */
export function FieldWave({
  from,
  length,
  wavelength,
  amplitude,
  angle,
  color,
  phase = 0,
}: FieldWaveProps) {
  const vectors = createRange(0, length, 63).map((distance) => {
    const tail = movePoint(from, distance, 0);
    return [
      tail,
      movePoint(tail, amplitude * getOscillation(distance / wavelength - phase), angle),
    ];
  });
  const tips = vectors.map(([, tip]) => tip);
  return (
    <>
      <Polygon points={[from, ...tips, movePoint(from, length, 0)]} tint={color} />
      <Lines
        lines={vectors.filter((_, index) => index % 2 === 0)}
        color={color}
        strokeWidth={1}
        opacity={0.6}
      />
      <Polyline points={tips} color={color} strokeWidth={3} />
    </>
  );
}
