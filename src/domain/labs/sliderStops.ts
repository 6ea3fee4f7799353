import { memoizeByIdentity } from '@/domain/common/memoizeByIdentity';

import type { LabSliderDefinition } from './labDefinition';
import { clampSliderValue } from './labParams';

/** Gives 40 round values a decade: 1, 1.1 … 3, then 3.2 … 5, then 5.5 … 10. */
function getLogarithmicStep(value: number): number {
  const [mantissa, exponent] = value.toExponential().split('e').map(Number);
  if (mantissa < 3) return 0.1 * 10 ** exponent;
  return (mantissa < 5 ? 0.2 : 0.5) * 10 ** exponent;
}

/** The ascending values that a drag can select. They are evenly spaced along the track. */
export const listSliderStops = memoizeByIdentity(
  (slider: LabSliderDefinition): readonly number[] => {
    const stops = [slider.min];
    let value = slider.min;
    while (value < slider.max) {
      const step = slider.step === 'logarithmic' ? getLogarithmicStep(value) : slider.step;
      value = clampSliderValue(slider, value + step);
      stops.push(value);
    }
    return stops;
  },
);

export function findNearestStopIndex(stops: readonly number[], value: number): number {
  const distances = stops.map((stop) => Math.abs(stop - value));
  return distances.indexOf(Math.min(...distances));
}

/** The stops on either side of `value`, which can lie between two; undefined past a limit. */
export function findAdjacentStops(stops: readonly number[], value: number) {
  return {
    previousStop: stops.filter((stop) => stop < value).pop(),
    nextStop: stops.find((stop) => stop > value),
  };
}
