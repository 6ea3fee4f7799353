import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'heat-expansion-phase-change',
  title: 'Heat, expansion and phase change',
  stage: 'high-school',
  branch: 'heat-fluids',
  icon: 'snow-outline',
  summary:
    'Heating a material makes it warmer and slightly larger until it melts or boils. During that change of phase, energy keeps flowing in while the temperature holds still.',
  keywords: [
    'thermal expansion',
    'linear expansion',
    'volume expansion',
    'thermal stress',
    'latent heat',
    'heat of fusion',
    'heat of vaporization',
    'melting',
    'boiling',
    'freezing',
    'evaporation',
    'phase change',
    'calorimetry',
    'heating curve',
    'ice',
  ],
  formulaIds: [
    'linear-expansion',
    'area-expansion',
    'volume-expansion',
    'overflow-on-heating',
    'thermal-stress',
    'specific-heat',
    'latent-heat',
    'heat-to-warm-and-change-phase',
    'calorimetry-temperature',
    'ice-in-drink',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Sketch the heating curve and treat each part separately: $mc\\Delta T$ for every slope and $mL$ for every flat stretch.',
    },
    {
      kind: 'mistake',
      text: 'Ice, water and steam have different specific heats. Switch values when the phase changes.',
    },
    {
      kind: 'mistake',
      text: 'A hole in a heated plate gets larger, not smaller. Every length grows by the same fraction.',
    },
    {
      kind: 'check',
      text: 'If a drink with ice comes out below 0 °C, not all of the ice melts and the mixture stays at 0 °C.',
    },
  ],
});
