import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'matter-waves-bohr-atom',
  title: 'Matter waves and the Bohr atom',
  stage: 'intro-university',
  branch: 'modern',
  icon: 'aperture-outline',
  summary:
    "Particles have wavelengths, and fitting those waves around a nucleus gives hydrogen's energy levels and spectrum.",
  keywords: [
    'de Broglie',
    'matter wave',
    'wave-particle duality',
    'electron diffraction',
    'Bohr model',
    'energy level',
    'hydrogen spectrum',
    'Rydberg',
    'Balmer',
    'Lyman',
    'ionization',
    'Heisenberg',
    'uncertainty principle',
  ],
  formulaIds: [
    'de-broglie-wavelength',
    'de-broglie-kinetic-energy',
    'bohr-energy-level',
    'bohr-orbit-radius',
    'rydberg-formula',
    'bohr-transition-energy',
    'bohr-angular-momentum',
    'position-momentum-uncertainty',
    'position-velocity-uncertainty',
    'energy-time-uncertainty',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Get the momentum first, from $mv$ or $\\sqrt{2mK}$, and then use $\\lambda = h/p$.',
    },
    {
      kind: 'mistake',
      text: '$E = hc/\\lambda$ is for photons only. It gives the wrong wavelength for an electron.',
    },
    {
      kind: 'check',
      text: "Bound levels are negative and crowd together toward zero. No line between hydrogen's levels exceeds 13.6 eV.",
    },
  ],
});
