import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'pressure',
  misconceptions: {
    'area-raises-pressure': {
      title: 'Thinking more area means more pressure',
      hint: 'Spreading a force out gives each part of the surface a smaller share. Should the area multiply or divide?',
    },
    'inverted-division': {
      title: 'Dividing the wrong way around',
      hint: 'Start from $P = F/A$ and rearrange it one step at a time. Which quantity ends up on top?',
    },
    'unconverted-area': {
      title: 'Converting an area like a length',
      hint: 'Pascals need square meters, and a square meter is 100 cm long as well as 100 cm wide.',
    },
    'mass-for-weight': {
      title: 'Using mass as a force',
      hint: 'Pressure comes from a weight in newtons. What turns kilograms into newtons?',
    },
    'one-support-only': {
      title: 'Counting only part of the contact area',
      hint: 'The weight is shared by everything that touches the ground. What is the total area?',
    },
    'one-side-only': {
      title: 'Forgetting the pressure on the other side',
      hint: 'Air pushes on both faces, in opposite directions. How much of the push is left over?',
    },
    'inverted-pistons': {
      title: 'Swapping the two pistons',
      hint: 'The pressure is the same under both pistons. Which one must then have the larger force?',
    },
    'force-for-pressure': {
      title: 'Mixing up force and pressure',
      hint: 'Force is the whole push, and pressure is the push on each bit of area. Which of them stays the same here?',
    },
    'amount-sets-pressure': {
      title: 'Thinking more water means more pressure',
      hint: 'Extra water off to the side rests on its own patch of floor. Which quantities appear in $P = \\rho g h$?',
    },
    'narrow-raises-pressure': {
      title: 'Thinking narrow walls raise the pressure',
      hint: 'A narrow container has less floor, but also less water above that floor. What does the pressure depend on?',
    },
    'suction-pulls': {
      title: 'Thinking that suction pulls',
      hint: 'Empty space has nothing in it to pull with. What is touching the drink?',
    },
    'reversed-pressure': {
      title: 'Thinking fluids move toward high pressure',
      hint: 'A higher pressure gives a harder push. Which way would that move the drink?',
    },
  },
  templates: [
    {
      id: 'hay-bale',
      prompt:
        'A bale of hay weighs {F} and covers {A} of a barn floor. What pressure does it put on the floor?',
      parameters: { F: '180 to 260 step 20 N', A: '0.32 to 0.44 step 0.04 m^2' },
      steps: [{ text: 'Share the force over the area.', formulaId: 'pressure', unknown: 'P' }],
      hintRules: { 'area-raises-pressure': 'F*A', 'inverted-division': 'A/F' },
    },
    {
      id: 'flower-press',
      prompt:
        'To press flowers, you stack books on a board that is {l} long and {w} wide. Together they weigh {F}. What is the average pressure under the board?',
      parameters: { l: '22 to 30 step 2 cm', w: '12 to 18 step 2 cm', F: '45 to 95 step 10 N' },
      steps: [
        { text: 'Find the area in square meters.', formulaId: 'rectangle-area', unknown: 'A' },
        { text: 'Divide the weight by that area.', formulaId: 'pressure', unknown: 'P' },
      ],
      hintRules: { 'unconverted-area': 'P/100', 'area-raises-pressure': 'F*A' },
    },
    {
      id: 'standing-elephant',
      prompt:
        'A {m} elephant stands on all four feet. Each foot covers {A_foot}. What is the average pressure on the ground?',
      parameters: { m: '3200 to 5200 step 400 kg', A_foot: '0.12 to 0.16 step 0.01 m^2' },
      steps: [
        {
          text: 'All four feet carry the weight.',
          result: 'A',
          expression: '4*A_foot',
          kind: 'area',
        },
        {
          text: 'Divide the weight by the total area.',
          formulaId: 'pressure-under-weight',
          unknown: 'P',
        },
      ],
      answerUnit: 'kPa',
      hintRules: { 'one-support-only': '4*P', 'mass-for-weight': 'm/A' },
    },
    {
      id: 'snowshoe-size',
      prompt:
        'Fresh snow gives way when the pressure on it is more than {P}. A hiker weighs {F}. What is the smallest total snowshoe area that can hold her up while she stands still?',
      diagramId: 'pressure/snow',
      parameters: { P: '3200 to 4400 step 400 Pa', F: '520 to 760 step 40 N' },
      steps: [
        {
          text: 'Divide her weight by the force that one square meter can carry.',
          formulaId: 'pressure',
          unknown: 'A',
        },
      ],
      tolerancePct: 5,
      hintRules: { 'inverted-division': 'P/F' },
    },
    {
      id: 'pool-bottom',
      prompt:
        'You dive for a coin {h} below the surface of a pool. The water has a density of {rho}. How much pressure does the water add at that depth?',
      diagramId: 'pressure/depth',
      parameters: { h: '1.6 to 3.8 step 0.2 m', rho: '1000 kg/m^3' },
      steps: [
        {
          text: 'The pressure comes from the weight of the water above you.',
          formulaId: 'hydrostatic-pressure',
          unknown: 'P',
        },
      ],
      answerUnit: 'kPa',
      hintRules: { 'mass-for-weight': 'rho*h' },
    },
    {
      id: 'dive-watch',
      prompt:
        'A diver’s watch measures a pressure {P} higher than at the surface. Seawater has a density of {rho}. How deep is the diver?',
      parameters: { P: '115 to 275 step 20 kPa', rho: '1025 kg/m^3' },
      steps: [
        {
          text: 'Divide by the pressure that each meter of seawater adds.',
          formulaId: 'hydrostatic-pressure',
          unknown: 'h',
        },
      ],
      hintRules: { 'mass-for-weight': 'P/rho' },
    },
    {
      id: 'barber-chair',
      prompt:
        'A barber’s chair and its customer weigh {F_2} and rest on a hydraulic piston with an area of {A_2}. Ignoring friction, what force on the small {A_1} piston is just enough to raise them?',
      parameters: {
        F_2: '900 to 1300 step 100 N',
        A_2: '24 to 40 step 4 cm^2',
        A_1: '2.5 to 5.0 step 0.5 cm^2',
      },
      steps: [
        {
          text: 'The liquid has the same pressure under both pistons.',
          formulaId: 'hydraulic-press',
          unknown: 'F_1',
        },
      ],
      hintRules: { 'inverted-pistons': 'F_2*A_2/A_1', 'force-for-pressure': 'F_2' },
    },
    {
      id: 'jam-jar-lid',
      prompt:
        'The lid of a sealed jam jar has an area of {A}. The air pressure is {P_1} outside and {P_2} inside. What net force from the air holds the lid on?',
      parameters: { A: '28 to 48 step 4 cm^2', P_1: '101 kPa', P_2: '55 to 75 step 5 kPa' },
      steps: [
        {
          text: 'Only the difference between the two pressures gives a net force.',
          formulaId: 'pressure-difference-force',
          unknown: 'F',
        },
      ],
      hintRules: { 'one-side-only': 'P_1*A', 'unconverted-area': '100*F' },
    },
    {
      id: 'pencil-between-fingers',
      prompt:
        'You hold a pencil still by pressing gently on its ends with two fingers. Compared with the blunt end, how does the sharp end push on your skin?',
      answer: 'Same force, more pressure',
      wrongChoices: {
        'force-for-pressure': 'Larger force, more pressure',
        'area-raises-pressure': 'Same force, less pressure',
      },
      explanation:
        'The pencil is at rest, so the forces at its two ends are equal. At the point, that force is crowded onto a tiny area, which makes a high pressure.',
    },
    {
      id: 'lake-or-well',
      prompt:
        'One sensor is 2 m deep in a huge lake. Another is 2 m deep in the water of a narrow well beside it. Which measures more pressure?',
      answer: 'Both measure the same',
      wrongChoices: {
        'amount-sets-pressure': 'The one in the huge lake',
        'narrow-raises-pressure': 'The one in the narrow well',
      },
      explanation:
        'The pressure in a liquid depends on its density and on the depth. The width of the container makes no difference.',
    },
    {
      id: 'drinking-straw',
      prompt: 'You sip juice through a straw. What makes the juice rise?',
      answer: 'The outside air pushes on the juice',
      wrongChoices: {
        'suction-pulls': 'The empty space pulls on the juice',
        'reversed-pressure': 'The pressure in your mouth goes up',
      },
      explanation:
        'Sipping lowers the pressure inside the straw. The air above the glass now pushes harder than the air in the straw, and drives the juice up.',
    },
    {
      id: 'one-foot',
      prompt:
        'You stand on both feet, then lift one. What happens to the pressure under the other foot?',
      answer: 'It about doubles',
      wrongChoices: {
        'force-for-pressure': 'It stays the same',
        'area-raises-pressure': 'It drops by half',
      },
      explanation:
        'Your weight has not changed, but it now rests on half the area. Each square centimeter carries twice as much.',
    },
  ],
};
