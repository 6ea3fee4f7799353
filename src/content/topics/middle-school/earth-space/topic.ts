import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'earth-space',
  title: 'Earth and space',
  stage: 'middle-school',
  branch: 'mechanics',
  icon: 'earth-outline',
  summary:
    'Planets spin, moons circle and light takes time to cross the gaps between them. A few simple formulas measure things far too big for a ruler.',
  keywords: [
    'Earth',
    'Moon',
    'Sun',
    'planet',
    'solar system',
    'orbit',
    'year',
    'day',
    'light-year',
    'light travel time',
    'speed of light',
    'astronomical unit',
    'shadow',
    'seasons',
    'eclipse',
    'angular size',
    'ellipse',
  ],
  formulaIds: [
    'circular-speed',
    'ellipse-eccentricity',
    'semi-minor-axis',
    'ellipse-area',
    'light-travel-time',
    'average-angular-velocity',
    'sphere-surface-area',
    'angular-size',
    'shadow-length',
    'weight-on-another-world',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'One orbit is one trip around a circle, so the distance is $2\\pi r$ and the time is one period.',
    },
    {
      kind: 'mistake',
      text: 'Measure the radius of an orbit from the center of the planet, not from the ground.',
    },
    {
      kind: 'mistake',
      text: 'A light-year is a distance, not a time. It is how far light goes in a year.',
    },
    {
      kind: 'check',
      text: 'Light takes about 1.3 seconds to reach us from the Moon and about 8.3 minutes from the Sun.',
    },
    {
      kind: 'setup',
      text: 'Width divided by distance gives an angle in a unit called the radian. Multiply by 57.3 to get degrees.',
    },
    {
      kind: 'setup',
      text: 'For the length of a shadow, divide the height by the tangent of the Sun’s angle. Use the tan key, with your calculator set to degrees.',
    },
  ],
});
