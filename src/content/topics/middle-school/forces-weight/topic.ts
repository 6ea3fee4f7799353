import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'forces-weight',
  title: 'Forces and weight',
  stage: 'middle-school',
  branch: 'mechanics',
  icon: 'barbell-outline',
  summary:
    'A force is a push or a pull, measured in newtons. Weight is the pull of gravity on a mass, and forces that do not balance change how things move.',
  keywords: [
    'force',
    'weight',
    'mass',
    'newton',
    'gravity',
    'push',
    'pull',
    'net force',
    'resultant force',
    'balanced forces',
    'unbalanced forces',
    'spring scale',
    "Hooke's law",
    'stretch',
    'F = ma',
  ],
  formulaIds: [
    'weight',
    'newtons-second-law',
    'net-force-opposing',
    'level-friction',
    'hookes-law',
    'spring-extension',
    'hanging-spring-extension',
    'springs-in-series',
    'springs-in-parallel',
    'weight-on-another-world',
  ],
  labId: 'incline',
  tips: [
    {
      kind: 'setup',
      text: 'Draw one arrow for each force on the object. Add the forces that point one way and subtract those that point the other way.',
    },
    {
      kind: 'mistake',
      text: 'Kilograms measure mass and newtons measure weight. On the Moon your mass stays the same, but you weigh about a sixth as much.',
    },
    {
      kind: 'mistake',
      text: 'The extension of a spring is how much longer it has become, not its whole length.',
    },
    {
      kind: 'check',
      text: 'On Earth, the weight in newtons is close to ten times the mass in kilograms.',
    },
    {
      kind: 'setup',
      text: 'On level ground, sliding friction is the weight times a number called the coefficient of friction. A coefficient of 0.3 makes it 30% of the weight.',
    },
  ],
});
