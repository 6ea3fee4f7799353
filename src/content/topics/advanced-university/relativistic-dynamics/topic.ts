import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'relativistic-dynamics',
  title: 'Relativistic dynamics',
  stage: 'advanced-university',
  branch: 'modern',
  icon: 'infinite-outline',
  summary:
    'Energy and momentum form one four-vector, whose invariant length solves collisions, decays and scattering.',
  keywords: [
    'four-momentum',
    'invariant mass',
    'energy-momentum relation',
    'total energy',
    'rest energy',
    'Compton scattering',
    'Compton wavelength',
    'relativistic Doppler',
    'center-of-momentum',
    'threshold energy',
    'collider',
    'accelerator',
    'particle physics',
  ],
  formulaIds: [
    'relativistic-total-energy',
    'energy-momentum-relation',
    'total-energy-kinetic-rest',
    'kinetic-energy-lorentz-factor',
    'momentum-from-kinetic-energy',
    'speed-from-momentum-energy',
    'compton-shift',
    'compton-scattered-wavelength',
    'relativistic-doppler-frequency',
    'fixed-target-energy',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Evaluate $E^2 - (pc)^2$ for the whole system in the easiest frame. It has the same value in every other frame.',
    },
    {
      kind: 'mistake',
      text: "A beam's quoted energy is often kinetic. Add $mc^2$ before using it as $E$.",
    },
    {
      kind: 'check',
      text: 'At high energy $E$ should approach $pc$, and at low energy $K$ should approach $p^2/2m$.',
    },
  ],
});
