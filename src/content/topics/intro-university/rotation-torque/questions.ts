import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'rotation-torque',
  misconceptions: {
    'rpm-as-radians': {
      title: 'Leaving a spin rate in rpm',
      hint: 'The rotational formulas need radians per second. How many radians make a revolution, and how many seconds a minute?',
    },
    'missing-two-pi': {
      title: 'Confusing revolutions with radians',
      hint: 'A revolution and a radian are different amounts of turning. Which one does the formula use?',
    },
    'constant-spin': {
      title: 'Treating a changing spin as constant',
      hint: 'The spin rate changes steadily the whole time. What is its average value?',
    },
    'ignored-angle': {
      title: 'Using the whole force for a torque',
      hint: 'Part of this force points along the arm and turns nothing. Which part is left?',
    },
    'swapped-components': {
      title: 'Using the force along the arm',
      hint: 'A force along the arm, at an angle of zero, gives no torque. Which function of the angle behaves like that?',
    },
    'diameter-as-radius': {
      title: 'Using a diameter as the radius',
      hint: 'The arm is measured from the axis. How far from the axis is the rim?',
    },
    'ignored-friction': {
      title: 'Using one torque instead of the net torque',
      hint: 'Two torques act here. Only their sum, with signs, changes the spin.',
    },
    'friction-direction': {
      title: 'Adding a torque that opposes',
      hint: 'Choose a positive sense of rotation. Does friction act with the motor or against it?',
    },
    'missing-half': {
      title: 'Dropping the half in the energy',
      hint: 'Rotational energy is the sum of the ordinary kinetic energies of all the pieces. Which factor does each of those carry?',
    },
    'tension-as-weight': {
      title: 'Taking the tension as the weight',
      hint: 'If the rope pulled up with the full weight, the bucket would not accelerate. Write Newton’s law for the bucket and for the drum separately.',
    },
    'ignored-inertia': {
      title: 'Ignoring the moment of inertia',
      hint: 'Spinning something up takes torque, and how much depends on where its mass lies. Where does that enter your reasoning?',
    },
    'linear-in-radius': {
      title: 'Not squaring the distance in an inertia',
      hint: 'Mass farther out needs more force to keep up, and that force acts at a longer arm. How many times does the distance count?',
    },
    'same-speed': {
      title: 'Giving all points the same speed',
      hint: 'Both riders finish a lap in the same time. Are their laps equally long?',
    },
    'spin-grows-outward': {
      title: 'Thinking the rim turns through more angle',
      hint: 'Imagine a line painted from the center through both riders. Does it stay straight as the platform turns?',
    },
    'torque-sustains-spin': {
      title: 'Thinking steady spin needs a net torque',
      hint: 'Net torque sets the angular acceleration, not the angular velocity. Is the spin changing?',
    },
    'force-alone': {
      title: 'Judging a torque by the force alone',
      hint: 'The largest force need not turn best. Where does each one act, and in which direction?',
    },
  },
  templates: [
    {
      id: 'centrifuge-start',
      prompt:
        'A lab centrifuge speeds up steadily from rest to {omega} in {t}. What is the tangential acceleration of a sample {r} from the axis?',
      parameters: {
        omega: '2400 to 4800 step 200 rpm',
        t: '12 to 28 step 2 s',
        r: '8.0 to 14.0 step 0.5 cm',
      },
      steps: [
        {
          text: 'Find the angular acceleration, with the spin in radians per second.',
          formulaId: 'angular-acceleration',
          unknown: 'alpha',
          inputs: { omega_0: '0' },
        },
        {
          text: 'The acceleration along the path grows with the distance from the axis.',
          formulaId: 'tangential-acceleration',
          unknown: 'a_t',
        },
      ],
      hintRules: { 'rpm-as-radians': 'a_t*60/(2*pi)', 'missing-two-pi': 'a_t/(2*pi)' },
    },
    {
      id: 'washer-spin-down',
      prompt:
        'A washing machine’s drum slows steadily from {omega_0} to rest in {t}. How many revolutions does it make meanwhile?',
      parameters: { omega_0: '800 to 1400 step 100 rpm', t: '18 to 42 step 4 s' },
      steps: [
        {
          text: 'The drum is slowing, so its angular acceleration is negative.',
          formulaId: 'angular-acceleration',
          unknown: 'alpha',
          inputs: { omega: '0' },
        },
        {
          text: 'Find the angle turned. One revolution is $2\\pi$ radians.',
          formulaId: 'angular-displacement',
          unknown: 'theta',
        },
      ],
      answerUnit: 'rev',
      hintRules: { 'constant-spin': 'omega_0*t', 'missing-two-pi': '2*pi*theta' },
    },
    {
      id: 'bicycle-crank',
      prompt:
        'A cyclist pushes straight down on a pedal with {F}. The {r} crank has turned {phi} past its highest position. How large is the torque about the crank’s axle?',
      parameters: { F: '240 to 560 step 20 N', r: '165, 170, 175 mm', phi: '20 to 38 step 2 deg' },
      steps: [
        {
          text: 'The line of the force is vertical, so it meets the crank at the angle turned.',
          formulaId: 'torque',
          unknown: 'tau',
          inputs: { theta: 'phi' },
        },
      ],
      hintRules: { 'ignored-angle': 'r*F', 'swapped-components': 'r*F*cos(phi)' },
    },
    {
      id: 'potters-wheel',
      prompt:
        'A motor applies {tau_m} to a potter’s wheel with a moment of inertia of {I}, against a friction torque of {tau_f}. How long does the wheel take to reach {omega} from rest?',
      parameters: {
        tau_m: '3.0 to 5.0 step 0.2 N*m',
        I: '0.35 to 0.75 step 0.05 kg*m^2',
        tau_f: '0.60 to 0.95 step 0.05 N*m',
        omega: '140 to 240 step 20 rpm',
      },
      steps: [
        {
          text: 'Friction opposes the motor.',
          result: 'tau',
          expression: 'tau_m - tau_f',
          kind: 'torque',
        },
        {
          text: 'The net torque sets the angular acceleration.',
          formulaId: 'rotational-second-law',
          unknown: 'alpha',
        },
        {
          text: 'The spin grows steadily from rest.',
          formulaId: 'angular-acceleration',
          unknown: 't',
          inputs: { omega_0: '0' },
        },
      ],
      hintRules: {
        'ignored-friction': 'I*omega/tau_m',
        'friction-direction': 'I*omega/(tau_m + tau_f)',
        'rpm-as-radians': 't*60/(2*pi)',
      },
    },
    {
      id: 'measured-inertia',
      prompt:
        'A cord is wound around a hub of diameter {d} on a freely turning platform. Pulling it with a steady {F} gives the platform an angular acceleration of {alpha}. What is the moment of inertia of the platform with its hub?',
      parameters: {
        d: '4.0 to 9.0 step 0.5 cm',
        F: '3.0 to 8.0 step 0.5 N',
        alpha: '1.2 to 3.6 step 0.2 rad/s^2',
      },
      steps: [
        {
          text: 'The cord leaves the hub at right angles to its radius.',
          formulaId: 'torque',
          unknown: 'tau',
          inputs: { r: 'd/2', theta: '90 deg' },
        },
        {
          text: 'The moment of inertia is the torque per unit of angular acceleration.',
          formulaId: 'rotational-second-law',
          unknown: 'I',
        },
      ],
      hintRules: { 'diameter-as-radius': '2*I' },
    },
    {
      id: 'turbine-shaft',
      prompt:
        'A wind turbine’s rotor delivers {P} while turning at only {omega}. What torque does its shaft carry?',
      parameters: { P: '1.5 to 3.5 step 0.1 MW', omega: '11 to 17 step 1 rpm' },
      steps: [
        {
          text: 'Power is torque times angular velocity, in radians per second.',
          formulaId: 'rotational-power',
          unknown: 'tau',
        },
      ],
      answerUnit: 'kN*m',
      hintRules: { 'rpm-as-radians': 'tau*2*pi/60', 'missing-two-pi': '2*pi*tau' },
    },
    {
      id: 'backup-flywheel',
      prompt:
        'A hospital’s backup flywheel has a moment of inertia of {I} and spins at {omega}. If all its energy could be used, for how long could it supply {P}?',
      parameters: {
        I: '12 to 24 step 2 kg*m^2',
        omega: '6000 to 8000 step 250 rpm',
        P: '150 to 300 step 25 kW',
      },
      steps: [
        {
          text: 'Find the stored energy, with the spin in radians per second.',
          formulaId: 'rotational-kinetic-energy',
          unknown: 'E_rot',
        },
        {
          text: 'Divide the energy by the rate at which it is used.',
          result: 't',
          expression: 'E_rot/P',
          kind: 'time',
        },
      ],
      hintRules: {
        'missing-half': '2*t',
        'rpm-as-radians': 't*(60/(2*pi))^2',
        'missing-two-pi': 't/(2*pi)^2',
      },
    },
    {
      id: 'runaway-bucket',
      prompt:
        'A {m} bucket of mortar hangs from a light rope wound on a hoist drum of radius {r} and moment of inertia {I}. The brake fails and the drum turns freely. What is the bucket’s downward acceleration?',
      parameters: {
        m: '12 to 24 step 2 kg',
        r: '10 to 15 step 1 cm',
        I: '0.12 to 0.30 step 0.02 kg*m^2',
      },
      steps: [
        {
          text: 'From $rT = I\\alpha$ and $a = r\\alpha$, the tension is $a$ times an effective mass of the drum.',
          result: 'm_eff',
          expression: 'I/r^2',
          kind: 'mass',
        },
        { text: 'The bucket’s weight drives both bodies.', formulaId: 'weight', unknown: 'W' },
        {
          text: 'Put that tension into $mg - T = ma$ and solve.',
          result: 'a',
          expression: 'W/(m + m_eff)',
          kind: 'accelerationMagnitude',
        },
      ],
      hintRules: { 'tension-as-weight': 'W/m_eff', 'ignored-inertia': 'g' },
    },
    {
      id: 'carousel-riders',
      prompt:
        'On a turning carousel, Ana sits twice as far from the axis as Ben. How does her motion compare with his?',
      answer: 'Same angular velocity, twice the speed',
      wrongChoices: {
        'same-speed': 'Half the angular velocity, the same speed',
        'spin-grows-outward': 'Twice the angular velocity, twice the speed',
      },
      explanation:
        'Every point of a rigid body turns through the same angle in the same time. The speed is $r\\omega$, so it doubles with the radius.',
    },
    {
      id: 'sliding-weights',
      prompt:
        'Two small weights sit on a light rod that turns about its center. You slide each one three times as far out and apply the same torque. What happens to the angular acceleration?',
      answer: 'It falls to a ninth',
      wrongChoices: {
        'linear-in-radius': 'It falls to a third',
        'ignored-inertia': 'It stays as it was before',
      },
      explanation:
        'Each weight contributes $mr^2$, so the moment of inertia grows ninefold. With the same torque, $\\alpha = \\tau/I$ is a ninth as large.',
    },
    {
      id: 'steady-fan',
      prompt:
        'A ceiling fan turns at a steady rate, with its motor working against the drag of the air. What is the net torque on the blades?',
      answer: 'Zero, as the two torques cancel',
      wrongChoices: {
        'torque-sustains-spin': 'Slightly forward, to keep them turning',
        'ignored-friction': 'Equal to the torque from the motor',
      },
      explanation:
        'A steady spin means $\\alpha = 0$, so the net torque is zero. The motor’s torque exactly balances that of the drag.',
    },
    {
      id: 'stubborn-bolt',
      prompt:
        'You can pull on a wrench at different distances from the bolt. Which pull gives the largest torque?',
      answer: '50 N at 40 cm, at 90° to the handle',
      wrongChoices: {
        'force-alone': '120 N at 15 cm, at 90° to the handle',
        'ignored-angle': '80 N at 40 cm, at 30° to the handle',
      },
      explanation:
        'Using $rF\\sin\\theta$, the 50 N pull gives 20 N·m, the 120 N pull 18 N·m and the slanted 80 N pull only 16 N·m.',
    },
  ],
};
