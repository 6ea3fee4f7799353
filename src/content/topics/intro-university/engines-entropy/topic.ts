import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'engines-entropy',
  title: 'Engines and entropy',
  stage: 'intro-university',
  branch: 'heat-fluids',
  icon: 'train-outline',
  summary:
    'No engine can turn all of its heat into work, because total entropy never decreases. Two temperatures set the limit for every engine, refrigerator and heat pump.',
  keywords: [
    'second law of thermodynamics',
    'heat engine',
    'thermal efficiency',
    'Carnot cycle',
    'Otto cycle',
    'refrigerator',
    'heat pump',
    'air conditioner',
    'coefficient of performance',
    'COP',
    'entropy',
    'reversible',
    'irreversible',
    'reservoir',
  ],
  formulaIds: [
    'engine-work',
    'engine-efficiency',
    'carnot-efficiency',
    'refrigerator-performance',
    'carnot-refrigerator-performance',
    'carnot-heat-pump-performance',
    'entropy-change',
    'entropy-of-heating',
    'entropy-of-heat-flow',
    'entropy-of-expansion',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Draw the hot reservoir, the cold reservoir and three arrows. For engines and refrigerators alike, $Q_h = W + Q_c$.',
    },
    {
      kind: 'mistake',
      text: 'Carnot limits and entropy changes need kelvins. Celsius values make an engine look far better than it can be.',
    },
    {
      kind: 'mistake',
      text: 'One part of a system can lose entropy. Only the total for the system and its surroundings can never fall.',
    },
    {
      kind: 'check',
      text: 'A real efficiency has to be below the Carnot value. A coefficient of performance, though, is usually greater than 1.',
    },
  ],
});
