import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'harmonic-motion-physical-pendulums',
  misconceptions: {
    'frequency-as-omega': {
      title: 'Using hertz as radians per second',
      hint: 'The frequency counts cycles, while $\\omega$ counts radians. How many radians make a cycle?',
    },
    'stroke-as-amplitude': {
      title: 'Using the full travel as the amplitude',
      hint: 'The amplitude is measured from the middle of the motion. How much of the whole travel is that?',
    },
    'degree-mode': {
      title: 'Evaluating a phase in degrees',
      hint: 'What is the unit of $\\omega t$? Check the angle mode of your calculator.',
    },
    'sine-for-cosine': {
      title: 'Starting the motion at the wrong point',
      hint: 'Put $t = 0$ into your function. Does it give the position at release?',
    },
    'always-top-speed': {
      title: 'Using the top speed away from the center',
      hint: 'Away from equilibrium, part of the energy is potential. How much is left for the motion?',
    },
    'linear-in-displacement': {
      title: 'Scaling speed or energy linearly',
      hint: 'The potential energy goes as the square of the displacement. Start from conservation of energy.',
    },
    'mass-at-center': {
      title: 'Putting all the mass at its center',
      hint: 'The body turns about its own center as it swings, and that takes torque too. What is its whole moment of inertia about the pivot?',
    },
    'mass-at-end': {
      title: 'Treating a rod as a simple pendulum',
      hint: 'That would hold if all the mass were at the far end. Where is it really?',
    },
    'inertia-about-center': {
      title: 'Using the inertia about the wrong axis',
      hint: 'A moment of inertia belongs to an axis. Which axis does the period formula use: the pivot or the center of mass?',
    },
    'unsquared-period': {
      title: 'Forgetting the square root in a period',
      hint: 'The period grows only as the square root of the inertia. What does that mean for their ratios?',
    },
    'total-for-part': {
      title: 'Leaving the holder in the result',
      hint: 'The slower oscillation belongs to the platform and its load together. Which part are you asked for?',
    },
    'amplitude-sets-period': {
      title: 'Thinking a wider swing takes longer',
      hint: 'There is farther to go, but the restoring force is larger in the same proportion. Does the amplitude appear in $\\omega$?',
    },
    'fixed-top-speed': {
      title: 'Thinking amplitude changes nothing',
      hint: 'The glider now stores more energy at each end. Where is that energy as it passes the middle?',
    },
    'acceleration-follows-speed': {
      title: 'Thinking acceleration follows speed',
      hint: 'Acceleration follows the net force. Where is the body pushed back hardest?',
    },
    'constant-acceleration': {
      title: 'Assuming constant acceleration',
      hint: 'The restoring force changes with the displacement. Can the acceleration stay the same size?',
    },
    'mass-always-cancels': {
      title: 'Thinking added mass never matters',
      hint: 'Mass cancels only if it is scaled up everywhere alike. Does this change where the mass lies?',
    },
    'more-inertia-is-slower': {
      title: 'Counting added inertia but not torque',
      hint: 'The clay adds inertia as $r^2$, but it also adds restoring torque as $r$. How fast would it swing there on its own?',
    },
  },
  templates: [
    {
      id: 'jigsaw-blade',
      prompt:
        'A jigsaw blade moves in simple harmonic motion at {f}. It travels {s} from its highest point to its lowest. What is its top speed?',
      parameters: { f: '20 to 50 step 5 Hz', s: '18 to 26 step 2 mm' },
      steps: [
        {
          text: 'Each cycle is $2\\pi$ radians.',
          result: 'omega',
          expression: '2*pi*f',
          kind: 'angularFrequency',
        },
        {
          text: 'The amplitude is half of the travel.',
          formulaId: 'harmonic-max-speed',
          unknown: 'v_max',
          inputs: { A: 's/2' },
        },
      ],
      hintRules: { 'stroke-as-amplitude': '2*v_max', 'frequency-as-omega': 'f*s/2' },
    },
    {
      id: 'glider-position',
      prompt:
        'A {m} glider on a level air track is attached to a {k} spring. It is released from rest at $x$ = +{A}, measured from equilibrium. What is $x$, with its sign, {t} later?',
      parameters: {
        m: '0.250 to 0.450 step 0.050 kg',
        k: '6.00 to 9.00 step 0.50 N/m',
        A: '10.0 to 16.0 step 1.0 cm',
        t: '0.450 to 0.750 step 0.050 s',
      },
      constraints: ['x < -0.3*A'],
      steps: [
        {
          text: 'The spring and the mass set the angular frequency.',
          formulaId: 'spring-angular-frequency',
          unknown: 'omega',
        },
        {
          text: 'It starts at its greatest displacement, so the phase constant is zero.',
          formulaId: 'harmonic-position',
          unknown: 'x',
          inputs: { phi: '0' },
        },
      ],
      answerUnit: 'cm',
      hintRules: { 'degree-mode': 'A*cos(omega*t*pi/180)', 'sine-for-cosine': 'A*sin(omega*t)' },
    },
    {
      id: 'baby-bouncer',
      prompt:
        'A {m} baby bobs freely in a bouncer hung from a {k} spring, with an amplitude of {A}. How fast is she moving when she is {x} from equilibrium?',
      parameters: {
        m: '7.0 to 9.5 step 0.5 kg',
        k: '450 to 750 step 50 N/m',
        A: '6.0 to 8.0 step 0.5 cm',
        x: '3.5 to 5.0 step 0.5 cm',
      },
      steps: [
        {
          text: 'Gravity only shifts the equilibrium, so the usual angular frequency holds.',
          formulaId: 'spring-angular-frequency',
          unknown: 'omega',
        },
        {
          text: 'Energy conservation gives the speed at that displacement.',
          formulaId: 'harmonic-speed-at-position',
          unknown: 'v',
        },
      ],
      hintRules: { 'always-top-speed': 'omega*A', 'linear-in-displacement': 'omega*(A - x)' },
    },
    {
      id: 'shaker-table',
      prompt:
        'A test table shakes a circuit board in simple harmonic motion at {f}. What amplitude gives a peak acceleration of {a_max}?',
      parameters: { f: '15 to 45 step 5 Hz', a_max: '20 to 60 step 5 m/s^2' },
      steps: [
        {
          text: 'Each cycle is $2\\pi$ radians.',
          result: 'omega',
          expression: '2*pi*f',
          kind: 'angularFrequency',
        },
        {
          text: 'The acceleration peaks at the greatest displacement, and points the opposite way.',
          formulaId: 'harmonic-acceleration',
          unknown: 'x',
          inputs: { a: '-a_max' },
          result: 'A',
        },
      ],
      answerUnit: 'mm',
      hintRules: { 'frequency-as-omega': 'a_max/f^2', 'stroke-as-amplitude': '2*A' },
    },
    {
      id: 'hanging-pole',
      prompt:
        'A uniform {m} pole, {L} long, hangs from a hook at one end. What is the period of its small swings?',
      parameters: { m: '1.2 to 3.6 step 0.4 kg', L: '1.3 to 2.9 step 0.1 m' },
      steps: [
        {
          text: 'Find the moment of inertia about the end.',
          formulaId: 'rod-moment-of-inertia',
          unknown: 'I',
        },
        {
          text: 'The weight acts halfway along the pole.',
          formulaId: 'physical-pendulum-period',
          unknown: 'T',
          inputs: { d: 'L/2' },
        },
      ],
      hintRules: {
        'mass-at-end': '2*pi*sqrt(L/g)',
        'mass-at-center': '2*pi*sqrt(L/(2*g))',
        'inertia-about-center': 'T/2',
      },
    },
    {
      id: 'drilled-bar',
      prompt:
        'A uniform {m} bar, {L} long, swings on a pin through a hole {d} from its center. What is the period of its small swings?',
      parameters: {
        m: '0.60 to 1.20 step 0.10 kg',
        L: '0.80 to 1.20 step 0.10 m',
        d: '10 to 20 step 2 cm',
      },
      steps: [
        {
          text: 'Start with the moment of inertia about the center.',
          formulaId: 'rod-center-moment-of-inertia',
          unknown: 'I',
          result: 'I_cm',
        },
        { text: 'Shift it to the pin.', formulaId: 'parallel-axis-theorem', unknown: 'I' },
        {
          text: 'Compare that inertia with gravity’s restoring torque.',
          formulaId: 'physical-pendulum-period',
          unknown: 'T',
        },
      ],
      hintRules: {
        'mass-at-center': '2*pi*sqrt(d/g)',
        'inertia-about-center': '2*pi*sqrt(I_cm/(m*g*d))',
      },
    },
    {
      id: 'racket-inertia',
      prompt:
        'A {m} tennis racket hangs from a pivot in its handle, {d} from its center of mass. Its small swings have a period of {T}. What is its moment of inertia about the pivot?',
      parameters: {
        m: '300 to 340 step 10 g',
        d: '22.0 to 25.0 step 0.5 cm',
        T: '1.30 to 1.38 step 0.02 s',
      },
      steps: [
        {
          text: 'Solve the period of a physical pendulum for the moment of inertia.',
          formulaId: 'physical-pendulum-period',
          unknown: 'I',
        },
      ],
      hintRules: { 'mass-at-center': 'm*d^2', 'inertia-about-center': 'I + m*d^2' },
    },
    {
      id: 'torsion-platform',
      prompt:
        'A platform with a moment of inertia of {I_0} hangs from a wire and twists with a period of {T_0}. With a small satellite centered on it, the period is {T}. What is the satellite’s moment of inertia about the wire?',
      parameters: {
        I_0: '0.0200 to 0.0400 step 0.0050 kg*m^2',
        T_0: '2.00 to 2.40 step 0.10 s',
        T: '3.10 to 3.90 step 0.10 s',
      },
      steps: [
        {
          text: 'The empty platform calibrates the wire.',
          formulaId: 'torsion-pendulum-period',
          unknown: 'kappa',
          inputs: { I: 'I_0', T: 'T_0' },
        },
        {
          text: 'The longer period gives the combined moment of inertia.',
          formulaId: 'torsion-pendulum-period',
          unknown: 'I',
        },
        {
          text: 'Take away the platform’s share.',
          result: 'I_s',
          expression: 'I - I_0',
          kind: 'momentOfInertia',
        },
      ],
      hintRules: { 'total-for-part': 'I', 'unsquared-period': 'I_0*(T/T_0 - 1)' },
    },
    {
      id: 'doubled-amplitude',
      prompt:
        'A glider oscillates on an ideal spring. You restart it with twice the amplitude. What happens to its period and its top speed?',
      answer: 'Only the top speed doubles',
      wrongChoices: {
        'amplitude-sets-period': 'Only the period doubles',
        'fixed-top-speed': 'Neither one of them changes',
      },
      explanation:
        'The angular frequency $\\sqrt{k/m}$ does not involve the amplitude. The glider covers twice the distance in the same time, so $v_\\text{max} = \\omega A$ doubles.',
    },
    {
      id: 'greatest-acceleration',
      prompt:
        'The tip of a tuning fork moves in simple harmonic motion. Where is its acceleration largest in size?',
      answer: 'At the ends, where it stops',
      wrongChoices: {
        'acceleration-follows-speed': 'In the middle, where it is fastest',
        'constant-acceleration': 'It is equally large everywhere',
      },
      explanation:
        'Since $a = -\\omega^2x$, the acceleration peaks where the displacement does. In the middle the speed is greatest, but the net force is zero.',
    },
    {
      id: 'energy-at-half-amplitude',
      prompt:
        'A cart on a level spring passes the point halfway between equilibrium and the end of its motion. What share of its energy is kinetic?',
      answer: '75%',
      wrongChoices: { 'linear-in-displacement': '50%', 'always-top-speed': '100%' },
      explanation:
        'The potential energy goes as $x^2$, so at half the amplitude it is a quarter of the total. The other three quarters are kinetic.',
    },
    {
      id: 'clay-on-stick',
      prompt:
        'A meter stick swings from one end. You press a small, heavy lump of clay onto its midpoint. What happens to the period?',
      answer: 'It gets shorter',
      wrongChoices: {
        'more-inertia-is-slower': 'It gets longer',
        'mass-always-cancels': 'It stays the same',
      },
      explanation:
        'The stick alone swings like a simple pendulum 0.67 m long, and the clay alone like one 0.50 m long. Together they take a period between the two.',
    },
  ],
};
