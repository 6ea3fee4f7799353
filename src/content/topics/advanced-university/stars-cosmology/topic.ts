import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'stars-cosmology',
  title: 'Stars and cosmology',
  stage: 'advanced-university',
  branch: 'modern',
  icon: 'telescope-outline',
  summary:
    'What starlight and telescopes reveal about distance, size, black holes and the expanding universe.',
  keywords: [
    'astrophysics',
    'astronomy',
    'star',
    'luminosity',
    'parallax',
    'parsec',
    'magnitude',
    'distance modulus',
    "Hubble's law",
    'redshift',
    'Big Bang',
    'age of the universe',
    'critical density',
    'black hole',
    'Schwarzschild radius',
    'telescope',
  ],
  formulaIds: [
    'stellar-luminosity',
    'parallax-distance',
    'distance-modulus',
    'hubbles-law',
    'redshift',
    'schwarzschild-radius',
    'critical-density',
    'hubble-time',
    'telescope-magnification',
    'resolvable-separation',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Separate what a star emits (luminosity, absolute magnitude) from what reaches you (flux, apparent magnitude). Distance links the two.',
    },
    {
      kind: 'mistake',
      text: 'Magnitudes run backward: a smaller number is brighter, and five magnitudes are a factor of 100.',
    },
    { kind: 'check', text: '$v \\approx cz$ holds only for a redshift well below 1.' },
  ],
});
