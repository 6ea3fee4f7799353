import { clampNumber } from '@/components/diagrams/kit';

const ITERATION_COUNT = 30;

/**
 * Bound state `level`, counted from 1, of a square well from x = -1 to 1. `depth` and the energy above
 * the bottom are in units with ħ²/2m = 1, and the amplitude peaks at 1. The fixed-point iteration
 * converges for a state that lies more than 1 below the top.
 */
export function solveFiniteWell(level: number, depth: number) {
  let waveNumber = 0;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    waveNumber = (level * Math.PI) / 2 - Math.asin(Math.min(1, waveNumber / Math.sqrt(depth)));
  }
  const energy = waveNumber ** 2;
  const decayConstant = Math.sqrt(depth - energy);
  function getAmplitude(x: number): number {
    const innerX = clampNumber(x, -1, 1);
    const innerAmplitude = Math.cos(waveNumber * innerX - ((level - 1) * Math.PI) / 2);
    return innerAmplitude * Math.exp(-decayConstant * Math.abs(x - innerX));
  }
  return { energy, getAmplitude };
}
