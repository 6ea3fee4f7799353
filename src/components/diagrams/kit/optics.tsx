import { createRange, samplePoints } from '@/domain/geometry/polyline';
import { addVectors, type Point } from '@/domain/geometry/vectors';

import { Group } from '../scene/nodes';
import { Arrow, type Stroke } from './arrows';
import { Curve, Lines, Polygon, type Segment } from './shapes';
import { Span } from './Span';

type WaveProps = Segment &
  Stroke & {
    amplitude?: number;
    wavelength?: number;
    /** The distance traveled toward `to`, in wavelengths. */
    shift?: number;
    /** A factor on the amplitude at each fraction of the length. */
    envelope?: (fraction: number) => number;
  };

const SAMPLES_PER_WAVELENGTH = 16;
const MIN_WAVE_SAMPLE_COUNT = 81;

export function Wave({
  from,
  to,
  amplitude = 20,
  wavelength = 70,
  shift = 0,
  envelope = () => 1,
  ...stroke
}: WaveProps) {
  return (
    <Span from={from} to={to}>
      {(length) => (
        <Curve
          getPoint={(fraction) => [
            fraction * length,
            -amplitude *
              envelope(fraction) *
              Math.sin(2 * Math.PI * ((fraction * length) / wavelength - shift)),
          ]}
          sampleCount={Math.max(
            MIN_WAVE_SAMPLE_COUNT,
            Math.round((SAMPLES_PER_WAVELENGTH * length) / wavelength),
          )}
          {...stroke}
        />
      )}
    </Span>
  );
}

const PHOTON_HEAD_LENGTH = 12;

/** A wave packet with an arrowhead at `to`. */
export function Photon({
  from,
  to,
  wavelength = 11,
  amplitude = 6,
  color = 'yellow',
  opacity,
}: Omit<WaveProps, 'shift' | 'envelope' | 'dash' | 'strokeWidth'>) {
  return (
    <Span from={from} to={to}>
      {(length) => (
        <Group opacity={opacity}>
          <Wave
            from={[0, 0]}
            to={[length - PHOTON_HEAD_LENGTH, 0]}
            wavelength={wavelength}
            amplitude={amplitude}
            envelope={(fraction) => Math.sin(Math.PI * fraction)}
            color={color}
            strokeWidth={2}
          />
          <Arrow
            from={[length - PHOTON_HEAD_LENGTH, 0]}
            to={[length, 0]}
            color={color}
            strokeWidth={2}
          />
        </Group>
      )}
    </Span>
  );
}

const LENS_HALF_WIDTHS = {
  converging: { center: 11, edge: 0 },
  diverging: { center: 3, edge: 11 },
};

type LensProps = { at: Point; kind: keyof typeof LENS_HALF_WIDTHS; height?: number };

export function Lens({ at, kind, height = 140 }: LensProps) {
  const { center, edge } = LENS_HALF_WIDTHS[kind];
  const face = samplePoints(
    (position) => [center + (edge - center) * position ** 2, (position * height) / 2],
    [-1, 1],
    21,
  );
  return (
    <Group at={at}>
      <Polygon
        points={[...face, ...face.map(([x, y]): Point => [-x, -y])]}
        color="blue"
        tint="blue"
      />
    </Group>
  );
}

const MIRROR_CURVATURE_SIGNS = { plane: 0, concave: -1, convex: 1 };

type MirrorProps = {
  at: Point;
  kind: keyof typeof MIRROR_CURVATURE_SIGNS;
  focalLength?: number;
  height?: number;
  angle?: number;
};

/**
 * Reflects light that arrives from the left, unless `angle` turns it. `at` is its vertex, and a
 * curved mirror is the parabola whose focus lies `focalLength` from there.
 */
export function Mirror({ at, kind, focalLength = 100, height = 140, angle }: MirrorProps) {
  function getPoint(position: number): Point {
    const y = (position * height) / 2;
    return [(MIRROR_CURVATURE_SIGNS[kind] * y ** 2) / (4 * focalLength), y];
  }
  const hatches = createRange(-0.92, 1, Math.round(height / 10))
    .map(getPoint)
    .map((point) => [point, addVectors(point, [7, -6])]);
  return (
    <Group at={at} angle={angle}>
      <Lines lines={hatches} strokeWidth={1.2} opacity={0.6} />
      <Curve getPoint={getPoint} range={[-1, 1]} sampleCount={21} color="blue" strokeWidth={3} />
    </Group>
  );
}
