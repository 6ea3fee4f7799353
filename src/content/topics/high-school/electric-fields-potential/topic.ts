import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'electric-fields-potential',
  title: 'Electric fields and potential',
  stage: 'high-school',
  branch: 'electromagnetism',
  icon: 'flash-outline',
  summary:
    'The forces between charges, the field that carries them, and the energy that each coulomb gains or loses.',
  keywords: [
    'electrostatics',
    'static electricity',
    'charge',
    "Coulomb's law",
    'electric field',
    'field lines',
    'potential',
    'voltage',
    'equipotential',
    'potential energy',
    'electronvolt',
    'parallel plates',
    'electron gun',
    'Millikan',
    'point charge',
  ],
  formulaIds: [
    'coulombs-law',
    'electric-field-force',
    'point-charge-field',
    'point-charge-potential',
    'electric-potential-energy',
    'uniform-field-voltage',
    'charge-potential-energy-change',
    'accelerated-charge-speed',
    'charged-drop-balance',
    'electric-dipole-moment',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Find the size of each force or field from the formula, then take its direction from a sketch: like charges repel.',
    },
    {
      kind: 'mistake',
      text: 'Fields add as vectors, but potentials add as signed numbers. Midway between two equal positive charges, $E$ is zero and $V$ is not.',
    },
    {
      kind: 'mistake',
      text: 'Force and field fall off as $1/r^2$; potential and potential energy fall off as $1/r$.',
    },
  ],
});
