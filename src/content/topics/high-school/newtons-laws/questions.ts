import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'newtons-laws',
  misconceptions: {
    'single-force-as-net': {
      title: 'Using one force as the net force',
      hint: 'It is the sum of all the forces that equals $ma$. Draw a free-body diagram. What else acts along this line?',
    },
    'force-direction': {
      title: 'Giving a force the wrong sign',
      hint: 'Take the direction of the acceleration as positive. Which forces point that way, and which oppose it?',
    },
    'support-equals-weight': {
      title: 'Assuming the support equals the weight',
      hint: 'A rope or a floor matches the weight only when there is no acceleration. Which force has to be the larger one here?',
    },
    'mass-for-weight': {
      title: 'Using mass as a force',
      hint: 'Kilograms cannot be added to newtons. Turn the mass into a weight first.',
    },
    'velocity-for-acceleration': {
      title: 'Putting velocity into the second law',
      hint: 'Force depends on how quickly the velocity changes, not on the velocity itself. Find the acceleration first.',
    },
    'partial-system-mass': {
      title: 'Accelerating only part of a system',
      hint: 'Objects that are tied together speed up together. How much mass does the driving force have to move?',
    },
    'force-passed-unchanged': {
      title: 'Passing a force along unchanged',
      hint: 'Part of the driving force goes into accelerating the first object. Apply the second law to the other one alone.',
    },
    'wrong-object': {
      title: 'Using the mass of the wrong object',
      hint: 'Choose the object on which this is the only horizontal force, and use that object’s mass.',
    },
    'swapped-components': {
      title: 'Swapping sine and cosine',
      hint: 'The angle is measured from the horizontal. Is the vertical part of the pull next to that angle, or across from it?',
    },
    'ignored-lift': {
      title: 'Ignoring the upward part of a pull',
      hint: 'A slanted rope holds up some of the weight. How much is left for the ground to support?',
    },
    'motion-needs-force': {
      title: 'Thinking motion needs a net force',
      hint: 'A net force changes a velocity. Does it take any to keep a velocity as it is?',
    },
    'weight-always-wins': {
      title: 'Treating weight as always unbalanced',
      hint: 'Gravity always pulls, but other forces can cancel it. What would a downward net force do to the velocity?',
    },
    'larger-pushes-harder': {
      title: 'Thinking the larger object pushes harder',
      hint: 'The two forces are two sides of a single interaction. What does the third law say about their sizes?',
    },
    'mover-pushes-harder': {
      title: 'Thinking the moving object pushes harder',
      hint: 'The third law does not ask which object started the collision. Can one side of a contact be stronger than the other?',
    },
    'balance-as-pair': {
      title: 'Taking balanced forces for a pair',
      hint: 'A third-law pair involves the same two objects with their roles swapped. Which two objects does this force involve?',
    },
    'contact-as-gravity-pair': {
      title: 'Pairing forces of different kinds',
      hint: 'Both forces of a pair are of the same kind. Would this force still act if the two objects were not touching?',
    },
    'acceleration-persists': {
      title: 'Thinking acceleration outlasts a force',
      hint: 'Acceleration cannot be stored up for later. What is $a$ at the instant that the net force becomes zero?',
    },
  },
  templates: [
    {
      id: 'speedboat-drag',
      prompt:
        'A propeller drives a {m} speedboat forward with {F}, while the water resists with {f}. What is the boat’s acceleration?',
      parameters: {
        m: '700 to 1200 step 50 kg',
        F: '2.8 to 4.2 step 0.2 kN',
        f: '600 to 950 step 50 N',
      },
      steps: [
        {
          text: 'Only the part of the thrust that the water does not cancel accelerates the boat.',
          formulaId: 'acceleration-against-resistance',
          unknown: 'a',
        },
      ],
      hintRules: { 'single-force-as-net': 'F/m', 'force-direction': '(F + f)/m' },
    },
    {
      id: 'sprinter-start',
      prompt:
        'A {m} sprinter goes from rest to {v} in {t}. Ignoring the air, what average forward force does the track exert on her?',
      parameters: {
        m: '54 to 72 step 2 kg',
        v: '6.0 to 7.5 step 0.5 m/s',
        t: '1.7 to 2.3 step 0.1 s',
      },
      steps: [
        {
          text: 'Find how quickly her velocity changes.',
          formulaId: 'average-acceleration',
          unknown: 'a',
          inputs: { u: '0' },
        },
        {
          text: 'The push from the track is the only horizontal force on her.',
          formulaId: 'newtons-second-law',
          unknown: 'F',
        },
      ],
      hintRules: { 'velocity-for-acceleration': 'm*v' },
    },
    {
      id: 'crane-lift',
      prompt:
        'A crane lifts a {m} steel beam with an upward acceleration of {a}. What is the tension in the cable? Give three significant figures.',
      parameters: { m: '350 to 950 step 50 kg', a: '1.10 to 1.80 step 0.10 m/s^2' },
      steps: [
        {
          text: 'The cable has to balance the weight and supply the net upward force as well.',
          formulaId: 'apparent-weight',
          unknown: 'N',
          result: 'T',
        },
      ],
      answerUnit: 'kN',
      hintRules: {
        'support-equals-weight': 'm*g',
        'single-force-as-net': 'm*a',
        'force-direction': 'm*(g - a)',
      },
    },
    {
      id: 'training-sled',
      prompt:
        'An athlete wants to accelerate a {m} training sled at {a} across level turf. The coefficient of kinetic friction is {mu}. How hard must he push horizontally?',
      parameters: {
        m: '30 to 60 step 5 kg',
        a: '1.0 to 2.0 step 0.2 m/s^2',
        mu: '0.35 to 0.55 step 0.05',
      },
      steps: [
        {
          text: 'His push must cancel the friction and leave enough over to accelerate the sled.',
          formulaId: 'acceleration-on-rough-floor',
          unknown: 'F',
        },
      ],
      hintRules: { 'single-force-as-net': 'm*a', 'mass-for-weight': 'm*a + mu*m' },
    },
    {
      id: 'theater-counterweight',
      prompt:
        'Backstage, a {m_1} sandbag and a {m_2} piece of scenery hang from the two ends of a rope over a light, smooth pulley. Both are released. How large is their acceleration?',
      diagramId: 'newtons-laws/pulley',
      parameters: { m_1: '42 to 56 step 2 kg', m_2: '28 to 38 step 2 kg' },
      steps: [
        {
          text: 'The difference between the two weights accelerates both masses.',
          formulaId: 'atwood-acceleration',
          unknown: 'a',
        },
      ],
      hintRules: {
        'partial-system-mass': '(m_1 - m_2)*g/m_1',
        'single-force-as-net': 'm_1*g/(m_1 + m_2)',
      },
    },
    {
      id: 'bench-pulley',
      prompt:
        'A {m_1} block slides on a level bench, pulled by a string that runs over a light pulley to a hanging {m_2} mass. The coefficient of kinetic friction is {mu}. How large is the block’s acceleration?',
      parameters: {
        m_1: '0.80 to 1.40 step 0.10 kg',
        m_2: '450 to 700 step 50 g',
        mu: '0.15 to 0.25 step 0.05',
      },
      steps: [
        {
          text: 'The hanging weight, less the friction on the block, accelerates both masses.',
          formulaId: 'table-pulley-acceleration',
          unknown: 'a',
        },
      ],
      hintRules: {
        'partial-system-mass': '(m_2 - mu*m_1)*g/m_1',
        'single-force-as-net': 'm_2*g/(m_1 + m_2)',
        'force-direction': '(m_2 + mu*m_1)*g/(m_1 + m_2)',
      },
    },
    {
      id: 'trailer-hitch',
      prompt:
        'A {m_1} car tows a {m_2} trailer along a level road. The road pushes the car forward with {F}. Ignoring all resistance, how hard does the hitch pull on the trailer? Give three significant figures.',
      parameters: {
        m_1: '1400 to 2000 step 100 kg',
        m_2: '450 to 850 step 50 kg',
        F: '2400 to 4200 step 200 N',
      },
      steps: [
        {
          text: 'Treat the car and the trailer as one object to find their acceleration.',
          formulaId: 'newtons-second-law',
          unknown: 'a',
          inputs: { m: 'm_1 + m_2' },
        },
        {
          text: 'The hitch is the only thing that pulls the trailer forward.',
          formulaId: 'newtons-second-law',
          unknown: 'F',
          inputs: { m: 'm_2' },
          result: 'F_c',
        },
      ],
      hintRules: {
        'force-passed-unchanged': 'F',
        'wrong-object': 'm_1*a',
        'partial-system-mass': 'm_2*F/m_1',
      },
    },
    {
      id: 'sled-rope-lift',
      prompt:
        'A sled and its rider have a mass of {m}. You pull them over level snow with {F}, on a rope {theta} above the horizontal. What is the normal force from the snow?',
      parameters: { m: '22 to 34 step 2 kg', F: '70 to 95 step 5 N', theta: '25 to 35 step 5 deg' },
      steps: [
        {
          text: 'The snow and the upward part of your pull together balance the weight.',
          formulaId: 'normal-force-angled-pull',
          unknown: 'N',
        },
      ],
      hintRules: { 'ignored-lift': 'm*g', 'swapped-components': 'm*g - F*cos(theta)' },
    },
    {
      id: 'steady-winch',
      prompt:
        'A hovering helicopter winches a hiker straight up at a steady 1 m/s. Ignoring the air, how does the cable’s tension compare with the hiker’s weight?',
      answer: 'It equals the weight',
      wrongChoices: {
        'motion-needs-force': 'It is more than the weight',
        'weight-always-wins': 'It is less than the weight',
      },
      explanation:
        'The velocity is constant, so the net force is zero. The tension exceeded the weight only briefly, while the hiker was getting up to speed.',
    },
    {
      id: 'cart-hits-van',
      prompt:
        'A runaway shopping cart rolls into a parked van and bounces off. During the contact, which exerts the larger force on the other?',
      answer: 'Neither: the two forces are equal',
      wrongChoices: {
        'larger-pushes-harder': 'The van, because it has more mass',
        'mover-pushes-harder': 'The cart, because it was the one moving',
      },
      explanation:
        'The forces form a third-law pair, so they are equal and opposite. The cart’s velocity changes far more only because its mass is far smaller.',
    },
    {
      id: 'partner-of-weight',
      prompt:
        'A cat sleeps on a shelf. Earth pulls the cat downward. Which force is the third-law partner of that pull?',
      answer: 'The cat pulling up on Earth',
      wrongChoices: {
        'balance-as-pair': 'The shelf pushing up on the cat',
        'contact-as-gravity-pair': 'The cat pushing down on the shelf',
      },
      explanation:
        'Swap the two objects: Earth pulls the cat, so the cat pulls Earth. That pair would remain if the shelf broke. The two pushes between the cat and the shelf are a separate pair.',
    },
    {
      id: 'probe-engine-off',
      prompt:
        'A probe far from any star or planet speeds up with its engine on. What does it do after the engine shuts off?',
      answer: 'It keeps the velocity that it had reached',
      wrongChoices: {
        'motion-needs-force': 'It gradually slows down and stops',
        'acceleration-persists': 'It goes on speeding up for a while',
      },
      explanation:
        'The acceleration ends the moment the force does. With nothing to slow it, the probe coasts in a straight line at the same speed.',
    },
  ],
};
