import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'interference-diffraction',
  title: 'Interference and diffraction',
  stage: 'intro-university',
  branch: 'waves-light',
  icon: 'barcode-outline',
  summary:
    'Path differences of a fraction of a wavelength make fringes, color soap films and limit every lens.',
  keywords: [
    'interference',
    'diffraction',
    "Young's double slit",
    'fringe',
    'path difference',
    'grating',
    'single slit',
    'Rayleigh criterion',
    'resolution',
    'resolving power',
    'thin film',
    'antireflection coating',
    'Michelson',
    'coherence',
    'wave optics',
  ],
  formulaIds: [
    'double-slit-maxima',
    'double-slit-minima',
    'double-slit-fringe-position',
    'diffraction-grating',
    'single-slit-minima',
    'rayleigh-criterion',
    'thin-film-half-wave',
    'thin-film-quarter-wave',
    'michelson-interferometer',
    'grating-resolving-power',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'For a thin film, count the phase flips first: a reflection off a higher index adds half a wavelength.',
    },
    {
      kind: 'mistake',
      text: '$d\\sin\\theta = m\\lambda$ locates bright fringes for two slits, but $a\\sin\\theta = m\\lambda$ locates dark ones for a single slit.',
    },
    {
      kind: 'mistake',
      text: 'Grating angles are rarely small, so do not replace $\\sin\\theta$ by $y/L$ there.',
    },
    { kind: 'check', text: 'If an order needs $\\sin\\theta > 1$, that order does not exist.' },
  ],
});
