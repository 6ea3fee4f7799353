import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'wave-energy-intensity',
  title: 'Wave energy and intensity',
  stage: 'intro-university',
  branch: 'waves-light',
  icon: 'radio-outline',
  summary: "The traveling-wave function, what sets a wave's speed, and how much power it carries.",
  keywords: [
    'traveling wave',
    'wave function',
    'wave number',
    'phase velocity',
    'wave equation',
    'power',
    'intensity',
    'pressure amplitude',
    'displacement amplitude',
    'acoustic impedance',
    'bulk modulus',
    'inverse square law',
    'ultrasound',
  ],
  formulaIds: [
    'wave-number',
    'wave-phase-speed',
    'traveling-wave',
    'string-wave-power',
    'sound-intensity-pressure',
    'sound-pressure-amplitude',
    'inverse-square-intensity',
    'speed-of-sound-modulus',
    'speed-of-sound-ideal-gas',
    'acoustic-impedance',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Read $k$ and $\\omega$ straight off $y = A\\sin(kx - \\omega t)$. Wavelength, period and speed all follow from those two.',
    },
    {
      kind: 'mistake',
      text: "The wave's speed $\\omega/k$ is not the speed of the medium, which peaks at $A\\omega$.",
    },
    {
      kind: 'check',
      text: 'Power goes as the square of both amplitude and frequency: doubling either one quadruples it.',
    },
  ],
});
