import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'pressure',
  title: 'Pressure',
  stage: 'middle-school',
  branch: 'heat-fluids',
  icon: 'footsteps-outline',
  summary:
    'Pressure is force spread over an area. It explains why knives cut, why snowshoes work and why your ears hurt at the bottom of a pool.',
  keywords: [
    'pressure',
    'pascal',
    'force',
    'area',
    'psi',
    'kPa',
    'depth',
    'water pressure',
    'air pressure',
    'atmosphere',
    'snowshoe',
    'circle area',
    'rectangle area',
    'diameter',
    'partial pressure',
  ],
  formulaIds: [
    'pressure',
    'pressure-under-weight',
    'hydrostatic-pressure',
    'pressure-difference-force',
    'force-on-dam',
    'hydraulic-press',
    'partial-pressure',
    'rectangle-area',
    'circle-area',
    'circle-diameter',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Use only the area that is touching. Someone standing on two feet spreads their weight over both soles.',
    },
    {
      kind: 'mistake',
      text: 'A square meter is 10 000 cm². Change each length to meters before you multiply to get the area.',
    },
    {
      kind: 'mistake',
      text: 'Pressure needs a force. If you are given kilograms, multiply by $g$ to get the weight in newtons first.',
    },
    {
      kind: 'check',
      text: 'The air around you presses with about 100 000 Pa, and every 10 m of water adds about that much again.',
    },
  ],
});
