import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'solid-state',
  title: 'Solid state',
  stage: 'advanced-university',
  branch: 'modern',
  icon: 'hardware-chip-outline',
  summary:
    'Crystals, their electrons and their energy gaps explain metals, diodes and superconductors.',
  keywords: [
    'condensed matter',
    'crystal',
    'lattice',
    "Bragg's law",
    'X-ray diffraction',
    'Fermi energy',
    'free electron model',
    'Drude',
    'Hall effect',
    'ionic crystal',
    'Madelung constant',
    'semiconductor',
    'diode',
    'band gap',
    'superconductor',
    'BCS',
  ],
  formulaIds: [
    'braggs-law',
    'fermi-energy',
    'fermi-temperature',
    'free-electron-density',
    'drude-resistivity',
    'hall-voltage',
    'ionic-lattice-energy',
    'diode-current',
    'superconductor-critical-field',
    'bcs-energy-gap',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Get the electron density first: atoms per cubic meter times the free electrons that each atom gives.',
    },
    {
      kind: 'mistake',
      text: 'The Bragg angle is measured from the crystal planes, not their normal, and a diffractometer reports $2\\theta$.',
    },
    {
      kind: 'check',
      text: 'Fermi energies of metals are a few eV, so Fermi temperatures are tens of thousands of kelvins.',
    },
  ],
});
