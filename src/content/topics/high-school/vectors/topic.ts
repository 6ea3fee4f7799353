import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'vectors',
  title: 'Vectors',
  stage: 'high-school',
  branch: 'mechanics',
  icon: 'navigate-outline',
  summary:
    'A vector has both a size and a direction. Splitting vectors into perpendicular components turns a two-dimensional problem into two simple ones.',
  keywords: [
    'vector',
    'scalar',
    'component',
    'resolve',
    'resultant',
    'magnitude',
    'direction',
    'vector addition',
    'Pythagorean theorem',
    'trigonometry',
    'law of cosines',
    'relative velocity',
    'river crossing',
    'crosswind',
    'dot product',
  ],
  formulaIds: [
    'vector-x-component',
    'vector-y-component',
    'vector-magnitude',
    'vector-direction',
    'resultant-of-two-forces',
    'displacement-magnitude',
    'displacement-direction',
    'speed-from-components',
    'velocity-direction',
    'scalar-product-work',
  ],
  labId: 'projectile',
  tips: [
    {
      kind: 'setup',
      text: 'Sketch the vector and mark which axis the angle is measured from. The component next to the angle takes the cosine.',
    },
    {
      kind: 'mistake',
      text: 'Add components, not magnitudes. Forces of 3 N east and 4 N north make 5 N, not 7 N.',
    },
    {
      kind: 'mistake',
      text: 'An inverse tangent cannot tell opposite directions apart. When the $x$ component is negative, add 180° to what a calculator shows.',
    },
    {
      kind: 'check',
      text: 'A resultant is never larger than the sum of the two magnitudes, and never smaller than their difference.',
    },
  ],
});
