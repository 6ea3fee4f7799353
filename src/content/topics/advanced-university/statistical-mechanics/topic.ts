import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'statistical-mechanics',
  title: 'Statistical mechanics',
  stage: 'advanced-university',
  branch: 'heat-fluids',
  icon: 'dice-outline',
  summary:
    'Counting microstates turns energy levels into probabilities, entropy and the statistics of fermions and bosons.',
  keywords: [
    'Boltzmann factor',
    'partition function',
    'microstate',
    'multiplicity',
    'entropy',
    'canonical ensemble',
    'free energy',
    'two-level system',
    'Fermi-Dirac',
    'Bose-Einstein',
    'chemical potential',
    'condensate',
    'thermal wavelength',
    'kT',
  ],
  formulaIds: [
    'boltzmann-entropy',
    'boltzmann-population-ratio',
    'thermal-energy-scale',
    'two-level-partition-function',
    'two-level-mean-energy',
    'helmholtz-free-energy-partition',
    'fermi-dirac-occupancy',
    'bose-einstein-occupancy',
    'thermal-de-broglie-wavelength',
    'bose-condensation-temperature',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Compare each energy gap with $k_\\mathrm{B} T$, about 0.026 eV at room temperature, before calculating anything.',
    },
    {
      kind: 'mistake',
      text: 'The Boltzmann factor weighs one state. Multiply by the degeneracy to weigh a level.',
    },
    {
      kind: 'check',
      text: 'As $T \\to 0$ only the ground state survives; at very high $T$ the states of a two-level system are equally likely.',
    },
  ],
});
