import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'half-life-decay',
    name: 'Nuclei left after a time',
    expression: 'N = N_0*(1/2)^(t/t_half)',
    variables: [
      defineVariable('N', 'Nuclei left', 'coefficient'),
      defineVariable('N_0', 'Nuclei at the start', 'coefficient'),
      defineVariable('t', 'Time elapsed', 'time', { defaultUnit: 'yr' }),
      defineVariable('t_half', 'Half-life', 'time', {
        commonValues: 'halfLife',
        defaultUnit: 'yr',
      }),
    ],
    solvable: { N_0: 'N*2^(t/t_half)', t: 't_half*log2(N_0/N)', t_half: 't/log2(N_0/N)' },
    conditions: [
      {
        constraint: 'N <= N_0',
        reason:
          'Decay cannot leave more nuclei than there were at the start. Check whether the two numbers are swapped.',
      },
    ],
    ignores: ['Random scatter when few nuclei are left', 'New nuclei made by a parent isotope'],
    keywords: ['half-life', 'radioactive decay', 'undecayed nuclei'],
    example: {
      situation:
        'A sealed jar holds 5.00 × 10⁶ radon atoms, with a half-life of 3.82 days, for 10.0 days.',
      unknown: 'N',
      inputs: { N_0: '5.00e6', t: '10.0 d', t_half: '3.82 d' },
      expectedSiValues: [814579],
    },
  }),
  defineFormula({
    id: 'remaining-fraction',
    name: 'Fraction left after a time',
    expression: 'f = (1/2)^(t/t_half)',
    variables: [
      defineVariable('f', 'Fraction left', 'fraction', { defaultUnit: '%' }),
      defineVariable('t', 'Time elapsed', 'time', { defaultUnit: 'yr' }),
      defineVariable('t_half', 'Half-life', 'time', {
        commonValues: 'halfLife',
        defaultUnit: 'yr',
      }),
    ],
    solvable: { t: 't_half*log2(1/f)', t_half: 't/log2(1/f)' },
    ignores: ['Contamination of the sample', 'Uncertainty in the starting amount'],
    keywords: ['carbon dating', 'radiometric dating', 'percent remaining', 'age of a sample'],
    example: {
      situation:
        'Charcoal from a hearth keeps 31.0% of its carbon-14, whose half-life is 5730 years.',
      unknown: 't',
      inputs: { f: '31.0 %', t_half: '5730 yr' },
      expectedSiValues: [3.05533e11],
    },
  }),
  defineFormula({
    id: 'radioactive-decay-law',
    name: 'Exponential decay law',
    expression: 'N = N_0*exp(-lambda*t)',
    variables: [
      defineVariable('N', 'Nuclei left', 'coefficient'),
      defineVariable('N_0', 'Nuclei at the start', 'coefficient'),
      defineVariable('lambda', 'Decay constant', 'decayConstant'),
      defineVariable('t', 'Time elapsed', 'time'),
    ],
    solvable: { N_0: 'N*exp(lambda*t)', lambda: 'ln(N_0/N)/t', t: 'ln(N_0/N)/lambda' },
    conditions: [
      {
        constraint: 'N <= N_0',
        reason:
          'Decay cannot leave more nuclei than there were at the start. Check whether the two numbers are swapped.',
      },
    ],
    ignores: ['Random scatter when few nuclei are left', 'New nuclei made by a parent isotope'],
    keywords: ['decay constant', 'radioactive decay', 'exponential'],
    example: {
      situation:
        'A tracer dose starts with 2.00 × 10¹³ nuclei of decay constant 0.115 per h and waits 4.00 h.',
      unknown: 'N',
      inputs: { N_0: '2.00e13', lambda: '0.115 1/h', t: '4.00 h' },
      expectedSiValues: [1.26257e13],
    },
  }),
  defineFormula({
    id: 'decay-constant',
    name: 'Decay constant and half-life',
    expression: 'lambda = ln(2)/t_half',
    variables: [
      defineVariable('lambda', 'Decay constant', 'decayConstant'),
      defineVariable('t_half', 'Half-life', 'time', {
        commonValues: 'halfLife',
        defaultUnit: 'yr',
      }),
    ],
    solvable: { t_half: 'ln(2)/lambda' },
    ignores: ['Removal by other routes, such as the body clearing a tracer'],
    keywords: ['half-life', 'decay probability', 'mean lifetime', '0.693'],
    example: {
      situation: 'Iodine-131 has a half-life of 8.02 days.',
      unknown: 'lambda',
      inputs: { t_half: '8.02 d' },
      expectedSiValues: [1.00032e-6],
    },
  }),
  defineFormula({
    id: 'activity',
    name: 'Activity',
    expression: 'A = lambda*N',
    variables: [
      defineVariable('A', 'Activity', 'activity'),
      defineVariable('lambda', 'Decay constant', 'decayConstant'),
      defineVariable('N', 'Number of nuclei', 'coefficient'),
    ],
    solvable: { lambda: 'A/N', N: 'A/lambda' },
    ignores: ['Decays of the daughter nuclei', 'Decays that a detector misses'],
    keywords: ['becquerel', 'curie', 'decays per second', 'decay rate'],
    example: {
      situation:
        'A smoke detector holds 6.50 × 10¹⁴ americium nuclei with a decay constant of 5.08 × 10⁻¹¹ per second.',
      unknown: 'A',
      inputs: { lambda: '5.08e-11 1/s', N: '6.50e14' },
      expectedSiValues: [33020],
    },
  }),
  defineFormula({
    id: 'activity-half-life',
    name: 'Activity from the half-life',
    expression: 'A = N*ln(2)/t_half',
    variables: [
      defineVariable('A', 'Activity', 'activity'),
      defineVariable('N', 'Number of nuclei', 'coefficient'),
      defineVariable('t_half', 'Half-life', 'time', {
        commonValues: 'halfLife',
        defaultUnit: 'yr',
      }),
    ],
    solvable: { N: 'A*t_half/ln(2)', t_half: 'N*ln(2)/A' },
    ignores: ['Decays of the daughter nuclei', 'Other isotopes in the sample'],
    keywords: ['becquerel', 'decay rate', 'number of nuclei'],
    example: {
      situation:
        'A banana holds 8.00 × 10¹⁷ potassium-40 nuclei, whose half-life is 1.25 × 10⁹ years.',
      unknown: 'A',
      inputs: { N: '8.00e17', t_half: '1.25e9 yr' },
      expectedSiValues: [14.0573],
    },
  }),
  defineFormula({
    id: 'activity-decay',
    name: 'Activity after a time',
    expression: 'A = A_0*(1/2)^(t/t_half)',
    variables: [
      defineVariable('A', 'Activity now', 'activity'),
      defineVariable('A_0', 'Activity at the start', 'activity'),
      defineVariable('t', 'Time elapsed', 'time', { defaultUnit: 'yr' }),
      defineVariable('t_half', 'Half-life', 'time', {
        commonValues: 'halfLife',
        defaultUnit: 'yr',
      }),
    ],
    solvable: { A_0: 'A*2^(t/t_half)', t: 't_half*log2(A_0/A)', t_half: 't/log2(A_0/A)' },
    conditions: [
      {
        constraint: 'A <= A_0',
        reason: 'A source only gets weaker. Check whether the two activities are swapped.',
      },
    ],
    ignores: ['Background radiation', 'Radioactive daughter nuclei'],
    keywords: ['half-life', 'count rate', 'source strength', 'dating'],
    example: {
      situation:
        "A school's 185 kBq cobalt-60 source, with a half-life of 5.27 years, is now 12.0 years old.",
      unknown: 'A',
      inputs: { A_0: '185 kBq', t: '12.0 yr', t_half: '5.27 yr' },
      expectedSiValues: [38169.3],
    },
  }),
  defineFormula({
    id: 'sample-activity',
    name: 'Activity of a pure sample',
    expression: 'A = m*avogadroConstant*ln(2)/(M*t_half)',
    variables: [
      defineVariable('A', 'Activity', 'activity'),
      defineVariable('m', 'Mass of the isotope', 'mass', { defaultUnit: 'g' }),
      defineVariable('M', 'Molar mass', 'molarMass', { commonValues: undefined }),
      defineVariable('t_half', 'Half-life', 'time', {
        commonValues: 'halfLife',
        defaultUnit: 'yr',
      }),
    ],
    solvable: {
      m: 'A*M*t_half/(avogadroConstant*ln(2))',
      M: 'avogadroConstant*m*ln(2)/(t_half*A)',
      t_half: 'avogadroConstant*m*ln(2)/(M*A)',
    },
    ignores: ['Other isotopes in the sample', 'Radioactive daughter nuclei'],
    keywords: ['specific activity', 'mass of an isotope', 'curie', 'molar mass'],
    example: {
      situation:
        'A glowing key ring holds 2.80 µg of tritium, of molar mass 3.02 g/mol and half-life 12.3 years.',
      unknown: 'A',
      inputs: { m: '2.80 ug', M: '3.02 g/mol', t_half: '12.3 yr' },
      expectedSiValues: [9.97053e8],
    },
  }),
  defineFormula({
    id: 'absorbed-dose',
    name: 'Absorbed dose',
    expression: 'D = E/m',
    variables: [
      defineVariable('D', 'Absorbed dose', 'absorbedDose'),
      defineVariable('E', 'Energy absorbed', 'energyMagnitude'),
      defineVariable('m', 'Mass of tissue', 'mass'),
    ],
    solvable: { E: 'D*m', m: 'E/D' },
    ignores: ['The type of radiation', 'Uneven absorption within the tissue'],
    keywords: ['gray', 'rad', 'radiation dose', 'ionizing energy'],
    example: {
      situation: 'One radiotherapy treatment leaves 0.300 J in a 150 g tumor.',
      unknown: 'D',
      inputs: { E: '0.300 J', m: '150 g' },
      expectedSiValues: [2],
    },
  }),
  defineFormula({
    id: 'equivalent-dose',
    name: 'Equivalent dose',
    expression: 'H = w_R*D',
    variables: [
      defineVariable('H', 'Equivalent dose', 'equivalentDose', { defaultUnit: 'mSv' }),
      defineVariable('w_R', 'Radiation weighting factor', 'coefficient'),
      defineVariable('D', 'Absorbed dose', 'absorbedDose', { defaultUnit: 'mGy' }),
    ],
    solvable: { w_R: 'H/D', D: 'H/w_R' },
    ignores: ['The different sensitivity of each organ', 'How quickly the dose arrives'],
    keywords: ['sievert', 'rem', 'RBE', 'quality factor', 'radiation weighting'],
    example: {
      situation: 'Lung tissue absorbs 0.45 mGy from alpha particles, whose weighting factor is 20.',
      unknown: 'H',
      inputs: { w_R: '20', D: '0.45 mGy' },
      expectedSiValues: [0.009],
    },
  }),
];
