import {
  Dots,
  getLength,
  interpolateNumber,
  scaleVector,
  scatterPoints,
} from '@/components/diagrams/kit';
import { createMulberry32 } from '@/domain/practice/random/createMulberry32';

type OrbitalCloudProps = {
  /** The distance from the nucleus to the top edge, in the length unit of `getAmplitude`. */
  extent: number;
  /** A wave function that is symmetric about the vertical axis. It need not be normalized. */
  getAmplitude: (radius: number, height: number) => number;
};

const HALF_WIDTH = 56;
const HALF_HEIGHT = 88;
const CANDIDATE_COUNT = 4200;
const POSITION_SEED = 2;
const THRESHOLD_SEED = 3;
/** Fractions of the peak density. No candidate is accepted below the cutoff, and all are at saturation. */
const CUTOFF_DENSITY = 0.015;
const SATURATION_DENSITY = 0.7;

/** A slice through a probability density, centered on the origin and drawn by rejection sampling. */
export function OrbitalCloud({ extent, getAmplitude }: OrbitalCloudProps) {
  const candidates = scatterPoints(
    [-HALF_WIDTH, -HALF_HEIGHT],
    [HALF_WIDTH, HALF_HEIGHT],
    CANDIDATE_COUNT,
    POSITION_SEED,
  );
  const densities = candidates.map((point) => {
    const position = scaleVector(point, extent / HALF_HEIGHT);
    return getAmplitude(getLength(position), position[1]) ** 2;
  });
  const peakDensity = Math.max(...densities);
  const random = createMulberry32(THRESHOLD_SEED);
  const points = candidates.filter(
    (_, index) =>
      densities[index] >
      peakDensity * interpolateNumber(CUTOFF_DENSITY, SATURATION_DENSITY, random()),
  );
  return <Dots points={points} radius={1.1} />;
}
