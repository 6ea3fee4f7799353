import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'pendulums-springs',
  misconceptions: {
    'inverted-ratio': {
      title: 'Flipping the fraction under the root',
      hint: 'Test your formula: a longer string or a larger mass on a spring should make each cycle take more time. Does it?',
    },
    'missing-two-pi': {
      title: 'Losing the factor of two pi',
      hint: 'The square root alone is the time for one radian of the cycle. Check the factor in front of it, and square that too if you square the equation.',
    },
    'missing-square-root': {
      title: 'Ignoring the square root in a period',
      hint: 'The period is not proportional to the length or the mass. What sits over them in the formula?',
    },
    'total-time-as-period': {
      title: 'Using the total time as the period',
      hint: 'The stopwatch ran for many cycles. How long did a single one take?',
    },
    'half-period': {
      title: 'Mixing up one swing and a full period',
      hint: 'A period is a complete trip, out and back to the starting point. How much of a period is described here?',
    },
    'period-for-frequency': {
      title: 'Confusing period and frequency',
      hint: 'One is seconds per cycle, and the other is cycles per second. Which one does the question speak of, and which did you use?',
    },
    'mass-for-weight': {
      title: 'Using mass as a force',
      hint: 'A spring constant is in newtons per meter. Which force stretches the spring?',
    },
    'wrong-drop-height': {
      title: 'Misjudging how far a bob drops',
      hint: '$L\\cos\\theta$ is how far below the pivot the swing starts. How far below the pivot is its lowest point, and what is the difference?',
    },
    'all-energy-kinetic': {
      title: 'Using the top speed everywhere',
      hint: 'Away from equilibrium, the spring still holds some of the energy. Subtract that first.',
    },
    'squared-difference': {
      title: 'Squaring the distance moved',
      hint: '$A^2 - x^2$ is not the same as $(A - x)^2$. Find the spring’s energy at each position before you subtract.',
    },
    'series-as-parallel': {
      title: 'Adding the stiffness of springs in a chain',
      hint: 'End to end, each spring carries the whole load and adds its own stretch. Is the chain stiffer or softer than one spring?',
    },
    'single-spring-only': {
      title: 'Counting only one of the springs',
      hint: 'The load is passed along the whole chain. Does either spring stay unstretched?',
    },
    'heavier-is-slower': {
      title: 'Thinking mass slows a pendulum',
      hint: 'More mass is harder to accelerate, but which force pulls a pendulum back, and how does it depend on the mass?',
    },
    'heavier-is-faster': {
      title: 'Thinking mass speeds up a pendulum',
      hint: 'Gravity does pull harder, but there is also more mass to move. Write $a = F/m$.',
    },
    'acceleration-follows-speed': {
      title: 'Tying acceleration to speed',
      hint: 'Acceleration follows the force, not the speed. Where is the spring deformed the most?',
    },
    'constant-acceleration': {
      title: 'Treating a spring’s force as constant',
      hint: 'Unlike weight, this force depends on the position. Look at $F = -kx$.',
    },
    'gravity-sets-spring-period': {
      title: 'Thinking gravity sets a spring’s period',
      hint: 'Gravity moves the point where a hanging mass rests. Does it change the mass or the stiffness?',
    },
    'pendulum-ignores-gravity': {
      title: 'Thinking only length sets a pendulum',
      hint: 'What pulls a pendulum back toward the middle? Is that pull the same on every world?',
    },
    'misplaced-root': {
      title: 'Taking the root instead of squaring',
      hint: 'The period goes with the square root of the length. What undoes a square root?',
    },
  },
  templates: [
    {
      id: 'museum-pendulum',
      prompt:
        'A pendulum {L} long swings gently in the stairwell of a science museum. How long does the bob take to cross from one end of its swing to the other?',
      parameters: { L: '12 to 30 step 2 m' },
      steps: [
        {
          text: 'For small swings, the length and gravity set the period.',
          formulaId: 'pendulum-period',
          unknown: 'T',
        },
        {
          text: 'One crossing is half of a full cycle.',
          result: 't',
          expression: 'T/2',
          kind: 'time',
        },
      ],
      hintRules: {
        'half-period': 'T',
        'inverted-ratio': 'pi*sqrt(g/L)',
        'missing-square-root': 'pi*L/g',
      },
    },
    {
      id: 'pendulum-on-another-world',
      prompt:
        'An explorer on another world times a pendulum that is {L} long. It makes {n} small, complete cycles in {t}. What is the gravitational acceleration there?',
      parameters: { L: '50 to 80 step 5 cm', n: '10, 12, 15', t: '34 to 48 step 2 s' },
      steps: [
        {
          text: 'Share the total time among the cycles.',
          result: 'T',
          expression: 't/n',
          kind: 'time',
        },
        {
          text: 'The period and the length reveal the strength of gravity.',
          formulaId: 'pendulum-period',
          unknown: 'g',
        },
      ],
      hintRules: {
        'total-time-as-period': 'g/n^2',
        'missing-two-pi': 'g/(2*pi)',
        'missing-square-root': '4*pi^2*L/T',
      },
    },
    {
      id: 'weighing-in-orbit',
      prompt:
        'Scales do not work in orbit, so an astronaut rides a seat on a {k} spring instead. She oscillates with a period of {T}. Ignoring the seat’s own mass, what is her mass?',
      parameters: { k: '640 to 760 step 20 N/m', T: '1.80 to 2.05 step 0.05 s' },
      steps: [
        {
          text: 'The period of a spring depends on the mass, with or without gravity.',
          formulaId: 'spring-period',
          unknown: 'm',
        },
      ],
      hintRules: {
        'missing-two-pi': '2*pi*m',
        'missing-square-root': 'k*T/(2*pi)',
        'inverted-ratio': '4*pi^2*k/T^2',
      },
    },
    {
      id: 'hanging-chair',
      prompt:
        'A light chair hangs from a spring. When a {m} person sits in it, it settles {x} lower. At what frequency does it bounce after a small push?',
      parameters: { m: '50 to 85 step 5 kg', x: '6.0 to 14.0 step 1.0 cm' },
      steps: [
        {
          text: 'At rest, the spring’s extra pull balances the person’s weight.',
          formulaId: 'hanging-spring-extension',
          unknown: 'k',
        },
        {
          text: 'That stiffness and the mass set the frequency.',
          formulaId: 'spring-frequency',
          unknown: 'f',
        },
      ],
      hintRules: {
        'period-for-frequency': '1/f',
        'missing-two-pi': '2*pi*f',
        'mass-for-weight': 'f/sqrt(g)',
      },
    },
    {
      id: 'rope-swing',
      prompt:
        'You step off a riverbank on a rope swing, starting from rest with the rope {theta_0} from the vertical. You hang {L} from the branch. Ignoring the air, how fast are you moving at the lowest point?',
      parameters: { theta_0: '26 to 48 step 2 deg', L: '4.0 to 8.0 step 0.5 m' },
      steps: [
        {
          text: 'You drop by $L(1 - \\cos\\theta_0)$, and that potential energy becomes kinetic.',
          formulaId: 'pendulum-max-speed',
          unknown: 'v',
        },
      ],
      hintRules: { 'wrong-drop-height': 'sqrt(2*g*L*cos(theta_0))' },
    },
    {
      id: 'glider-photogate',
      prompt:
        'A {m} glider on a level air track is attached to a {k} spring. You release it from rest {A} from equilibrium. How fast does it pass a sensor {x} from equilibrium?',
      parameters: {
        m: '200 to 400 step 50 g',
        k: '6.0 to 14.0 step 2.0 N/m',
        A: '12 to 15 step 1 cm',
        x: '7.0 to 9.5 step 0.5 cm',
      },
      steps: [
        {
          text: 'The energy that the spring has given up so far is now kinetic.',
          formulaId: 'spring-speed-at-position',
          unknown: 'v',
        },
      ],
      hintRules: { 'all-energy-kinetic': 'A*sqrt(k/m)', 'squared-difference': '(A - x)*sqrt(k/m)' },
    },
    {
      id: 'bird-feeder-springs',
      prompt:
        'A {m} bird feeder hangs from two light springs joined end to end, one of {k_1} and one of {k_2}. A bird flies off and sets it bouncing. What is the period?',
      parameters: {
        m: '0.80 to 1.60 step 0.20 kg',
        k_1: '60 to 90 step 10 N/m',
        k_2: '100 to 160 step 20 N/m',
      },
      steps: [
        {
          text: 'The two stretches add, so the chain is softer than either spring.',
          formulaId: 'springs-in-series',
          unknown: 'k',
        },
        {
          text: 'The feeder bounces as it would on one spring of that stiffness.',
          formulaId: 'spring-period',
          unknown: 'T',
        },
      ],
      hintRules: {
        'series-as-parallel': '2*pi*sqrt(m/(k_1 + k_2))',
        'single-spring-only': '2*pi*sqrt(m/k_1)',
        'inverted-ratio': '2*pi*sqrt(k/m)',
      },
    },
    {
      id: 'string-metronome',
      prompt:
        'With no metronome at hand, a guitarist ties a small weight to a thread. She wants it to swing at {f}. How long should the pendulum be?',
      parameters: { f: '0.55 to 0.85 step 0.05 Hz' },
      steps: [
        {
          text: 'The length alone sets the frequency, whatever the weight.',
          formulaId: 'pendulum-frequency',
          unknown: 'L',
        },
      ],
      answerUnit: 'cm',
      hintRules: { 'period-for-frequency': 'g*f^2/(4*pi^2)', 'missing-two-pi': '2*pi*L' },
    },
    {
      id: 'second-rider',
      prompt:
        'One child swings gently on a tire swing. A second child sits beside her, doubling the mass without moving its center. What happens to the period?',
      answer: 'It stays the same',
      wrongChoices: {
        'heavier-is-slower': 'It becomes longer',
        'heavier-is-faster': 'It becomes shorter',
      },
      explanation:
        'Twice the mass is pulled back by twice the force, so the acceleration is unchanged. Only the length and gravity appear in $T = 2\\pi\\sqrt{L/g}$.',
    },
    {
      id: 'greatest-acceleration',
      prompt:
        'A cart oscillates back and forth on a horizontal spring. Where is the size of its acceleration greatest?',
      answer: 'At the two ends of its path',
      wrongChoices: {
        'acceleration-follows-speed': 'In the middle of its path',
        'constant-acceleration': 'It is the same all along its path',
      },
      explanation:
        'The force $-kx$ is largest where the displacement is, even though the cart is at rest there for an instant. In the middle it is fastest, but the force is zero.',
    },
    {
      id: 'clocks-on-the-moon',
      prompt:
        'One timer counts the swings of a pendulum, and another counts the bounces of a mass hanging on a spring. Both are taken to the Moon. Which runs slow there?',
      answer: 'Only the pendulum timer',
      wrongChoices: {
        'gravity-sets-spring-period': 'Both of the timers',
        'pendulum-ignores-gravity': 'Neither of the timers',
      },
      explanation:
        'Weaker gravity pulls the pendulum back more gently, so its period grows. The spring hangs less stretched, but $m$ and $k$ are unchanged, and so is its period.',
    },
    {
      id: 'doubling-the-period',
      prompt: 'A pendulum is 40 cm long. What length would give it twice the period?',
      answer: '160 cm',
      wrongChoices: {
        'missing-square-root': '80 cm',
        'misplaced-root': '57 cm',
        'inverted-ratio': '10 cm',
      },
      explanation:
        'The period grows with the square root of the length, so doubling it takes four times the length.',
    },
  ],
};
