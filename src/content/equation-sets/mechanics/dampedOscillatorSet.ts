import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const dampedOscillatorSet: EquationSet = {
  id: 'damped-oscillator',
  name: 'Damped oscillator',
  branch: 'mechanics',
  stage: 'advanced-university',
  summary:
    'A drag force proportional to velocity slows the ringing of a mass on a spring and shrinks its amplitude.',
  keywords: ['damping ratio', 'quality factor', 'critical damping', 'decay', 'resonance width'],
  assumptions: [
    'The drag force is proportional to velocity',
    'The damped frequency and the amplitude apply only below critical damping',
  ],
  diagramId: 'oscillation-situations/damped-oscillator',
  variables: [
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('k', 'Spring constant', 'springConstant'),
    defineVariable('b', 'Damping coefficient', 'dampingCoefficient'),
    defineVariable('omega_0', 'Natural angular frequency', 'angularFrequency'),
    defineVariable('f_0', 'Natural frequency', 'frequency'),
    defineVariable('omega_d', 'Damped angular frequency', 'angularFrequency'),
    defineVariable('T_d', 'Damped period', 'time'),
    defineVariable('zeta', 'Damping ratio', 'ratio'),
    defineVariable('Q', 'Quality factor', 'ratio'),
    defineVariable('b_c', 'Critical damping coefficient', 'dampingCoefficient'),
    defineVariable('Delta_f', 'Width of the resonance', 'frequency'),
    defineVariable('A_0', 'Initial amplitude', 'length'),
    defineVariable('A', 'Later amplitude', 'length'),
    defineVariable('t', 'Time between the amplitudes', 'time'),
    defineVariable('N', 'Number of oscillations in that time', 'ratio'),
  ],
  equations: [
    bindFormula('spring-angular-frequency', { omega: 'omega_0' }),
    bindFormula('angular-frequency', { omega: 'omega_0', f: 'f_0' }),
    bindFormula('damped-angular-frequency', {}, { optionalSymbol: 'omega_d' }),
    bindFormula(
      'average-angular-velocity',
      { omega: 'omega_d', theta: '2*pi', t: 'T_d' },
      { name: 'Damped period' },
    ),
    bindFormula('damping-ratio'),
    bindFormula('oscillator-quality-factor'),
    defineQuantity('Quality factor and damping ratio', 'Q = 1/(2*zeta)'),
    bindFormula('critical-damping'),
    defineQuantity('Fraction of critical damping', 'zeta = b/b_c'),
    bindFormula('resonance-bandwidth'),
    bindFormula('damped-amplitude'),
    // N is not optional, so a request that involves t is rejected above critical damping.
    bindFormula(
      'damped-angular-frequency',
      { omega_d: '2*pi*N/t' },
      { name: 'Oscillations in that time' },
    ),
    defineQuantity('Damping lowers the frequency', 'omega_d^2 = omega_0^2*(1 - zeta^2)', {
      optionalSymbol: 'omega_d',
    }),
  ],
  example: {
    situation:
      'The amplitude of a 0.400 kg mass on a 90.0 N/m spring falls from 8.00 cm to 3.00 cm in 12.0 s.',
    unknown: 'Q',
    inputs: { m: '0.400 kg', k: '90.0 N/m', A_0: '8.00 cm', A: '3.00 cm', t: '12.0 s' },
    expectedSiValues: [91.7591],
  },
};
