import { clampNumber } from '@/components/diagrams/kit';

const NEWTON_ITERATION_COUNT = 8;

/**
 * Bound state `level`, counted from 1, of a square well from x = -1 to 1. `depth` and the energy above
 * the bottom are in units with ħ²/2m = 1, and the amplitude peaks at 1. The state exists if
 * sqrt(depth) > (level - 1) π/2.
 */
export function solveFiniteWell(level: number, depth: number) {
  const maxWaveNumber = Math.sqrt(depth);
  // The slopes match at a wall when waveNumber + phaseShift = level π/2. The left side is concave
  // in phaseShift, so Newton's method converges from 0.
  let phaseShift = 0;
  for (let iteration = 0; iteration < NEWTON_ITERATION_COUNT; iteration += 1) {
    const residual = maxWaveNumber * Math.sin(phaseShift) + phaseShift - (level * Math.PI) / 2;
    phaseShift -= residual / (maxWaveNumber * Math.cos(phaseShift) + 1);
  }
  const waveNumber = maxWaveNumber * Math.sin(phaseShift);
  const energy = waveNumber ** 2;
  const decayConstant = Math.sqrt(depth - energy);
  function getAmplitude(x: number): number {
    const innerX = clampNumber(x, -1, 1);
    const innerAmplitude = Math.cos(waveNumber * innerX - ((level - 1) * Math.PI) / 2);
    return innerAmplitude * Math.exp(-decayConstant * Math.abs(x - innerX));
  }
  return { energy, getAmplitude };
}
