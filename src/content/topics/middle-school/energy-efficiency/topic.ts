import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'energy-efficiency',
  title: 'Energy and efficiency',
  stage: 'middle-school',
  branch: 'mechanics',
  icon: 'leaf-outline',
  summary:
    'Energy moves between stores such as motion and height, but the total never changes. Efficiency is the share that ends up where you want it.',
  keywords: [
    'energy',
    'kinetic energy',
    'potential energy',
    'KE',
    'GPE',
    'conservation of energy',
    'efficiency',
    'useful energy',
    'wasted energy',
    'Sankey diagram',
    'energy stores',
    'roller coaster',
    'heat pump',
  ],
  formulaIds: [
    'kinetic-energy',
    'gravitational-potential-energy',
    'mechanical-energy',
    'speed-after-drop',
    'energy-efficiency',
    'power-efficiency',
    'wasted-energy',
    'heat-pump-performance',
    'hydroelectric-power',
  ],
  labId: 'pendulum',
  tips: [
    {
      kind: 'setup',
      text: 'Write down where the energy is at the start and where it is at the end. The two totals have to match.',
    },
    {
      kind: 'mistake',
      text: 'In $\\frac{1}{2}mv^2$ only the speed is squared. Twice the speed means four times the kinetic energy.',
    },
    {
      kind: 'check',
      text: 'Efficiency is never above 100%. If yours is, the useful and total amounts are the wrong way around.',
    },
  ],
});
