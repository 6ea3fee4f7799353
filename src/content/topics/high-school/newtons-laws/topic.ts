import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'newtons-laws',
  title: "Newton's laws",
  stage: 'high-school',
  branch: 'mechanics',
  icon: 'cart-outline',
  summary:
    'The net force on an object sets its acceleration, and forces always come in pairs. Free-body diagrams apply these laws to elevators, ropes and pulleys.',
  keywords: [
    "Newton's first law",
    "Newton's second law",
    "Newton's third law",
    'inertia',
    'net force',
    'free-body diagram',
    'tension',
    'normal force',
    'apparent weight',
    'elevator',
    'Atwood machine',
    'pulley',
    'connected bodies',
    'thrust',
  ],
  formulaIds: [
    'newtons-second-law',
    'weight',
    'acceleration-against-resistance',
    'acceleration-on-rough-floor',
    'apparent-weight',
    'atwood-acceleration',
    'atwood-tension',
    'table-pulley-acceleration',
    'contact-force-two-blocks',
    'normal-force-angled-pull',
  ],
  labId: 'incline',
  tips: [
    {
      kind: 'setup',
      text: 'Give every object a free-body diagram of its own, with only the forces that act on it. Then write $F = ma$ for each one.',
    },
    {
      kind: 'mistake',
      text: 'The two forces of a third-law pair act on different objects, so they never cancel on one free-body diagram.',
    },
    {
      kind: 'mistake',
      text: "A rope's tension equals the hanging weight only when the load is not accelerating.",
    },
    {
      kind: 'check',
      text: 'Try an extreme. With one mass set to zero, a pulley problem should give free fall or no motion at all.',
    },
  ],
});
