import { createRange } from '@/components/diagrams/kit';

/** The characteristic temperatures of H₂, in K. */
const ROTATION_TEMPERATURE = 85.4;
const VIBRATION_TEMPERATURE = 6000;
/** In units of R. */
const TRANSLATIONAL_CAPACITY = 3 / 2;
/** Parahydrogen occupies the even rotational levels; the rest, orthohydrogen, the odd ones. */
const PARAHYDROGEN_FRACTION = 1 / 4;

/** The variance of E/kT for a rigid rotor that is restricted to `levels`. */
function getRotationalCapacity(temperature: number, levels: number[]): number {
  const getMoment = (order: number) =>
    levels.reduce((sum, level) => {
      const energy = (level * (level + 1) * ROTATION_TEMPERATURE) / temperature;
      return sum + (2 * level + 1) * Math.exp(-energy) * energy ** order;
    }, 0);
  const partitionFunction = getMoment(0);
  return getMoment(2) / partitionFunction - (getMoment(1) / partitionFunction) ** 2;
}

function getVibrationalCapacity(temperature: number): number {
  const halfQuantum = VIBRATION_TEMPERATURE / (2 * temperature);
  return (halfQuantum / Math.sinh(halfQuantum)) ** 2;
}

/** The molar heat capacity of H₂ at constant volume, in units of R. `temperature` is in K. */
export function getHydrogenHeatCapacity(temperature: number): number {
  const evenLevels = createRange(0, 30, 16);
  const oddLevels = evenLevels.map((level) => level + 1);
  return (
    TRANSLATIONAL_CAPACITY +
    PARAHYDROGEN_FRACTION * getRotationalCapacity(temperature, evenLevels) +
    (1 - PARAHYDROGEN_FRACTION) * getRotationalCapacity(temperature, oddLevels) +
    getVibrationalCapacity(temperature)
  );
}
