import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'momentum-collisions',
  misconceptions: {
    'ignored-direction': {
      title: 'Giving opposite velocities the same sign',
      hint: 'Momentum has a direction. Choose one as positive, and give anything that moves the other way a minus sign.',
    },
    'ignored-incoming-momentum': {
      title: 'Leaving out a starting momentum',
      hint: 'Check what was moving before the contact. Every moving object brings momentum of its own.',
    },
    'kinetic-energy-conserved': {
      title: 'Assuming kinetic energy is conserved',
      hint: 'Kinetic energy survives only a perfectly elastic collision. Which quantity survives every collision?',
    },
    'energy-for-momentum': {
      title: 'Matching energies instead of momenta',
      hint: 'Equal momenta do not mean equal kinetic energies. Is the speed squared in a momentum?',
    },
    'single-final-mass': {
      title: 'Forgetting to combine the masses',
      hint: 'After they stick, the objects move as one. How much mass carries the momentum then?',
    },
    'inverted-mass-ratio': {
      title: 'Turning the mass ratio upside down',
      hint: 'For the same momentum, should the heavier object be the faster one or the slower one?',
    },
    'all-momentum-transferred': {
      title: 'Handing over all of the momentum',
      hint: 'The first object does not stop dead here, so it still has momentum afterward.',
    },
    'assumed-sticking': {
      title: 'Treating a bounce as sticking together',
      hint: 'That is the velocity they would share if they stuck. In a bounce, they go on to push each other apart.',
    },
    'remaining-as-lost': {
      title: 'Confusing energy kept with energy lost',
      hint: 'That much is still kinetic energy afterward. How much was there to begin with?',
    },
    'all-energy-lost': {
      title: 'Thinking sticking removes all the energy',
      hint: 'The pair still has momentum after the collision, so it must still be moving.',
    },
    'impulse-as-force': {
      title: 'Confusing impulse with force',
      hint: 'The change in momentum is the force multiplied by the time. Which of those three are you asked about?',
    },
    'cushion-reduces-impulse': {
      title: 'Thinking a cushion reduces the impulse',
      hint: 'Compare the velocities before and after the stop in each case. Is the change in momentum any different?',
    },
    'quicker-stop-gentler': {
      title: 'Thinking a quicker stop is gentler',
      hint: 'The product $Ft$ is fixed by the momentum to be removed. What happens to $F$ when $t$ shrinks?',
    },
    'lighter-changes-more': {
      title: 'Confusing velocity change with impulse',
      hint: 'The lighter object’s velocity does change more. Now compare the forces on the two, and how long they act.',
    },
    'heavier-changes-more': {
      title: 'Thinking more mass means more impulse',
      hint: 'If one object lost more momentum than the other gained, what would happen to the total?',
    },
    'sticking-pushes-more': {
      title: 'Thinking sticking gives the larger push',
      hint: 'Work out each ball’s change in momentum, with signs. The target receives the opposite change.',
    },
    'arrival-sets-impulse': {
      title: 'Judging impulse by the arrival alone',
      hint: 'They arrive with equal momentum, but impulse is a change. How does each one leave?',
    },
  },
  templates: [
    {
      id: 'matching-momentum',
      prompt:
        'A {m_1} medicine ball is tossed at {v_1}. How fast would a {m_2} soccer ball have to fly to have the same momentum?',
      parameters: {
        m_1: '3.0, 4.0, 5.0 kg',
        v_1: '1.5 to 2.5 step 0.2 m/s',
        m_2: '410 to 450 step 10 g',
      },
      steps: [
        {
          text: 'Find the momentum of the medicine ball.',
          formulaId: 'momentum',
          unknown: 'p',
          inputs: { m: 'm_1', v: 'v_1' },
        },
        {
          text: 'The lighter ball makes up for its mass with speed.',
          formulaId: 'momentum',
          unknown: 'v',
          inputs: { m: 'm_2' },
          result: 'v_2',
        },
      ],
      hintRules: {
        'energy-for-momentum': 'v_1*sqrt(m_1/m_2)',
        'inverted-mass-ratio': 'v_1*m_2/m_1',
      },
    },
    {
      id: 'tennis-return',
      prompt:
        'A {m} tennis ball reaches your racket at {v_in} and leaves in the opposite direction at {v}. The contact lasts {t}. How large is the average force on the ball?',
      parameters: {
        m: '58 g',
        v_in: '14 to 22 step 2 m/s',
        v: '26 to 34 step 2 m/s',
        t: '4.0 to 6.0 step 0.5 ms',
      },
      steps: [
        {
          text: 'With the return direction as positive, the incoming velocity is negative.',
          formulaId: 'impulse-momentum',
          unknown: 'F',
          inputs: { u: '-v_in' },
        },
      ],
      hintRules: {
        'ignored-direction': 'm*(v - v_in)/t',
        'ignored-incoming-momentum': 'm*v/t',
        'impulse-as-force': 'F*t',
      },
    },
    {
      id: 'rail-yard-coupling',
      prompt:
        'A {m_1} rail car rolling at {u_1} couples to a {m_2} car that is at rest with its brakes off. How fast do they roll on together?',
      parameters: {
        m_1: '45 to 85 step 5 t',
        u_1: '1.2 to 2.0 step 0.2 m/s',
        m_2: '24 to 40 step 4 t',
      },
      steps: [
        {
          text: 'Both cars now share the momentum that the first one brought.',
          formulaId: 'perfectly-inelastic-collision',
          unknown: 'v',
          inputs: { u_2: '0' },
        },
      ],
      hintRules: {
        'single-final-mass': 'm_1*u_1/m_2',
        'kinetic-energy-conserved': 'u_1*sqrt(m_1/(m_1 + m_2))',
      },
    },
    {
      id: 'head-on-tackle',
      prompt:
        'A {m_1} rugby player running at {u_1} is tackled head-on by a {m_2} defender running at {v_d}. They hold on to each other. How fast do they move just after the impact?',
      parameters: {
        m_1: '96 to 116 step 4 kg',
        u_1: '6.0 to 8.0 step 0.5 m/s',
        m_2: '76 to 92 step 4 kg',
        v_d: '2.5 to 4.5 step 0.5 m/s',
      },
      steps: [
        {
          text: 'The defender runs the opposite way, so his momentum is negative.',
          formulaId: 'perfectly-inelastic-collision',
          unknown: 'v',
          inputs: { u_2: '-v_d' },
        },
      ],
      hintRules: {
        'ignored-direction': '(m_1*u_1 + m_2*v_d)/(m_1 + m_2)',
        'ignored-incoming-momentum': 'm_1*u_1/(m_1 + m_2)',
        'single-final-mass': '(m_1*u_1 - m_2*v_d)/m_1',
      },
    },
    {
      id: 'astronaut-tool-bag',
      prompt:
        'An astronaut floats at rest beside a space station. With her suit, her mass is {m_1}. She throws a {m_2} tool bag at {v_2} relative to the station. Taking the bag’s direction as positive, what is her velocity afterward?',
      parameters: {
        m_1: '170 to 210 step 10 kg',
        m_2: '6.0 to 14.0 step 2.0 kg',
        v_2: '2.0 to 4.0 step 0.5 m/s',
      },
      steps: [
        {
          text: 'The total momentum stays zero, so hers is equal and opposite to the bag’s.',
          formulaId: 'recoil-velocity',
          unknown: 'v_1',
        },
      ],
      hintRules: {
        'inverted-mass-ratio': '-m_1*v_2/m_2',
        'energy-for-momentum': '-v_2*sqrt(m_2/m_1)',
      },
    },
    {
      id: 'bowling-pin',
      prompt:
        'A {m_1} bowling ball moving at {u_1} hits a standing {m_2} pin head-on and continues forward at {v_1}. How fast does the pin fly off?',
      parameters: { m_1: '6.0 to 7.2 step 0.4 kg', m_2: '1.6 kg' },
      variants: [
        { u_1: '6.0 m/s', v_1: '4.0 to 4.2 step 0.1 m/s' },
        { u_1: '7.0 m/s', v_1: '4.7 to 4.9 step 0.1 m/s' },
        { u_1: '8.0 m/s', v_1: '5.3 to 5.6 step 0.1 m/s' },
      ],
      steps: [
        {
          text: 'The pin gains exactly the momentum that the ball loses.',
          formulaId: 'momentum-conservation',
          unknown: 'v_2',
          inputs: { u_2: '0' },
        },
      ],
      hintRules: {
        'all-momentum-transferred': 'm_1*u_1/m_2',
        'inverted-mass-ratio': 'm_2*(u_1 - v_1)/m_1',
      },
    },
    {
      id: 'golf-drive',
      prompt:
        'A {m_1} club head moving at {u_1} strikes a {m_2} golf ball on a tee. Treat this as a head-on elastic collision between two free objects. How fast does the ball leave?',
      parameters: { m_1: '190 to 210 step 5 g', u_1: '34 to 48 step 2 m/s', m_2: '46 g' },
      steps: [
        {
          text: 'Both momentum and kinetic energy are conserved, and the ball starts at rest.',
          formulaId: 'elastic-collision-target-velocity',
          unknown: 'v_2',
        },
      ],
      hintRules: { 'assumed-sticking': 'v_2/2', 'all-momentum-transferred': 'm_1*u_1/m_2' },
    },
    {
      id: 'icy-rear-end',
      prompt:
        'A {m_1} pickup slides on ice at {u_1} into a stopped {m_2} car, and their bumpers lock. By how much does the crash lower their total kinetic energy?',
      parameters: {
        m_1: '2000 to 2600 step 100 kg',
        u_1: '5.0 to 9.0 step 0.5 m/s',
        m_2: '1000 to 1500 step 100 kg',
      },
      steps: [
        {
          text: 'Conservation of momentum gives their shared velocity.',
          formulaId: 'perfectly-inelastic-collision',
          unknown: 'v',
          inputs: { u_2: '0' },
        },
        {
          text: 'Subtract the kinetic energy after the collision from the kinetic energy before it.',
          result: 'E_lost',
          expression: '1/2*m_1*u_1^2 - 1/2*(m_1 + m_2)*v^2',
          kind: 'energyMagnitude',
        },
      ],
      answerUnit: 'kJ',
      tolerancePct: 3,
      hintRules: { 'remaining-as-lost': '(m_1 + m_2)*v^2/2', 'all-energy-lost': 'm_1*u_1^2/2' },
    },
    {
      id: 'landing-mat',
      prompt:
        'A gymnast lands at the same speed on a thick mat as on a hard floor, and stops both times. Why does the mat hurt less?',
      answer: 'It makes the stop take more time',
      wrongChoices: {
        'cushion-reduces-impulse': 'It makes her momentum change less',
        'quicker-stop-gentler': 'It makes the stop take less time',
      },
      explanation:
        'She loses the same momentum either way, so the impulse $Ft$ is the same. The mat stretches out the time, and the force shrinks in proportion.',
    },
    {
      id: 'truck-and-cone',
      prompt:
        'A coasting truck hits a traffic cone and sends it flying. Whose momentum changes by the larger amount in the collision?',
      answer: 'Both change by the same amount',
      wrongChoices: {
        'lighter-changes-more': 'The cone’s, as it is so much lighter',
        'heavier-changes-more': 'The truck’s, as it is so much heavier',
      },
      explanation:
        'Equal and opposite forces act for the same time, so the cone gains exactly what the truck loses. For the massive truck, that is a tiny change in velocity.',
    },
    {
      id: 'carnival-throw',
      prompt:
        'To knock over a heavy block, you can throw a rubber ball that bounces back or a clay ball that sticks. They have the same mass and speed. Which gives the block the larger impulse?',
      answer: 'The rubber ball',
      wrongChoices: {
        'sticking-pushes-more': 'The clay ball',
        'arrival-sets-impulse': 'Both give the same',
      },
      explanation:
        'The block only has to stop the clay. It has to stop the rubber ball and then send it back, which takes up to twice the impulse, and it receives just as much in return.',
    },
    {
      id: 'clay-head-on',
      prompt:
        'Two identical lumps of clay fly at each other at equal speeds, stick together and stop. What happens to their total momentum and their total kinetic energy?',
      answer: 'Only the kinetic energy decreases',
      wrongChoices: {
        'ignored-direction': 'Both of the totals decrease',
        'kinetic-energy-conserved': 'Both of the totals stay the same',
      },
      explanation:
        'The two momenta were equal and opposite, so the total was zero all along. Kinetic energy has no direction to cancel, and all of it went into warming and squashing the clay.',
    },
  ],
};
