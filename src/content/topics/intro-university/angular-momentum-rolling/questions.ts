import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'angular-momentum-rolling',
  misconceptions: {
    'energy-conserved': {
      title: 'Conserving energy when the inertia changes',
      hint: 'Muscles can do work, and sticking makes heat. With no outside torque, which quantity is sure to stay the same?',
    },
    'inverted-ratio': {
      title: 'Thinking less inertia means less motion',
      hint: 'The product $I\\omega$ stays fixed. What does $\\omega$ do when $I$ shrinks, and what does that do to $\\omega^2$?',
    },
    'left-out-rider': {
      title: 'Leaving the rider out of the inertia',
      hint: 'After the jump, more than the platform is turning. What does a mass at the rim add?',
    },
    'rpm-as-radians': {
      title: 'Leaving a spin rate in rpm',
      hint: 'Angular momentum in SI units needs radians per second. Convert the spin rate first.',
    },
    'wrong-shape': {
      title: 'Using the wrong shape factor',
      hint: 'Only a hoop has all of its mass at the full radius. How is the mass spread in this body?',
    },
    'ignored-spin': {
      title: 'Treating rolling as sliding',
      hint: 'A rolling body turns as well as travels, and both motions hold energy. What sets the share of each?',
    },
    'spin-only': {
      title: 'Counting only the spin of a rolling body',
      hint: 'The center of mass is moving too. Add the energy of that motion.',
    },
    'wheel-radius-as-arm': {
      title: 'Using the wrong lever arm for gravity',
      hint: 'Gravity’s torque is taken about the point of support. How far from that point does the weight act?',
    },
    'total-as-factor': {
      title: 'Stopping at one plus the shape factor',
      hint: 'The ratio of $g\\sin\\theta$ to the acceleration counts both travel and spin. Which part belongs to the spin alone?',
    },
    'heavier-is-faster': {
      title: 'Thinking heavier things roll faster',
      hint: 'More mass means more pull, but also more inertia, both for travel and for spin. Does the mass survive in the result?',
    },
    'smaller-is-faster': {
      title: 'Thinking a smaller inertia always wins',
      hint: 'A small body has less moment of inertia, but it must spin faster to keep up. Compare $I$ with $MR^2$.',
    },
    'all-points-same-speed': {
      title: 'Giving a whole wheel the axle’s velocity',
      hint: 'Each point has the axle’s velocity plus a velocity around the axle. Which way does the second one point at the bottom?',
    },
    'axle-frame': {
      title: 'Measuring from the axle, not the road',
      hint: 'That is what the rider sees. What must you add to get the velocity relative to the road?',
    },
    'needs-circular-path': {
      title: 'Thinking angular momentum needs a circle',
      hint: 'Watch the line from the post to the skater. Does it turn as she goes by?',
    },
    'distance-alone': {
      title: 'Ignoring the angle in angular momentum',
      hint: 'The distance changes, but so does the angle. What is $r\\sin\\theta$ in this picture, and is there any torque?',
    },
  },
  templates: [
    {
      id: 'tucked-somersault',
      prompt:
        'A trampolinist leaves the bed stretched out and turning at {omega_1}, with a moment of inertia of {I_1}. A tuck reduces that to {I_2}. How fast does she turn in the tuck?',
      parameters: {
        omega_1: '0.45 to 0.75 step 0.05 rev/s',
        I_1: '10 to 14 step 1 kg*m^2',
        I_2: '3.2 to 4.4 step 0.2 kg*m^2',
      },
      steps: [
        {
          text: 'In the air, nothing exerts a torque about her center of mass.',
          formulaId: 'angular-momentum-conservation',
          unknown: 'omega_2',
        },
      ],
      answerUnit: 'rev/s',
      hintRules: {
        'energy-conserved': 'omega_1*sqrt(I_1/I_2)',
        'inverted-ratio': 'omega_1*I_2/I_1',
      },
    },
    {
      id: 'jump-on-platform',
      prompt:
        'A {m} child runs at {v} along a tangent to a resting merry-go-round and jumps onto its rim, {r} from the axis. The ride turns freely, and its own moment of inertia is {I_0}. What is its angular velocity afterward?',
      parameters: {
        m: '24 to 42 step 2 kg',
        v: '2.5 to 4.5 step 0.5 m/s',
        r: '1.2 to 1.6 step 0.1 m',
        I_0: '120 to 220 step 20 kg*m^2',
      },
      steps: [
        {
          text: 'The running child has angular momentum about the axle.',
          formulaId: 'particle-angular-momentum',
          unknown: 'L',
          inputs: { theta: '90 deg' },
        },
        {
          text: 'On the rim, the child adds to the moment of inertia.',
          result: 'I',
          expression: 'I_0 + m*r^2',
          kind: 'momentOfInertia',
        },
        {
          text: 'The axle exerts no torque, so the angular momentum is unchanged.',
          formulaId: 'angular-momentum',
          unknown: 'omega',
        },
      ],
      hintRules: { 'left-out-rider': 'L/I_0', 'energy-conserved': 'v*sqrt(m/I)' },
    },
    {
      id: 'grinding-wheel',
      prompt:
        'A grinding wheel is a uniform {M} disk of radius {R}. Switched off at {omega}, it coasts to rest in {t}. How large is the average friction torque?',
      parameters: {
        M: '1.4 to 2.2 step 0.2 kg',
        R: '9.0, 9.5, 10 cm',
        omega: '2800 to 3600 step 200 rpm',
        t: '35 to 85 step 5 s',
      },
      steps: [
        {
          text: 'Find the disk’s moment of inertia.',
          formulaId: 'disk-moment-of-inertia',
          unknown: 'I',
        },
        {
          text: 'Find its angular momentum, with the spin in radians per second.',
          formulaId: 'angular-momentum',
          unknown: 'L',
        },
        {
          text: 'Friction removes all of it.',
          formulaId: 'angular-impulse',
          unknown: 'tau',
          inputs: { Delta_L: 'L' },
        },
      ],
      hintRules: { 'wrong-shape': '2*tau', 'rpm-as-radians': 'tau*60/(2*pi)' },
    },
    {
      id: 'bowling-ball-energy',
      prompt:
        'A {M} bowling ball rolls without slipping at {v}. Treating it as a uniform solid sphere, what is its total kinetic energy?',
      parameters: { M: '4.5 to 7.2 step 0.3 kg', v: '4.5 to 7.5 step 0.5 m/s' },
      steps: [
        {
          text: 'A solid sphere has $k = 2/5$, so its spin adds 40% to the energy of travel.',
          formulaId: 'rolling-kinetic-energy',
          unknown: 'E_k',
          inputs: { k: '2/5' },
        },
      ],
      hintRules: { 'ignored-spin': 'M*v^2/2', 'spin-only': 'M*v^2/5', 'wrong-shape': 'M*v^2' },
    },
    {
      id: 'runaway-log',
      prompt:
        'A round log, a uniform solid cylinder, rolls from rest down a sawmill ramp that drops {h}. It does not slip. How fast is it moving at the bottom?',
      parameters: { h: '1.1 to 2.9 step 0.1 m' },
      steps: [
        {
          text: 'The potential energy is shared between travel and spin, with $k = 1/2$.',
          formulaId: 'rolling-speed',
          unknown: 'v',
          inputs: { k: '1/2' },
        },
      ],
      hintRules: {
        'ignored-spin': 'sqrt(2*g*h)',
        'wrong-shape': 'sqrt(g*h)',
        'spin-only': 'sqrt(4*g*h)',
      },
    },
    {
      id: 'basketball-up-driveway',
      prompt:
        'A basketball, a thin shell with $I = \\tfrac23 MR^2$, rolls at {v} toward a sloping driveway. If it never slips and loses no energy, what height does it gain before it stops?',
      parameters: { v: '2.0 to 4.6 step 0.2 m/s' },
      steps: [
        {
          text: 'This is a roll downhill in reverse: both travel and spin turn into height.',
          formulaId: 'rolling-speed',
          unknown: 'h',
          inputs: { k: '2/3' },
        },
      ],
      hintRules: { 'ignored-spin': 'v^2/(2*g)', 'spin-only': 'v^2/(3*g)' },
    },
    {
      id: 'sealed-roller',
      prompt:
        'A sealed roller rolls without slipping down a {theta} ramp. A motion sensor measures its acceleration as {a}. What is its shape factor $k = I/(MR^2)$?',
      parameters: {},
      variants: [
        { theta: '10.0 deg', a: '0.900 to 1.100 step 0.020 m/s^2' },
        { theta: '14.0 deg', a: '1.24 to 1.56 step 0.04 m/s^2' },
        { theta: '18.0 deg', a: '1.60 to 2.00 step 0.04 m/s^2' },
      ],
      steps: [
        {
          text: 'Rolling reduces the acceleration from $g\\sin\\theta$ by a factor $1 + k$.',
          formulaId: 'rolling-acceleration',
          unknown: 'k',
        },
      ],
      hintRules: { 'total-as-factor': 'k + 1' },
    },
    {
      id: 'hanging-wheel',
      prompt:
        'A {M} bicycle wheel, a hoop of radius {R}, spins at {omega} with its light axle level. The axle rests on a pivot {r} from the wheel’s center. At what angular speed does the axle precess?',
      parameters: {
        M: '1.6 to 2.6 step 0.2 kg',
        R: '29 to 34 step 1 cm',
        omega: '240 to 420 step 20 rpm',
        r: '6.0 to 9.5 step 0.5 cm',
      },
      steps: [
        {
          text: 'A hoop has all its mass at the rim.',
          formulaId: 'moment-of-inertia',
          unknown: 'I',
          inputs: { k: '1' },
        },
        {
          text: 'The precession rate is gravity’s torque divided by the spin angular momentum.',
          formulaId: 'gyroscope-precession',
          unknown: 'Omega',
        },
      ],
      diagramId: 'angular-momentum-rolling/gyroscope',
      hintRules: {
        'rpm-as-radians': 'Omega*2*pi/60',
        'wheel-radius-as-arm': 'Omega*R/r',
        'wrong-shape': '2*Omega',
      },
    },
    {
      id: 'skater-energy',
      prompt:
        'A spinning skater pulls in his arms and halves his moment of inertia. What happens to his rotational kinetic energy?',
      answer: 'It doubles',
      wrongChoices: { 'energy-conserved': 'It stays the same', 'inverted-ratio': 'It halves' },
      explanation:
        'The energy is $L^2/(2I)$ and $L$ is fixed, so it doubles. The extra comes from the work that his muscles do pulling his arms inward.',
    },
    {
      id: 'marble-and-shot',
      prompt:
        'A glass marble and a large iron ball, both solid and uniform, roll from rest down the same ramp without slipping. Which arrives first?',
      answer: 'Neither, as they have the same shape',
      wrongChoices: {
        'heavier-is-faster': 'The iron ball, as it weighs far more',
        'smaller-is-faster': 'The marble, as it is far easier to spin',
      },
      explanation:
        'Mass and radius both cancel from $a = g\\sin\\theta/(1 + k)$. Every uniform solid sphere has $k = 2/5$, so they tie.',
    },
    {
      id: 'bottom-of-tire',
      prompt:
        'A bicycle rolls along at 6 m/s without skidding. Relative to the road, what is the velocity of the piece of tire at the very bottom?',
      answer: 'Zero',
      wrongChoices: { 'all-points-same-speed': '6 m/s forward', 'axle-frame': '6 m/s backward' },
      explanation:
        'The axle carries it forward at $v$, and the spin carries it backward at $R\\omega$. Without slipping these are equal, so it is at rest for an instant.',
    },
    {
      id: 'gliding-past-post',
      prompt:
        'A skater glides in a straight line at constant speed, passing 2 m from a post. What is true of her angular momentum about the post?',
      answer: 'It is constant, and not zero',
      wrongChoices: {
        'needs-circular-path': 'It is zero all along her path',
        'distance-alone': 'It is smallest as she passes it',
      },
      explanation:
        'In $L = mvr\\sin\\theta$, the product $r\\sin\\theta$ is always 2 m. No torque acts on her, so her angular momentum cannot change.',
    },
  ],
};
