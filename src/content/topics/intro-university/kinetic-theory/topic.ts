import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'kinetic-theory',
  title: 'Kinetic theory',
  stage: 'intro-university',
  branch: 'heat-fluids',
  icon: 'apps-outline',
  summary:
    'Gas pressure is the drumming of countless molecules, and temperature measures their average kinetic energy. From that picture follow molecular speeds, collision rates and heat capacities.',
  keywords: [
    'kinetic theory of gases',
    'rms speed',
    'root mean square',
    'mean speed',
    'most probable speed',
    'Maxwell-Boltzmann distribution',
    'Boltzmann constant',
    'mean free path',
    'equipartition',
    'degrees of freedom',
    'internal energy',
    'molar heat capacity',
    'diffusion',
  ],
  formulaIds: [
    'mean-molecular-kinetic-energy',
    'rms-speed',
    'rms-speed-molar',
    'mean-molecular-speed',
    'most-probable-speed',
    'kinetic-pressure',
    'mean-free-path',
    'diffusion-distance',
    'molar-heat-capacity',
    'mayers-relation',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Pair the Boltzmann constant with the mass of one molecule, or the gas constant with the molar mass. Never mix the pairs.',
    },
    {
      kind: 'mistake',
      text: 'Molar masses are listed in grams per mole, but the formulas need kilograms per mole: nitrogen is 0.028 kg/mol.',
    },
    {
      kind: 'mistake',
      text: 'At one temperature all gases have the same mean translational kinetic energy, not the same speed. Lighter molecules move faster.',
    },
    {
      kind: 'check',
      text: 'Air molecules at room temperature have an rms speed near 500 m/s, somewhat above the speed of sound.',
    },
  ],
});
