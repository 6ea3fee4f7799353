import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'drag-terminal-speed',
  misconceptions: {
    'missing-half': {
      title: 'Dropping the half in the drag law',
      hint: 'The drag coefficient is defined with a numerical factor in front of it. Write out the drag equation again.',
    },
    'ground-speed': {
      title: 'Using ground speed for drag',
      hint: 'The air cannot tell how fast the road goes by. How fast does the rider move relative to the air?',
    },
    'unconverted-speed': {
      title: 'Leaving a speed in km/h',
      hint: 'Newtons and watts are built from meters and seconds. Convert the speed before raising it to a power.',
    },
    'force-for-power': {
      title: 'Stopping at the force',
      hint: 'That number is the drag force. How much work does it take each second to push against it?',
    },
    'diameter-as-radius': {
      title: 'Using a diameter as the radius',
      hint: 'The size given is the distance all the way across. Which length does the formula need? If you used an area, it should be the circular outline.',
    },
    'surface-area': {
      title: 'Using surface area for frontal area',
      hint: 'The air that a body sweeps up is set by the outline that faces the flow. What is the outline of a sphere?',
    },
    'wrong-drag-law': {
      title: 'Mixing up linear and quadratic drag',
      hint: 'Decide first whether the drag here grows as $v$ or as $v^2$. The balance of forces and the approach to it both depend on that.',
    },
    'ignored-buoyancy': {
      title: 'Leaving out buoyancy',
      hint: 'The liquid’s density is a good fraction of the bead’s. Which third force acts besides weight and drag?',
    },
    'constant-acceleration': {
      title: 'Assuming constant acceleration',
      hint: 'Drag changes as the speed changes, so the net force does too. Can the acceleration keep its starting value?',
    },
    'no-drag-at-terminal': {
      title: 'Thinking slower falling means less drag',
      hint: 'Speed is not the only thing that has changed. What must the net force be in any fall at a steady speed?',
    },
    'larger-area-more-drag': {
      title: 'Thinking a canopy keeps the drag larger',
      hint: 'The drag is larger while she is slowing down. What is her acceleration once the speed is steady again?',
    },
    'vacuum-result': {
      title: 'Carrying a vacuum result into air',
      hint: 'That holds when gravity is the only force. Add the drag to your force diagram and see whether it still does.',
    },
    'drag-direction': {
      title: 'Pointing drag the wrong way',
      hint: 'Drag opposes the velocity, so it takes energy away in both directions. Compare the ball’s speeds as it passes the same height twice.',
    },
    'speed-as-acceleration': {
      title: 'Confusing speed with acceleration',
      hint: 'Acceleration follows the net force, not the speed. What happens to weight minus drag as the fall gets faster?',
    },
  },
  templates: [
    {
      id: 'cyclist-headwind',
      prompt:
        'A cyclist rides at {u} into a {w} headwind. Her frontal area is {A}, her drag coefficient is {C}, and the air’s density is {rho}. How large is the drag on her?',
      parameters: {
        u: '6.0 to 9.5 step 0.5 m/s',
        w: '2.0 to 5.0 step 0.5 m/s',
        A: '0.38 to 0.52 step 0.02 m^2',
        C: '0.80 to 0.95 step 0.05',
        rho: '1.2 kg/m^3',
      },
      steps: [
        {
          text: 'Drag depends on her speed through the air.',
          result: 'v',
          expression: 'u + w',
          kind: 'speed',
        },
        {
          text: 'At this size and speed the drag is quadratic.',
          formulaId: 'quadratic-drag',
          unknown: 'F_D',
        },
      ],
      hintRules: { 'ground-speed': 'C*rho*A*u^2/2', 'missing-half': '2*F_D' },
    },
    {
      id: 'hailstone',
      prompt:
        'A round hailstone is {d} across and has a mass of {m}. Its drag coefficient is {C}. What is its terminal speed in air of density {rho}?',
      parameters: { C: '0.50 to 0.60 step 0.05', rho: '1.1, 1.2 kg/m^3' },
      variants: [
        { d: '1.5 cm', m: '1.6 g' },
        { d: '2.0 cm', m: '3.8 g' },
        { d: '3.0 cm', m: '13 g' },
        { d: '4.0 cm', m: '30 g' },
      ],
      steps: [
        {
          text: 'The outline that faces the flow is a circle.',
          formulaId: 'circle-area',
          unknown: 'A',
          inputs: { r: 'd/2' },
        },
        {
          text: 'At terminal speed the drag equals the weight.',
          formulaId: 'terminal-speed',
          unknown: 'v_t',
        },
      ],
      hintRules: { 'diameter-as-radius': 'v_t/2', 'missing-half': 'v_t/sqrt(2)' },
    },
    {
      id: 'cargo-parachute',
      prompt:
        'A crate of relief supplies and its parachute have a mass of {m} and must land at {v_t}. The canopy’s drag coefficient is {C}, and the air’s density is {rho}. What frontal area does the canopy need?',
      parameters: {
        m: '60 to 180 step 10 kg',
        v_t: '5.5 to 8.0 step 0.5 m/s',
        C: '1.3 to 1.5 step 0.1',
        rho: '1.2 kg/m^3',
      },
      steps: [
        {
          text: 'The crate lands at its terminal speed, where drag equals weight.',
          formulaId: 'terminal-speed',
          unknown: 'A',
        },
      ],
      hintRules: { 'missing-half': 'A/2', 'wrong-drag-law': 'A*v_t' },
    },
    {
      id: 'wind-tunnel-ball',
      prompt:
        'A soccer ball of radius {r} is mounted in a wind tunnel. Air of density {rho} flows past at {v} and pushes on it with {F_D}. What is its drag coefficient?',
      parameters: {
        r: '11 cm',
        rho: '1.2 kg/m^3',
        v: '24 to 26 step 1 m/s',
        F_D: '2.8 to 3.6 step 0.1 N',
      },
      steps: [
        {
          text: 'The frontal area is the ball’s circular outline.',
          formulaId: 'circle-area',
          unknown: 'A',
        },
        {
          text: 'Solve the drag equation for the coefficient.',
          formulaId: 'quadratic-drag',
          unknown: 'C',
        },
      ],
      hintRules: { 'surface-area': 'C/4', 'missing-half': 'C/2' },
    },
    {
      id: 'highway-power',
      prompt:
        'An electric car with a frontal area of {A} and a drag coefficient of {C} cruises at {v} through still air of density {rho}. How much power goes into overcoming drag?',
      parameters: {
        A: '2.1 to 2.7 step 0.1 m^2',
        C: '0.22 to 0.30 step 0.01',
        v: '85 to 125 step 10 km/h',
        rho: '1.2 kg/m^3',
      },
      steps: [
        {
          text: 'Power is drag times speed, so it goes as the cube of the speed.',
          formulaId: 'drag-power',
          unknown: 'P',
        },
      ],
      answerUnit: 'kW',
      hintRules: {
        'unconverted-speed': 'P*3.6^3',
        'force-for-power': 'P/v',
        'missing-half': '2*P',
      },
    },
    {
      id: 'falling-bead-viscometer',
      prompt:
        'A glass bead of diameter {d} and density {rho_s} sinks at a steady {v_t} through a wide jar of oil of density {rho_f}. The Reynolds number is far below 1. What is the oil’s viscosity?',
      parameters: {
        d: '2.0 to 3.0 step 0.2 mm',
        rho_s: '2500 kg/m^3',
        v_t: '5.0 to 9.5 step 0.5 mm/s',
        rho_f: '960 kg/m^3',
      },
      steps: [
        {
          text: 'Stokes drag balances the weight less the buoyancy.',
          formulaId: 'stokes-terminal-speed',
          unknown: 'eta',
          inputs: { r: 'd/2' },
        },
      ],
      hintRules: { 'diameter-as-radius': '4*eta', 'ignored-buoyancy': 'eta*rho_s/(rho_s - rho_f)' },
    },
    {
      id: 'balloon-jump',
      prompt:
        'A skydiver steps off a hovering balloon. The drag on him is quadratic, and his terminal speed is {v_t}. How long does he take to reach {v}?',
      parameters: { v_t: '52 to 58 step 1 m/s', v: '38 to 48 step 2 m/s' },
      steps: [
        {
          text: 'From rest, the speed follows a hyperbolic tangent.',
          formulaId: 'quadratic-drag-fall-speed',
          unknown: 't',
        },
      ],
      hintRules: { 'constant-acceleration': 'v/g', 'wrong-drag-law': '-v_t/g*ln(1 - v/v_t)' },
    },
    {
      id: 'magnetic-brake',
      prompt:
        'A {m} roller coaster train enters a level magnetic brake at {v_0}. The only horizontal force is a drag $bv$, with $b$ = {b}. How long does the train take to slow to {v}?',
      parameters: {
        m: '4200 to 6400 step 200 kg',
        v_0: '16 to 24 step 1 m/s',
        b: '2200 to 3200 step 200 kg/s',
        v: '2.0 to 5.0 step 0.5 m/s',
      },
      steps: [
        {
          text: 'With drag proportional to speed, the speed decays exponentially.',
          formulaId: 'linear-drag-coasting-speed',
          unknown: 't',
        },
      ],
      hintRules: { 'constant-acceleration': 'm*(v_0 - v)/(b*v_0)' },
    },
    {
      id: 'drag-under-canopy',
      prompt:
        'A skydiver falls at a steady 50 m/s. Later, under her canopy, she descends at a steady 5 m/s. How does the total drag now compare with the drag before?',
      answer: 'It is the same',
      wrongChoices: {
        'no-drag-at-terminal': 'It is much smaller',
        'larger-area-more-drag': 'It is much larger',
      },
      explanation:
        'At any steady speed the net force is zero, so the drag equals her weight. The canopy only lets the air supply that force at a lower speed.',
    },
    {
      id: 'stacked-baking-cups',
      prompt:
        'One paper baking cup drifts down at a steady 1.2 m/s, with quadratic drag. You nest four cups so that the shape stays the same. What is the stack’s terminal speed?',
      answer: '2.4 m/s',
      wrongChoices: { 'wrong-drag-law': '4.8 m/s', 'vacuum-result': '1.2 m/s' },
      explanation:
        'Four times the weight needs four times the drag. Drag goes as $v^2$, so twice the speed provides it.',
    },
    {
      id: 'beach-ball-toss',
      prompt:
        'You throw a beach ball straight up and catch it at the same height. Air resistance matters. Which part of the flight takes longer?',
      answer: 'The way down',
      wrongChoices: { 'drag-direction': 'The way up', 'vacuum-result': 'Both take the same time' },
      explanation:
        'Drag removes energy all the time, so the ball passes each height more slowly on the way down than on the way up. The same distance therefore takes longer.',
    },
    {
      id: 'acceleration-while-falling',
      prompt:
        'A table tennis ball is dropped from a high balcony. While it is still gaining speed, what happens to the size of its acceleration?',
      answer: 'It falls from $g$ toward zero',
      wrongChoices: {
        'constant-acceleration': 'It stays at $g$ until terminal speed',
        'speed-as-acceleration': 'It rises from zero toward $g$',
      },
      explanation:
        'At release there is no drag, so the acceleration is $g$. As the speed grows, so does the drag, and the net force fades smoothly toward zero.',
    },
  ],
};
