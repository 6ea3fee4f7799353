import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'special-relativity',
  title: 'Special relativity',
  stage: 'intro-university',
  branch: 'modern',
  icon: 'stopwatch-outline',
  summary:
    'Light has the same speed for every observer, so time, length, momentum and energy depend on the frame.',
  keywords: [
    'relativity',
    'Einstein',
    'Lorentz factor',
    'gamma',
    'time dilation',
    'proper time',
    'length contraction',
    'Lorentz transformation',
    'velocity addition',
    'simultaneity',
    'twin paradox',
    'muon',
    'rest energy',
    'E=mc2',
    'mass-energy',
  ],
  formulaIds: [
    'lorentz-factor',
    'time-dilation',
    'length-contraction',
    'relativistic-velocity-addition',
    'lorentz-transformation-position',
    'lorentz-transformation-time',
    'rest-energy',
    'relativistic-momentum',
    'relativistic-kinetic-energy',
    'relativistic-doppler-wavelength',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Look for a frame in which both events happen at the same place. If there is one, its clock reads the proper time, the shortest of all.',
    },
    {
      kind: 'mistake',
      text: 'Kinetic energy is $(\\gamma - 1)mc^2$. Putting $\\gamma$ into $\\frac{1}{2}mv^2$ does not give it.',
    },
    {
      kind: 'check',
      text: '$\\gamma$ is never below 1, and combining speeds below $c$ never reaches $c$.',
    },
  ],
});
