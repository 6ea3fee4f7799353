import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'gauss-law',
  title: "Gauss's law",
  stage: 'intro-university',
  branch: 'electromagnetism',
  icon: 'scan-circle-outline',
  summary:
    'The flux through a closed surface counts the charge inside, which gives symmetric fields in a line or two.',
  keywords: [
    'Gauss',
    'electric flux',
    'Gaussian surface',
    'enclosed charge',
    'symmetry',
    'line charge',
    'sheet of charge',
    'charged sphere',
    'conductor',
    'Faraday cage',
    'charge density',
    'coaxial cable',
    'ring of charge',
  ],
  formulaIds: [
    'electric-flux',
    'gauss-law',
    'line-charge-field',
    'sheet-charge-field',
    'conductor-surface-field',
    'uniform-sphere-interior-field',
    'surface-charge-density',
    'ring-charge-axial-field',
    'cylindrical-capacitance',
    'spherical-capacitance',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Match the surface to the symmetry, so that $E$ is either constant and normal to it or runs along it: a sphere, a cylinder or a pillbox.',
    },
    {
      kind: 'mistake',
      text: 'Zero net flux does not mean zero field. Outside charges make a field on the surface but add no net flux.',
    },
    {
      kind: 'mistake',
      text: 'A lone sheet gives $\\sigma/(2\\varepsilon_0)$ on each side. Just outside a conductor it is $\\sigma/\\varepsilon_0$, because all the flux leaves on one side.',
    },
  ],
});
