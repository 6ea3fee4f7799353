import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'blackbody-radiation',
  title: 'Blackbody radiation',
  stage: 'advanced-university',
  branch: 'modern',
  icon: 'bonfire-outline',
  summary:
    'The glow of a perfect absorber depends only on its temperature, and explaining its spectrum needs quantized energy.',
  keywords: [
    'blackbody',
    'black body',
    'thermal radiation',
    "Planck's law",
    "Wien's law",
    'peak wavelength',
    'Stefan-Boltzmann',
    'ultraviolet catastrophe',
    'photon gas',
    'cosmic microwave background',
    'color temperature',
    'albedo',
  ],
  formulaIds: [
    'wien-displacement-law',
    'wien-frequency-law',
    'blackbody-flux',
    'stefan-boltzmann-law',
    'planck-law',
    'planck-mean-energy',
    'planck-oscillator-energy',
    'photon-gas-energy-density',
    'photon-number-density',
    'planet-equilibrium-temperature',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Work out $hf/(k_\\mathrm{B}T)$ first. Well below 1 the classical result holds; well above 1 the spectrum falls exponentially.',
    },
    {
      kind: 'mistake',
      text: 'The peak frequency is not $c$ divided by the peak wavelength, because the two spectra are binned differently.',
    },
    {
      kind: 'check',
      text: 'Doubling the kelvin temperature halves the peak wavelength and multiplies the power by 16.',
    },
  ],
});
