import type { LabEnergy } from './labModel';

export function createEnergy(kinetic: number, potential: number, thermal: number): LabEnergy {
  'worklet';
  return { kinetic, potential, thermal, total: kinetic + potential + thermal };
}
