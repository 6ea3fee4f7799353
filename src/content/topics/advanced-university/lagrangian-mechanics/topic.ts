import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'lagrangian-mechanics',
  title: 'Lagrangian mechanics',
  stage: 'advanced-university',
  branch: 'mechanics',
  icon: 'git-branch-outline',
  summary:
    'A system follows the path that makes its action stationary. One scalar function, kinetic minus potential energy, yields the equations of motion in any coordinates.',
  keywords: [
    'Lagrangian',
    'Euler-Lagrange equation',
    'principle of least action',
    "Hamilton's principle",
    'action',
    'generalized coordinates',
    'canonical momentum',
    'cyclic coordinate',
    "Noether's theorem",
    'Hamiltonian',
    'constraints',
    'analytical mechanics',
    'bead on a hoop',
  ],
  formulaIds: [
    'lagrangian',
    'oscillator-lagrangian',
    'pendulum-lagrangian',
    'pendulum-canonical-momentum',
    'pendulum-equation-of-motion',
    'oscillator-hamiltonian',
    'polar-kinetic-energy',
    'free-particle-action',
    'rotating-hoop-equilibrium',
    'massive-pulley-acceleration',
  ],
  labId: 'pendulum',
  tips: [
    {
      kind: 'setup',
      text: 'Choose one coordinate for each degree of freedom. Write Cartesian positions in terms of them, then differentiate to get the kinetic energy.',
    },
    {
      kind: 'mistake',
      text: 'In a partial derivative of $L$, treat $q$ and $\\dot{q}$ as independent. Only the outer time derivative is a total one.',
    },
    {
      kind: 'mistake',
      text: 'The Hamiltonian need not equal $T + V$ when a constraint moves, as it does for a bead on a driven hoop.',
    },
    {
      kind: 'check',
      text: 'If a coordinate does not appear in the Lagrangian, its canonical momentum must come out constant.',
    },
  ],
});
