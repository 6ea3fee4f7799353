import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'nuclear-radius',
    name: 'Radius of a nucleus',
    expression: 'r = nuclearRadiusConstant*A^(1/3)',
    variables: [
      defineVariable('r', 'Radius', 'length', { defaultUnit: 'fm' }),
      defineVariable('A', 'Mass number', 'quantumNumber'),
    ],
    solvable: { A: '(r/nuclearRadiusConstant)^3' },
    ignores: ['Deformed and halo nuclei', 'The fuzzy edge of the nucleus'],
    keywords: ['nuclear size', 'mass number', 'femtometer', 'nuclear density'],
    example: {
      situation: 'A tellurium nucleus has 125 nucleons.',
      unknown: 'r',
      inputs: { A: '125' },
      expectedSiValues: [6e-15],
    },
  }),
  defineFormula({
    id: 'mass-defect',
    name: 'Mass defect',
    expression: 'Delta_m = Z*hydrogenAtomMass + N*neutronMass - M',
    variables: [
      defineVariable('Delta_m', 'Mass defect', 'mass', {
        defaultUnit: 'u',
        limitReason: 'A bound atom is lighter than its separate parts.',
      }),
      defineVariable('Z', 'Number of protons', 'count'),
      defineVariable('N', 'Number of neutrons', 'count'),
      defineVariable('M', 'Mass of the neutral atom', 'mass', { defaultUnit: 'u' }),
    ],
    solvable: {
      Z: '(Delta_m + M - neutronMass*N)/hydrogenAtomMass',
      N: '(Delta_m + M - hydrogenAtomMass*Z)/neutronMass',
      M: 'hydrogenAtomMass*Z + neutronMass*N - Delta_m',
    },
    ignores: ['The binding energy of the electrons'],
    keywords: ['missing mass', 'atomic mass', 'nucleons'],
    example: {
      situation: 'An oxygen atom with 8 protons and 8 neutrons has a mass of 15.994915 u.',
      unknown: 'Delta_m',
      inputs: { Z: '8', N: '8', M: '15.994915 u' },
      expectedSiValues: [2.27501e-28],
    },
  }),
  defineFormula({
    id: 'nuclear-binding-energy',
    name: 'Nuclear binding energy',
    expression: 'E_B = (Z*hydrogenAtomMass + N*neutronMass - M)*speedOfLight^2',
    variables: [
      defineVariable('E_B', 'Binding energy', 'energyMagnitude', {
        defaultUnit: 'MeV',
        limitReason: 'A bound atom is lighter than its separate parts.',
      }),
      defineVariable('Z', 'Number of protons', 'count'),
      defineVariable('N', 'Number of neutrons', 'count'),
      defineVariable('M', 'Mass of the neutral atom', 'mass', { defaultUnit: 'u' }),
    ],
    solvable: {
      Z: '(E_B/speedOfLight^2 + M - neutronMass*N)/hydrogenAtomMass',
      N: '(E_B/speedOfLight^2 + M - hydrogenAtomMass*Z)/neutronMass',
      M: 'hydrogenAtomMass*Z + neutronMass*N - E_B/speedOfLight^2',
    },
    ignores: ['The binding energy of the electrons', 'Excited states of the nucleus'],
    keywords: ['mass defect', 'atomic mass', 'strong force'],
    example: {
      situation: 'A lithium atom with 3 protons and 4 neutrons has a mass of 7.016003 u.',
      unknown: 'E_B',
      inputs: { Z: '3', N: '4', M: '7.016003 u' },
      expectedSiValues: [6.28782e-12],
    },
  }),
  defineFormula({
    id: 'binding-energy-per-nucleon',
    name: 'Binding energy per nucleon',
    expression: 'B = E_B/A',
    variables: [
      defineVariable('B', 'Binding energy per nucleon', 'energyMagnitude', { defaultUnit: 'MeV' }),
      defineVariable('E_B', 'Total binding energy', 'energyMagnitude', { defaultUnit: 'MeV' }),
      defineVariable('A', 'Mass number', 'quantumNumber'),
    ],
    solvable: { E_B: 'B*A', A: 'E_B/B' },
    ignores: ['The energy to remove one particular nucleon, which can differ widely'],
    keywords: ['binding energy curve', 'nuclear stability', 'iron peak'],
    example: {
      situation:
        'The 90 nucleons of a zirconium nucleus in a fuel rod’s casing are bound by 783.9 MeV.',
      unknown: 'B',
      inputs: { E_B: '783.9 MeV', A: '90' },
      expectedSiValues: [1.3955e-12],
    },
  }),
  defineFormula({
    id: 'reaction-q-value',
    name: 'Energy released in a nuclear reaction',
    expression: 'Q = (m_1 + m_2 - m_3 - m_4)*speedOfLight^2',
    variables: [
      defineVariable('Q', 'Energy released', 'energy', { defaultUnit: 'MeV' }),
      defineVariable('m_1', 'Mass of the first reactant', 'mass', { defaultUnit: 'u' }),
      defineVariable('m_2', 'Mass of the second reactant', 'mass', { defaultUnit: 'u' }),
      defineVariable('m_3', 'Mass of the first product', 'mass', { defaultUnit: 'u' }),
      defineVariable('m_4', 'Mass of the second product', 'mass', { defaultUnit: 'u' }),
    ],
    solvable: {
      m_1: 'Q/speedOfLight^2 + m_3 + m_4 - m_2',
      m_2: 'Q/speedOfLight^2 + m_3 + m_4 - m_1',
      m_3: 'm_1 + m_2 - Q/speedOfLight^2 - m_4',
      m_4: 'm_1 + m_2 - Q/speedOfLight^2 - m_3',
    },
    conditions: [
      {
        constraint: 'Q >= 0',
        reason:
          'A negative value means that the reaction absorbs energy, which the collision has to supply.',
        isWarning: true,
      },
    ],
    ignores: [
      'The energy needed to overcome electric repulsion',
      'Products left in excited states',
    ],
    keywords: ['Q-value', 'fusion', 'exothermic', 'endothermic'],
    example: {
      situation:
        'High in the air, nitrogen-14 (14.003074 u) and a neutron (1.008665 u) become carbon-14 (14.003242 u) and hydrogen (1.007825 u).',
      unknown: 'Q',
      inputs: { m_1: '14.003074 u', m_2: '1.008665 u', m_3: '14.003242 u', m_4: '1.007825 u' },
      expectedSiValues: [1.0029e-13],
    },
  }),
  defineFormula({
    id: 'decay-q-value',
    name: 'Energy released in a decay',
    expression: 'Q = (m_P - m_D - m_x)*speedOfLight^2',
    variables: [
      defineVariable('Q', 'Energy released', 'energy', { defaultUnit: 'MeV' }),
      defineVariable('m_P', 'Atomic mass of the parent', 'mass', { defaultUnit: 'u' }),
      defineVariable('m_D', 'Atomic mass of the daughter', 'mass', { defaultUnit: 'u' }),
      defineVariable('m_x', 'Mass emitted (0 for beta-minus)', 'mass', { defaultUnit: 'u' }),
    ],
    solvable: {
      m_P: 'Q/speedOfLight^2 + m_D + m_x',
      m_D: 'm_P - Q/speedOfLight^2 - m_x',
      m_x: 'm_P - Q/speedOfLight^2 - m_D',
    },
    conditions: [
      {
        constraint: 'Q > 0',
        reason:
          'The products are at least as heavy as the parent, so this decay cannot happen by itself.',
        isWarning: true,
      },
    ],
    ignores: [
      'A daughter left in an excited state',
      'Positron emission, unless you enter two electron masses as the mass emitted',
    ],
    keywords: ['Q-value', 'alpha decay', 'beta decay', 'disintegration energy'],
    example: {
      situation:
        'In a Mars rover’s generator, plutonium-238 (238.049558 u) decays to uranium-234 (234.040950 u) and helium (4.002603 u).',
      unknown: 'Q',
      inputs: { m_P: '238.049558 u', m_D: '234.040950 u', m_x: '4.002603 u' },
      expectedSiValues: [8.96197e-13],
    },
  }),
  defineFormula({
    id: 'alpha-kinetic-energy',
    name: 'Kinetic energy of an alpha particle',
    expression: 'K = Q*(A - 4)/A',
    variables: [
      defineVariable('K', 'Kinetic energy of the alpha particle', 'energyMagnitude', {
        defaultUnit: 'MeV',
      }),
      defineVariable('Q', 'Energy released', 'energyMagnitude', { defaultUnit: 'MeV' }),
      defineVariable('A', 'Mass number of the parent', 'quantumNumber', { min: 5 }),
    ],
    solvable: { Q: 'K*A/(A - 4)', A: '4*Q/(Q - K)' },
    conditions: [
      {
        constraint: 'K < Q',
        reason: 'The daughter recoils, so the alpha particle gets less than the energy released.',
      },
    ],
    ignores: ['Masses that are not exact multiples of one nucleon', 'Gamma rays from the daughter'],
    keywords: ['alpha decay', 'recoil', 'energy sharing'],
    example: {
      situation: 'A plutonium nucleus with a mass number of 238 releases 5.59 MeV as it decays.',
      unknown: 'K',
      inputs: { Q: '5.59 MeV', A: '238' },
      expectedSiValues: [8.80564e-13],
    },
  }),
  defineFormula({
    id: 'fuel-energy-release',
    name: 'Energy from a mass of nuclear fuel',
    expression: 'E = m*avogadroConstant*Q/M',
    variables: [
      defineVariable('E', 'Total energy', 'energyMagnitude'),
      defineVariable('m', 'Mass of fuel that reacts', 'mass'),
      defineVariable('M', 'Molar mass of the fuel in one reaction', 'molarMass', {
        commonValues: undefined,
      }),
      defineVariable('Q', 'Energy per reaction', 'energyMagnitude', { defaultUnit: 'MeV' }),
    ],
    solvable: {
      m: 'E*M/(avogadroConstant*Q)',
      M: 'avogadroConstant*m*Q/E',
      Q: 'E*M/(avogadroConstant*m)',
    },
    ignores: ['Fuel that never reacts', 'Energy carried off by neutrinos'],
    keywords: ['fission', 'fusion', 'reactor', 'uranium'],
    example: {
      situation:
        'A reactor splits 3.00 kg of uranium a day, of molar mass 235 g/mol, at 195 MeV per fission.',
      unknown: 'E',
      inputs: { m: '3.00 kg', M: '235 g/mol', Q: '195 MeV' },
      expectedSiValues: [2.40187e14],
    },
  }),
  defineFormula({
    id: 'radiation-attenuation',
    name: 'Attenuation by shielding',
    expression: 'I = I_0*exp(-mu*x)',
    variables: [
      defineVariable('I', 'Transmitted intensity', 'intensity'),
      defineVariable('I_0', 'Incoming intensity', 'intensity'),
      defineVariable('mu', 'Attenuation coefficient', 'inverseLength', { defaultUnit: '1/cm' }),
      defineVariable('x', 'Thickness', 'length', { defaultUnit: 'cm' }),
    ],
    solvable: { I_0: 'I*exp(mu*x)', mu: 'ln(I_0/I)/x', x: 'ln(I_0/I)/mu' },
    conditions: [
      {
        constraint: 'I <= I_0',
        reason:
          'A shield cannot strengthen the beam. Check whether the two intensities are swapped.',
      },
    ],
    ignores: ['Scattered photons that still get through', 'A mix of photon energies'],
    keywords: ['gamma ray', 'X-ray', 'half-value layer', 'absorption coefficient', 'Beer-Lambert'],
    example: {
      situation:
        'A gamma beam of 8.00 mW/m² meets 2.50 cm of lead, whose attenuation coefficient is 1.20 per cm.',
      unknown: 'I',
      inputs: { I_0: '8.00 mW/m^2', mu: '1.20 1/cm', x: '2.50 cm' },
      expectedSiValues: [0.000398297],
    },
  }),
];
