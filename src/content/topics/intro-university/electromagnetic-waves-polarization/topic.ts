import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'electromagnetic-waves-polarization',
  title: 'Electromagnetic waves and polarization',
  stage: 'intro-university',
  branch: 'waves-light',
  icon: 'wifi-outline',
  summary:
    'Light as linked electric and magnetic fields that carry energy, push on surfaces and have a direction of vibration.',
  keywords: [
    'electromagnetic wave',
    'EM wave',
    'field amplitude',
    'intensity',
    'irradiance',
    'radiation pressure',
    'solar sail',
    'polarization',
    'polarizer',
    "Malus's law",
    "Brewster's angle",
    'reflectance',
    'glare',
    'radio',
    'laser',
  ],
  formulaIds: [
    'em-field-ratio',
    'em-wave-intensity',
    'em-wave-intensity-magnetic',
    'radiation-pressure-absorbed',
    'radiation-pressure-reflected',
    'radiation-force',
    'malus-law',
    'polarizer-transmission',
    'brewster-angle',
    'wavelength-in-medium',
  ],
  tips: [
    {
      kind: 'setup',
      text: "An ideal polarizer passes half of unpolarized light. Apply Malus's law only from the second filter on.",
    },
    {
      kind: 'mistake',
      text: "In Malus's law, $\\theta$ is the angle from the previous filter's axis, not from the vertical.",
    },
    {
      kind: 'mistake',
      text: 'The factor $\\frac{1}{2}$ in the intensity goes with the peak field. Leave it out if you are given the rms field.',
    },
  ],
});
