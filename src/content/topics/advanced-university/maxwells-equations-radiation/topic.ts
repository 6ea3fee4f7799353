import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'maxwells-equations-radiation',
  title: "Maxwell's equations and radiation",
  stage: 'advanced-university',
  branch: 'electromagnetism',
  icon: 'cellular-outline',
  summary:
    'Changing fields create each other, store energy and carry it away from accelerating charges.',
  keywords: [
    'Maxwell',
    'displacement current',
    'induced electric field',
    'energy density',
    'Poynting vector',
    'Larmor formula',
    'dipole radiation',
    'antenna',
    'skin depth',
    'plasma frequency',
    'electrodynamics',
    'wave equation',
  ],
  formulaIds: [
    'displacement-current',
    'induced-electric-field',
    'electric-energy-density',
    'magnetic-energy-density',
    'poynting-flux',
    'wave-speed-in-medium',
    'larmor-power',
    'dipole-radiation-power',
    'skin-depth',
    'plasma-frequency',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'For the size of an induced electric field, take a circle around the symmetry axis and equate $2\\pi rE$ to how fast the magnetic flux inside that circle changes.',
    },
    {
      kind: 'mistake',
      text: "No charge crosses a capacitor's gap. The displacement current there is a changing electric flux.",
    },
    {
      kind: 'check',
      text: 'In a plane wave in vacuum, the electric and magnetic energy densities are equal.',
    },
  ],
});
