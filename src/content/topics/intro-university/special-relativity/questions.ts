import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'special-relativity',
  misconceptions: {
    'swapped-proper-time': {
      title: 'Giving the proper time to the wrong clock',
      hint: 'Which single clock is present at both events? It reads the shortest time of all.',
    },
    'absolute-time': {
      title: 'Assuming all frames share one time',
      hint: 'At this speed, clocks in different frames disagree. In which frame is each time measured?',
    },
    'missing-square': {
      title: 'Dropping a square in the Lorentz factor',
      hint: 'The ratio of the two measurements is $\\sqrt{1 - v^2/c^2}$. Undo the root first, and the square on the speed last.',
    },
    'galilean-addition': {
      title: 'Adding velocities the everyday way',
      hint: 'Plain addition and subtraction hold only far below $c$. Which rule keeps the speed of light the same for everyone?',
    },
    'approach-for-recession': {
      title: 'Reversing the relative motion',
      hint: 'That would be the result if the motion were the other way. Pick a positive direction, and check the sign of each velocity.',
    },
    'newtonian-formula': {
      title: 'Using a low-speed formula near light speed',
      hint: 'That formula is only the first term of an expansion in $v/c$. Is $v/c$ small here?',
    },
    'total-for-kinetic': {
      title: 'Counting rest energy as kinetic',
      hint: '$\\gamma mc^2$ is not zero for a particle at rest. Which part of it is due to the motion?',
    },
    'gamma-in-half-mv-squared': {
      title: 'Patching kinetic energy with gamma',
      hint: 'Multiplying the mass by $\\gamma$ works for momentum but not for kinetic energy. Start from the total energy.',
    },
    'dilation-only': {
      title: 'Dilating a time between separate places',
      hint: 'These events happen at different places, so neither time is a proper time. Which term of the Lorentz transformation involves $x$?',
    },
    'half-in-rest-energy': {
      title: 'Putting a half in the rest energy',
      hint: 'The energy equivalent of a mass is not a kinetic energy. Does its formula have a factor of one half?',
    },
    'absolute-motion': {
      title: 'Thinking one observer is really moving',
      hint: 'Each coasting observer is at rest in their own frame, and the same laws hold there. Can either be the special one?',
    },
    'contracts-everywhere': {
      title: 'Contracting every dimension',
      hint: 'The Lorentz transformation changes only one space coordinate. Which one?',
    },
    'length-dilates': {
      title: 'Stretching lengths as times are stretched',
      hint: 'The proper time is the shortest, but the proper length is the longest. Which way does $\\gamma$ act on a length?',
    },
    'reversed-simultaneity': {
      title: 'Reversing the order of distant events',
      hint: 'Transform the time of each event to the other frame. Which sign does the term with $x$ have?',
    },
  },
  templates: [
    {
      id: 'beam-decay-length',
      prompt:
        'A beam of {particle} moves through a lab at {v}. At rest they have a mean lifetime of {Delta_t_0}. How far do they travel in the lab, on average, before they decay?',
      parameters: { v: '0.800 to 0.980 step 0.020 c' },
      variants: [
        { particle: 'charged pions', Delta_t_0: '26.0 ns' },
        { particle: 'charged kaons', Delta_t_0: '12.4 ns' },
      ],
      steps: [
        {
          text: 'The lifetime at rest is a proper time, so lab clocks measure more.',
          formulaId: 'time-dilation',
          unknown: 'Delta_t',
        },
        {
          text: 'Use the lab’s time with the lab’s speed.',
          formulaId: 'average-speed',
          unknown: 'd',
          inputs: { t: 'Delta_t' },
        },
      ],
      hintRules: { 'absolute-time': 'v*Delta_t_0', 'swapped-proper-time': 'v*Delta_t_0^2/Delta_t' },
    },
    {
      id: 'crew-aging',
      prompt:
        'A ship coasts at {v} to {star}, which is {d} away in Earth’s frame. How much does the crew age on the way?',
      parameters: { v: '0.60 to 0.95 step 0.05 c' },
      variants: [
        { star: 'Barnard’s Star', d: '5.96 ly' },
        { star: 'Tau Ceti', d: '11.9 ly' },
        { star: 'Altair', d: '16.7 ly' },
      ],
      steps: [
        {
          text: 'Find the duration in Earth’s frame.',
          formulaId: 'average-speed',
          unknown: 't',
          result: 'Delta_t',
        },
        {
          text: 'The ship’s clock is present at both departure and arrival, so it reads the proper time.',
          formulaId: 'time-dilation',
          unknown: 'Delta_t_0',
        },
      ],
      answerUnit: 'yr',
      hintRules: { 'absolute-time': 'Delta_t', 'swapped-proper-time': 'Delta_t^2/Delta_t_0' },
    },
    {
      id: 'speed-from-length',
      prompt:
        'A probe was {L_0} long in the shipyard. As it flies nose first past a station, the station measures its length as {L}. How fast is it moving relative to the station?',
      parameters: { L_0: '80.0 to 96.0 step 4.0 m', L: '40.0 to 68.0 step 4.0 m' },
      steps: [
        {
          text: 'The shipyard measured the proper length.',
          formulaId: 'length-contraction',
          unknown: 'v',
        },
      ],
      answerUnit: 'c',
      hintRules: { 'missing-square': 'speedOfLight*sqrt(1 - L/L_0)' },
    },
    {
      id: 'forward-fragment',
      prompt:
        'An unstable nucleus moves through a lab at {v}. It emits an electron straight ahead at {u_prime} in its own frame. How fast does the electron move in the lab?',
      parameters: { v: '0.320 to 0.680 step 0.040 c', u_prime: '0.450 to 0.850 step 0.050 c' },
      steps: [
        {
          text: 'Transform the electron’s velocity from the frame of the nucleus to the lab.',
          formulaId: 'relativistic-velocity-addition',
          unknown: 'u',
        },
      ],
      answerUnit: 'c',
      tolerancePct: 1,
      hintRules: {
        'galilean-addition': 'v + u_prime',
        'approach-for-recession': 'abs(u_prime - v)/(1 - v*u_prime/speedOfLight^2)',
      },
    },
    {
      id: 'therapy-proton',
      prompt:
        'A cancer clinic accelerates protons of mass {m} from rest to {v}. How much kinetic energy does each proton gain?',
      parameters: { m: '938 MeV/c^2', v: '0.550 to 0.610 step 0.005 c' },
      steps: [
        {
          text: 'Kinetic energy is the total energy less the rest energy.',
          formulaId: 'relativistic-kinetic-energy',
          unknown: 'E_k',
        },
      ],
      answerUnit: 'MeV',
      tolerancePct: 3,
      hintRules: {
        'newtonian-formula': 'm*v^2/2',
        'total-for-kinetic': 'E_k + m*speedOfLight^2',
        'gamma-in-half-mv-squared': 'm*v^2/(2*sqrt(1 - v^2/speedOfLight^2))',
      },
    },
    {
      id: 'two-beacons',
      prompt:
        'Beacons A and B are at rest {x} apart. In their frame, B flashes {t} after A. A ship flies from A toward B at {v}. In the ship’s frame, how long after A does B flash? Give three significant figures.',
      parameters: {
        x: '450 to 900 step 50 m',
        t: '3.50 to 6.00 step 0.50 us',
        v: '0.500 to 0.800 step 0.050 c',
      },
      steps: [
        {
          text: 'Put A’s flash at the origin of both frames, and transform the time of B’s flash.',
          formulaId: 'lorentz-transformation-time',
          unknown: 't_prime',
        },
      ],
      answerUnit: 'us',
      hintRules: {
        'dilation-only': 't/sqrt(1 - v^2/speedOfLight^2)',
        'approach-for-recession': '(t + v*x/speedOfLight^2)/sqrt(1 - v^2/speedOfLight^2)',
      },
    },
    {
      id: 'receding-jet',
      prompt:
        'A binary star fires a jet straight away from Earth at {v}. In its own frame, the jet glows in a spectral line at {lambda_s}. At what wavelength does a telescope record that line?',
      parameters: { v: '0.300 to 0.550 step 0.025 c', lambda_s: '434, 486, 656 nm' },
      steps: [
        {
          text: 'The growing distance and time dilation both lengthen the wave.',
          formulaId: 'relativistic-doppler-wavelength',
          unknown: 'lambda_o',
        },
      ],
      answerUnit: 'nm',
      hintRules: {
        'newtonian-formula': 'lambda_s*(1 + v/speedOfLight)',
        'approach-for-recession': 'lambda_s^2/lambda_o',
      },
    },
    {
      id: 'reactor-mass-loss',
      prompt:
        'A reactor core gives off heat at a steady {P} for {t}. By how much does the mass of the core fall?',
      parameters: { P: '2.4 to 3.8 step 0.2 GW', t: '300 to 540 step 30 d' },
      steps: [
        {
          text: 'Find the energy that leaves the core.',
          result: 'E_0',
          expression: 'P*t',
          kind: 'energyMagnitude',
        },
        {
          text: 'That energy came out of the core’s rest energy.',
          formulaId: 'rest-energy',
          unknown: 'm',
        },
      ],
      answerUnit: 'kg',
      hintRules: { 'half-in-rest-energy': '2*m' },
    },
    {
      id: 'oncoming-laser',
      prompt:
        'Two probes cross at a distant buoy, one heading toward you at $0.7c$ and the other away. As they cross, each sends you a laser pulse. Which pulse reaches you first?',
      answer: 'They arrive together',
      wrongChoices: {
        'galilean-addition': 'The pulse from the oncoming probe',
        'absolute-motion': 'It depends on who is really moving',
      },
      explanation:
        'Both pulses leave the same place at the same moment, and light moves at $c$ whatever its source does. The probes’ motion changes only the frequencies that you receive.',
    },
    {
      id: 'mutual-dilation',
      prompt:
        'Ana and Ben coast past each other at $0.8c$. Ana measures Ben’s clock to be running slow. What does Ben measure for Ana’s clock?',
      answer: 'It runs slow by the same factor',
      wrongChoices: {
        'absolute-motion': 'It runs fast by the same factor',
        'absolute-time': 'It keeps pace with his own clock',
      },
      explanation:
        'Neither frame is special, so each finds the other’s clock slow. There is no contradiction, because they disagree about which distant clock readings are simultaneous.',
    },
    {
      id: 'flying-cube',
      prompt:
        'A cube with 2 m edges flies past you parallel to one edge, so fast that $\\gamma = 2$. What length along the motion, width and height do you measure?',
      answer: '1 m × 2 m × 2 m',
      wrongChoices: {
        'contracts-everywhere': '1 m × 1 m × 1 m',
        'length-dilates': '4 m × 2 m × 2 m',
      },
      explanation:
        'Only the length along the motion contracts, to $L_0/\\gamma$. Lengths across the motion are the same in both frames.',
    },
    {
      id: 'train-doors',
      prompt:
        'The front and rear doors of a very fast train open at the same moment in the train’s frame. Which opens first in the platform’s frame?',
      answer: 'The rear door',
      wrongChoices: {
        'reversed-simultaneity': 'The front door',
        'absolute-time': 'They open together',
      },
      explanation:
        'Imagine that a flash from the middle triggers both doors. In the platform’s frame the rear door moves toward the light and the front door away from it, so the rear opens first.',
    },
  ],
};
