import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'quantum-wells-tunneling',
  title: 'Quantum wells and tunneling',
  stage: 'advanced-university',
  branch: 'modern',
  icon: 'enter-outline',
  summary:
    'Confining a wave function quantizes its energy, and a thin barrier lets some of it leak through.',
  keywords: [
    'Schrödinger equation',
    'Schrodinger',
    'wave function',
    'particle in a box',
    'infinite square well',
    'quantum dot',
    'zero-point energy',
    'probability density',
    'tunneling',
    'barrier',
    'transmission',
    'potential step',
    'scanning tunneling microscope',
    'density of states',
    'quantum mechanics',
  ],
  formulaIds: [
    'infinite-well-energy',
    'infinite-well-transition',
    'infinite-well-probability',
    'cubic-box-energy',
    'box-density-of-states',
    'free-particle-energy',
    'barrier-decay-constant',
    'tunneling-probability-exponential',
    'tunneling-probability',
    'step-reflection-probability',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Sketch the potential and the wave function first: it oscillates where $E > U$ and decays where $E < U$.',
    },
    {
      kind: 'mistake',
      text: 'The box has no $n = 0$ state, because that wave function would be zero everywhere.',
    },
    {
      kind: 'mistake',
      text: 'The wave function decays as $e^{-\\kappa x}$, so the probability carries $e^{-2\\kappa L}$. Do not lose the 2.',
    },
  ],
});
