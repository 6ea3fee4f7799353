import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'magnetic-forces',
  title: 'Magnetic forces',
  stage: 'high-school',
  branch: 'electromagnetism',
  icon: 'magnet-outline',
  summary:
    'A magnetic field pushes sideways on moving charge, which bends beams, turns motors and sorts ions.',
  keywords: [
    'magnetism',
    'magnetic field',
    'tesla',
    'Lorentz force',
    'right-hand rule',
    'motor effect',
    'cyclotron',
    'mass spectrometer',
    'velocity selector',
    'Hall effect',
    'current loop',
    'torque',
    'magnetic moment',
    'parallel wires',
  ],
  formulaIds: [
    'magnetic-force-charge',
    'magnetic-force-wire',
    'charge-orbit-radius',
    'cyclotron-period',
    'velocity-selector',
    'mass-spectrometer-radius',
    'current-loop-torque',
    'magnetic-dipole-moment',
    'hall-emf',
    'parallel-wires-force',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Point your right fingers along the velocity and curl them toward $B$. Your thumb gives the force on a positive charge; reverse it for an electron.',
    },
    {
      kind: 'mistake',
      text: "For the torque on a coil, $\\theta$ is measured from the field to the coil's normal, not to its plane.",
    },
    {
      kind: 'check',
      text: 'A magnetic force does no work on a free charge. If your particle speeds up in a magnetic field alone, look again.',
    },
  ],
});
