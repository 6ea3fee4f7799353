import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'density',
  title: 'Density',
  stage: 'middle-school',
  branch: 'heat-fluids',
  icon: 'cube-outline',
  summary:
    'Density is how much mass is packed into each bit of space. It helps you identify a material and predict whether it floats or sinks.',
  keywords: [
    'density',
    'mass',
    'volume',
    'float',
    'sink',
    'displacement method',
    'measuring cylinder',
    'specific gravity',
    'relative density',
    'g/cm3',
    'kg/m3',
    'box',
    'sphere',
    'cylinder',
    'alloy',
  ],
  formulaIds: [
    'density',
    'box-volume',
    'cylinder-volume',
    'sphere-volume',
    'prism-volume',
    'density-by-displacement',
    'relative-density',
    'u-tube-densities',
    'mixture-density',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Find the volume first: multiply the sides of a box, or drop an odd shape into water and see how far the level rises.',
    },
    {
      kind: 'mistake',
      text: 'A cubic meter holds a million cubic centimeters, not a hundred. That is why 1 g/cm³ equals 1000 kg/m³.',
    },
    {
      kind: 'check',
      text: 'Water is 1 g/cm³ and gold is about 19 g/cm³. An everyday solid that comes out above 23 g/cm³ points to a slip with units.',
    },
  ],
});
