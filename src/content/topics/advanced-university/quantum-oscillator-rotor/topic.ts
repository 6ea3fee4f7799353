import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'quantum-oscillator-rotor',
  title: 'The quantum oscillator and rotor',
  stage: 'advanced-university',
  branch: 'modern',
  icon: 'sync-circle-outline',
  summary:
    'Molecules vibrate in evenly spaced steps and rotate in widening ones, and their spectra reveal their bonds.',
  keywords: [
    'quantum harmonic oscillator',
    'zero-point energy',
    'ladder operator',
    'rigid rotor',
    'rotational spectrum',
    'vibrational spectrum',
    'diatomic molecule',
    'bond length',
    'infrared',
    'microwave',
    'reduced mass',
    'ionic bond',
    'dissociation energy',
  ],
  formulaIds: [
    'quantum-oscillator-energy',
    'vibrational-level-spacing',
    'oscillator-length',
    'rigid-rotor-energy',
    'rotational-transition-energy',
    'rotational-constant-energy',
    'diatomic-moment-of-inertia',
    'reduced-mass',
    'ionic-dissociation-energy',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'For a diatomic molecule, use the reduced mass in both $\\omega = \\sqrt{k/\\mu}$ and $I = \\mu r^2$.',
    },
    {
      kind: 'mistake',
      text: "The oscillator's ground state has energy $\\frac{1}{2}\\hbar\\omega$, while the rotor's has none.",
    },
    {
      kind: 'check',
      text: 'Vibrational steps are typically tenths of an eV (infrared); rotational steps are around a thousandth (microwave).',
    },
  ],
});
