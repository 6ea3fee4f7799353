import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const radioactiveDecaySet: EquationSet = {
  id: 'radioactive-decay',
  name: 'Radioactive decay',
  branch: 'modern',
  stage: 'high-school',
  summary:
    'A sample loses the same fraction of its nuclei in each half-life, and its activity falls with them.',
  keywords: ['half-life', 'activity', 'carbon dating', 'decay constant', 'isotope'],
  assumptions: [
    'The sample holds one radioactive isotope, and its products are stable',
    'There are enough nuclei for averages to hold',
  ],
  diagramId: 'high-energy-situations/radioactive-decay',
  variables: [
    defineVariable('t_half', 'Half-life', 'time', { commonValues: 'halfLife' }),
    defineVariable('t', 'Time', 'time'),
    defineVariable('f', 'Fraction left', 'fraction'),
    defineVariable('A_0', 'Initial activity', 'activity'),
    defineVariable('A', 'Activity', 'activity'),
    defineVariable('N_0', 'Initial number of nuclei', 'ratio'),
    defineVariable('N', 'Number of nuclei left', 'ratio'),
    defineVariable('m_0', 'Initial mass of the isotope', 'mass', { defaultUnit: 'g' }),
    defineVariable('m', 'Mass of the isotope left', 'mass', { defaultUnit: 'g' }),
    defineVariable('M', 'Molar mass', 'molarMass'),
    defineVariable('lambda', 'Decay constant', 'decayConstant'),
    defineVariable('tau', 'Mean lifetime', 'time'),
    defineVariable('n', 'Number of half-lives', 'ratio'),
    defineVariable('N_d', 'Number of nuclei that have decayed', 'ratio'),
  ],
  equations: [
    bindFormula('decay-constant'),
    defineQuantity('Mean lifetime', 'tau = 1/lambda'),
    bindFormula('remaining-fraction'),
    defineQuantity('Fraction of the nuclei left', 'f = N/N_0'),
    defineQuantity('Fraction of the activity left', 'f = A/A_0'),
    defineQuantity('Fraction of the mass left', 'f = m/m_0'),
    bindFormula('activity'),
    bindFormula('activity', { A: 'A_0', N: 'N_0' }),
    bindFormula('particles-from-moles', { n: 'm/M' }, { name: 'Nuclei in the sample' }),
    bindFormula(
      'particles-from-moles',
      { N: 'N_0', n: 'm_0/M' },
      { name: 'Nuclei in the fresh sample' },
    ),
    defineQuantity('Number of half-lives', 'n = t/t_half'),
    bindFormula(
      'remaining-fraction',
      { t: 'n', t_half: '1' },
      { name: 'Each half-life halves the sample' },
    ),
    defineQuantity('Nuclei that have decayed', 'N_d = N_0 - N'),
  ],
  example: {
    situation: 'A 600 MBq dose of a tracer with a half-life of 6.01 h has decayed to 45.0 MBq.',
    unknown: 't',
    inputs: { t_half: '6.01 h', A_0: '600 MBq', A: '45.0 MBq' },
    expectedSiValues: [80853],
  },
};
