import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'fields-in-matter',
  title: 'Fields in matter',
  stage: 'advanced-university',
  branch: 'electromagnetism',
  icon: 'layers-outline',
  summary:
    'Materials polarize, magnetize and conduct, and their response changes the field that caused it.',
  keywords: [
    'dielectric',
    'polarization',
    'bound charge',
    'displacement field',
    'susceptibility',
    'permittivity',
    'electric dipole',
    'magnetization',
    'permeability',
    'paramagnetism',
    'ferromagnetism',
    "Curie's law",
    'current density',
    'conductivity',
  ],
  formulaIds: [
    'dielectric-polarization',
    'electric-displacement',
    'field-in-dielectric',
    'induced-surface-charge',
    'electric-dipole-torque',
    'magnetic-dipole-energy',
    'field-in-magnetic-material',
    'curie-law',
    'current-density',
    'microscopic-ohms-law',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Where there is symmetry, find $D$ from the free charge alone, then divide by the permittivity to get $E$.',
    },
    {
      kind: 'mistake',
      text: 'Susceptibility and relative permittivity differ by one: $\\kappa = 1 + \\chi_e$.',
    },
    {
      kind: 'check',
      text: 'In a linear dielectric, bound surface charge is opposite in sign to the free charge beside it, and always smaller.',
    },
  ],
});
