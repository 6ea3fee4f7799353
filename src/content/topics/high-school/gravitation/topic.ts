import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'gravitation',
  title: 'Gravitation',
  stage: 'high-school',
  branch: 'mechanics',
  icon: 'globe-outline',
  summary:
    'Every mass attracts every other with a force that weakens as the square of the distance. The same law sets your weight, the speed of a satellite and the speed needed to escape.',
  keywords: [
    'gravity',
    'gravitation',
    "Newton's law of gravitation",
    'inverse square law',
    'big G',
    'gravitational field strength',
    'surface gravity',
    'gravitational potential',
    'satellite',
    'orbital speed',
    'escape velocity',
    'altitude',
    'weightlessness',
  ],
  formulaIds: [
    'universal-gravitation',
    'gravitational-field',
    'gravity-at-altitude',
    'gravitational-energy',
    'gravitational-potential',
    'orbital-speed',
    'escape-speed',
    'orbit-radius',
    'surface-gravity-from-density',
    'work-to-change-radius',
  ],
  tips: [
    {
      kind: 'setup',
      text: "Distances run from center to center. For a satellite, add the planet's radius to the altitude.",
    },
    {
      kind: 'mistake',
      text: "The formula $mgh$ assumes that $g$ is constant. For heights comparable to the planet's radius, use $-GMm/r$.",
    },
    {
      kind: 'mistake',
      text: 'Astronauts in orbit have not left gravity behind. At 400 km it is still almost 90% as strong; they float because they are falling.',
    },
    {
      kind: 'check',
      text: 'Low Earth orbit takes about 7.7 km/s. Escape speed from any distance is $\\sqrt{2}$ times the circular speed there.',
    },
  ],
});
