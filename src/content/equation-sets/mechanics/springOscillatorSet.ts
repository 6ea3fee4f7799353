import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const springOscillatorSet: EquationSet = {
  id: 'spring-oscillator',
  name: 'Mass on a spring',
  branch: 'mechanics',
  stage: 'high-school',
  summary: 'A mass oscillates about its rest position in simple harmonic motion.',
  keywords: [
    'oscillator',
    'simple harmonic motion',
    'amplitude',
    'period',
    'frequency',
    'suspension',
  ],
  assumptions: [
    "The spring is light and obeys Hooke's law",
    'There is no damping',
    'Displacement and energy are measured from the rest position',
  ],
  diagramId: 'oscillation-situations/spring-oscillator',
  variables: [
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('k', 'Spring constant', 'springConstant'),
    defineVariable('A', 'Amplitude', 'length'),
    defineVariable('T', 'Period', 'time'),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('omega', 'Angular frequency', 'angularFrequency'),
    defineVariable('v_max', 'Greatest speed', 'speed'),
    defineVariable('a_max', 'Greatest acceleration', 'accelerationMagnitude'),
    defineVariable('F_max', 'Greatest restoring force', 'forceMagnitude'),
    defineVariable('E', 'Total energy', 'energyMagnitude'),
    defineVariable('x', 'Displacement at one moment', 'displacement'),
    defineVariable('v', 'Speed at that moment', 'speed'),
    defineVariable('K', 'Kinetic energy at that moment', 'energyMagnitude'),
    defineVariable('U', 'Potential energy at that moment', 'energyMagnitude'),
    defineVariable('x_0', 'Stretch when the mass hangs at rest', 'length'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('a', 'Acceleration at that moment', 'acceleration'),
    defineVariable('N', 'Number of full oscillations', 'count'),
    defineVariable('t', 'Time for those oscillations', 'time'),
  ],
  equations: [
    bindFormula('spring-period'),
    bindFormula('spring-frequency'),
    bindFormula('spring-angular-frequency'),
    bindFormula('period-frequency'),
    bindFormula('angular-frequency'),
    bindFormula('harmonic-max-speed'),
    bindFormula(
      'harmonic-acceleration',
      { a: 'a_max', x: '-A' },
      { name: 'Greatest acceleration' },
    ),
    bindFormula('hookes-law', { F: 'F_max', x: 'A' }),
    bindFormula('newtons-second-law', { F: 'F_max', a: 'a_max' }),
    bindFormula(
      'elastic-potential-energy',
      { E_s: 'E', x: 'A' },
      { name: 'Energy at a turning point' },
    ),
    bindFormula(
      'kinetic-energy',
      { E_k: 'E', v: 'v_max' },
      { name: 'Energy at the rest position' },
    ),
    bindFormula('harmonic-speed-at-position'),
    bindFormula('kinetic-energy', { E_k: 'K' }),
    bindFormula('elastic-potential-energy', { E_s: 'U' }),
    defineQuantity('Conservation of energy', 'E = K + U'),
    bindFormula('hanging-spring-extension', { x: 'x_0' }),
    bindFormula('harmonic-acceleration'),
    bindFormula('frequency-from-count'),
    defineQuantity('Greatest acceleration and speed', 'a_max = omega*v_max'),
    defineQuantity('Stretch at rest, with the mass canceled', 'x_0 = g/omega^2'),
  ],
  example: {
    situation:
      'A 250 g mass on a 40.0 N/m spring is pulled 6.00 cm from its rest position and released.',
    unknown: 'v_max',
    inputs: { m: '250 g', k: '40.0 N/m', A: '6.00 cm' },
    expectedSiValues: [0.758947],
  },
};
