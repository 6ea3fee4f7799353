import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'vectors',
  misconceptions: {
    'swapped-components': {
      title: 'Swapping sine and cosine',
      hint: 'Sketch the right triangle and mark the angle. Is this component the side next to the angle, or the side across from it?',
    },
    'added-magnitudes': {
      title: 'Adding sizes and ignoring direction',
      hint: 'Sizes simply add only when the arrows point the same way. Draw them tip to tail and look at the shape they make.',
    },
    'subtracted-magnitudes': {
      title: 'Subtracting sizes at an angle',
      hint: 'Sizes simply subtract only when the arrows lie along one line. Draw the triangle that they form.',
    },
    'component-as-hypotenuse': {
      title: 'Mistaking a component for the whole',
      hint: 'The full vector is the hypotenuse, so it is longer than either component. Which of the quantities here is the full vector?',
    },
    'inverted-tangent': {
      title: 'Measuring the angle from the wrong axis',
      hint: 'Mark the line that the angle is measured from. The tangent is the side across from the angle divided by the side along that line.',
    },
    'wrong-quadrant': {
      title: 'Trusting the calculator’s quadrant',
      hint: 'An inverse tangent cannot tell an arrow from its opposite. Sketch the components, with their signs, to see which way the vector points.',
    },
    'assumed-perpendicular': {
      title: 'Using Pythagoras without a right angle',
      hint: 'The Pythagorean theorem needs a right angle. Split one vector into parts along and across the other first.',
    },
    'cosine-term-sign': {
      title: 'Using the wrong angle in the triangle',
      hint: 'Drawn tip to tail, the arrows enclose 180° minus the angle between the forces. Should these two pulls help or hinder each other?',
    },
    'ignored-reversal': {
      title: 'Giving opposite directions the same sign',
      hint: 'Choose a positive direction first. Anything that points the other way enters with a minus sign.',
    },
    'scalar-as-vector': {
      title: 'Taking a scalar for a vector',
      hint: 'Try putting “to the north” after the quantity. Is a direction really part of its definition?',
    },
    'distance-as-displacement': {
      title: 'Confusing distance with displacement',
      hint: 'Run one full lap and you have covered a distance, yet you are back at the start. Which way would that distance point?',
    },
    'current-delays-crossing': {
      title: 'Thinking a current delays the crossing',
      hint: 'The path is longer, but the swimmer also covers it faster. Has the velocity component toward the far bank changed?',
    },
    'current-speeds-crossing': {
      title: 'Thinking a current helps the crossing',
      hint: 'The extra velocity points along the river. Does any of it point toward the far bank?',
    },
    'component-independent-of-angle': {
      title: 'Thinking components ignore the angle',
      hint: 'The arrow keeps its length, but picture its shadow on the ground as it tilts up toward the vertical.',
    },
    'ignored-current': {
      title: 'Ignoring the current when aiming upstream',
      hint: 'Part of the velocity through the water goes into canceling the current. How much is left for crossing?',
    },
    'side-as-resultant': {
      title: 'Taking a component for the resultant',
      hint: 'Draw the two velocities tip to tail. Is either of the given speeds the longest side of that triangle?',
    },
  },
  templates: [
    {
      id: 'suitcase-handle',
      prompt:
        'You pull a suitcase with {F} along its handle, which is {theta} above the horizontal. How large is the horizontal component of your pull?',
      parameters: { F: '24 to 68 step 2 N', theta: '50 to 66 step 2 deg' },
      steps: [
        {
          text: 'The horizontal component lies next to the angle, so it takes the cosine.',
          formulaId: 'vector-x-component',
          unknown: 'F_x',
        },
      ],
      hintRules: {
        'swapped-components': 'F*sin(theta)',
        'component-as-hypotenuse': 'F/cos(theta)',
      },
    },
    {
      id: 'tent-peg',
      prompt:
        'A tent peg pops out when the upward pull on it reaches {F_y}. Its rope rises at {theta} above the level ground. What rope tension pulls the peg out?',
      parameters: { F_y: '55 to 95 step 5 N', theta: '24 to 38 step 2 deg' },
      steps: [
        {
          text: 'Only the vertical component of the tension lifts the peg.',
          formulaId: 'vector-y-component',
          unknown: 'F',
        },
      ],
      hintRules: {
        'swapped-components': 'F_y/cos(theta)',
        'component-as-hypotenuse': 'F_y*sin(theta)',
      },
    },
    {
      id: 'drone-return',
      prompt:
        'A survey drone flies {x_1} east, then {y} north, then {x_2} west, all at one height. How far is it from where it started?',
      parameters: {
        x_1: '520 to 880 step 40 m',
        y: '250 to 550 step 50 m',
        x_2: '120 to 320 step 40 m',
      },
      steps: [
        {
          text: 'With east as positive, the westward leg undoes part of the first leg.',
          result: 'x',
          expression: 'x_1 - x_2',
          kind: 'displacement',
        },
        {
          text: 'The net eastward and northward displacements are at right angles.',
          formulaId: 'displacement-magnitude',
          unknown: 'd',
        },
      ],
      hintRules: {
        'added-magnitudes': 'x_1 + y + x_2',
        'ignored-reversal': 'sqrt((x_1 + x_2)^2 + y^2)',
      },
    },
    {
      id: 'crosswind-drift',
      prompt:
        'A small plane points due east and flies at {v_x} through the air. The wind blows toward the north at {v_y}. At what angle north of east does the plane travel over the ground?',
      parameters: { v_x: '130 to 180 step 10 km/h', v_y: '48 to 68 step 4 km/h' },
      steps: [
        {
          text: 'The airspeed and the wind are the two components of the velocity over the ground.',
          formulaId: 'velocity-direction',
          unknown: 'theta',
        },
      ],
      hintRules: { 'inverted-tangent': 'pi/2 - theta', 'side-as-resultant': 'asin(v_y/v_x)' },
    },
    {
      id: 'two-tugboats',
      prompt:
        'Two tugboats pull on the bow of a ship with {F_1} and {F_2}. The angle between their horizontal cables is {theta}. How large is their combined pull?',
      parameters: {
        F_1: '180 to 300 step 20 kN',
        F_2: '150 to 250 step 20 kN',
        theta: '52 to 72 step 4 deg',
      },
      steps: [
        {
          text: 'The pulls are neither parallel nor perpendicular, so the angle between them enters the sum.',
          formulaId: 'resultant-of-two-forces',
          unknown: 'F',
        },
      ],
      answerUnit: 'kN',
      hintRules: {
        'added-magnitudes': 'F_1 + F_2',
        'assumed-perpendicular': 'sqrt(F_1^2 + F_2^2)',
        'cosine-term-sign': 'sqrt(F_1^2 + F_2^2 - 2*F_1*F_2*cos(theta))',
      },
    },
    {
      id: 'ferry-straight-across',
      prompt:
        'A ferry moves at {v} through the water of a river that is {d} wide and flows at {v_x}. The pilot aims upstream just enough to travel straight across. How long does the crossing take?',
      parameters: {
        v: '2.6 to 3.4 step 0.2 m/s',
        d: '120 to 240 step 20 m',
        v_x: '1.4 to 2.0 step 0.1 m/s',
      },
      steps: [
        {
          text: 'One component of the ferry’s velocity cancels the current, and the other carries it across.',
          formulaId: 'speed-from-components',
          unknown: 'v_y',
          root: 'largest',
        },
        {
          text: 'Only the component across the river covers its width.',
          formulaId: 'average-speed',
          unknown: 't',
          inputs: { v: 'v_y' },
        },
      ],
      hintRules: {
        'component-as-hypotenuse': 'd/sqrt(v^2 + v_x^2)',
        'subtracted-magnitudes': 'd/(v - v_x)',
        'ignored-current': 'd/v',
      },
    },
    {
      id: 'buoy-force-direction',
      prompt:
        'The wind pushes a buoy west with {F_w}, and the tide pushes it north with {F_y}. What is the direction of the combined push, as an angle counterclockwise from east? North is 90°. Give three significant figures.',
      parameters: { F_w: '110 to 260 step 10 N', F_y: '120 to 320 step 20 N' },
      steps: [
        {
          text: 'With $x$ toward the east, the westward push is a negative component.',
          formulaId: 'vector-direction',
          unknown: 'theta',
          inputs: { F_x: '-F_w' },
        },
      ],
      hintRules: {
        'wrong-quadrant': 'theta - pi',
        'ignored-reversal': 'pi - theta',
        'inverted-tangent': '3*pi/2 - theta',
      },
    },
    {
      id: 'oncoming-train',
      prompt:
        'Your train travels at {v_1}. A freight train {d} long passes on the next track, going the opposite way at {v_A}. For how long is it beside your window?',
      parameters: {
        v_1: '110 to 160 step 10 km/h',
        d: '450 to 900 step 50 m',
        v_A: '50 to 80 step 5 km/h',
      },
      steps: [
        {
          text: 'Take the freight train’s direction as positive, which makes your own velocity negative.',
          formulaId: 'relative-velocity',
          unknown: 'v_AB',
          inputs: { v_B: '-v_1' },
        },
        {
          text: 'Its whole length passes you at that relative speed.',
          formulaId: 'average-speed',
          unknown: 't',
          inputs: { v: 'v_AB' },
        },
      ],
      hintRules: { 'ignored-reversal': 'd/(v_1 - v_A)' },
    },
    {
      id: 'identify-vector',
      prompt: 'A running app records each of these during a race. Which one is a vector?',
      answer: 'Your displacement',
      wrongChoices: {
        'scalar-as-vector': 'Your average speed',
        'distance-as-displacement': 'The distance you ran',
      },
      explanation:
        'Displacement says how far you are from the start and in which direction. Speed and distance have a size only, so they are scalars.',
    },
    {
      id: 'perpendicular-pushes',
      prompt:
        'Two players hit a puck at the same instant, one with 12 N toward the north and one with 5 N toward the east. How large is the resultant?',
      answer: '13 N',
      wrongChoices: { 'added-magnitudes': '17 N', 'subtracted-magnitudes': '7 N' },
      explanation:
        'Drawn tip to tail, the forces are the legs of a right triangle. The resultant is its hypotenuse, $\\sqrt{12^2 + 5^2} = 13$ N.',
    },
    {
      id: 'stronger-current',
      prompt:
        'A swimmer always faces straight across a river and swims with the same effort. After rain, the current is twice as fast but the river is no wider. What happens to her crossing time?',
      answer: 'It does not change',
      wrongChoices: {
        'current-delays-crossing': 'It becomes longer',
        'current-speeds-crossing': 'It becomes shorter',
      },
      explanation:
        'The current only adds velocity along the river. Her component across it is the same as before, so she takes the same time and lands farther downstream.',
    },
    {
      id: 'steeper-rope',
      prompt:
        'You pull a wagon by a rope. You raise your hand so that the rope is steeper, and keep the tension the same. What happens to the forward component of your pull?',
      answer: 'It gets smaller',
      wrongChoices: {
        'swapped-components': 'It gets larger',
        'component-independent-of-angle': 'It stays the same',
      },
      explanation:
        'The forward component is $F\\cos\\theta$, and the cosine falls as the angle above the ground grows. More of the same tension now points upward.',
    },
  ],
};
