import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const rampAsMachineSet: EquationSet = {
  id: 'ramp-as-machine',
  name: 'Pushing a load up a ramp',
  branch: 'mechanics',
  stage: 'middle-school',
  summary:
    'A ramp trades a longer push for a smaller force. Compare the work you put in with the work you get out.',
  keywords: ['simple machine', 'mechanical advantage', 'efficiency', 'work', 'power'],
  assumptions: ['The load moves at a steady speed', 'The push is parallel to the ramp'],
  diagramId: 'energy-situations/ramp-as-machine',
  variables: [
    defineVariable('m', 'Mass of the load', 'mass'),
    defineVariable('h', 'Height of the ramp', 'length'),
    defineVariable('L', 'Length of the ramp', 'length'),
    defineVariable('F', 'Push along the ramp', 'forceMagnitude'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('F_g', 'Weight of the load', 'forceMagnitude'),
    defineVariable('W_in', 'Work put in', 'energyMagnitude'),
    defineVariable('W_out', 'Useful work', 'energyMagnitude'),
    defineVariable('eta', 'Efficiency', 'efficiency'),
    defineVariable('MA', 'Mechanical advantage', 'ratio'),
    defineVariable('IMA', 'Ideal mechanical advantage', 'ratio', {
      min: 1,
      limitReason: 'A ramp cannot be shorter than it is high.',
    }),
    defineVariable('t', 'Time taken', 'time'),
    defineVariable('P', 'Power of the push', 'power'),
  ],
  equations: [
    bindFormula('weight', { W: 'F_g' }),
    bindFormula('work', { W: 'W_in', d: 'L' }, { name: 'Work done by the push' }),
    bindFormula(
      'gravitational-potential-energy',
      { E_p: 'W_out' },
      { name: 'Energy gained by the load' },
    ),
    bindFormula('work', { W: 'W_out', F: 'F_g', d: 'h' }, { name: 'Work done against gravity' }),
    bindFormula('energy-efficiency', { E_out: 'W_out', E_in: 'W_in' }),
    bindFormula('mechanical-advantage', { F_load: 'F_g', F_effort: 'F' }),
    bindFormula('ideal-mechanical-advantage', { d_effort: 'L', d_load: 'h' }),
    bindFormula('machine-efficiency'),
    bindFormula('power', { W: 'W_in' }),
  ],
  example: {
    situation: 'A 180 N push slides a 45.0 kg crate up a 4.00 m ramp onto a platform 1.20 m high.',
    unknown: 'eta',
    inputs: { m: '45.0 kg', h: '1.20 m', L: '4.00 m', F: '180 N', g: '9.81 m/s^2' },
    expectedSiValues: [0.73575],
  },
};
