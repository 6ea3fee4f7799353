import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'normal-modes',
  title: 'Normal modes',
  stage: 'advanced-university',
  branch: 'mechanics',
  icon: 'git-compare-outline',
  summary:
    'Any small motion of coupled oscillators is a sum of patterns that each have a single frequency.',
  keywords: [
    'normal mode',
    'coupled oscillators',
    'eigenfrequency',
    'eigenvector',
    'symmetric',
    'antisymmetric',
    'coupled pendulums',
    'beats',
    'dispersion relation',
    'phonon',
    'lattice vibration',
    'membrane',
    'molecular vibration',
    'impedance',
  ],
  formulaIds: [
    'coupled-masses-antisymmetric-mode',
    'coupled-pendulums-antisymmetric-mode',
    'mode-energy-transfer-time',
    'two-mass-spring-frequency',
    'mass-chain-mode-frequency',
    'monatomic-chain-dispersion',
    'triatomic-asymmetric-stretch',
    'standing-wave-displacement',
    'membrane-mode-frequency',
    'impedance-reflection-coefficient',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Use symmetry before algebra. For two identical oscillators, $x_1 + x_2$ and $x_1 - x_2$ separate the equations.',
    },
    {
      kind: 'mistake',
      text: 'In the opposed mode the coupling spring stretches by twice each displacement, so it adds $2k_c$, not $k_c$.',
    },
    {
      kind: 'check',
      text: 'There are exactly as many modes as degrees of freedom, counting free translations as modes of zero frequency.',
    },
  ],
});
