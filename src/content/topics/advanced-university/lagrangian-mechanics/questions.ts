import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'lagrangian-mechanics',
  misconceptions: {
    'sum-of-energies': {
      title: 'Taking the Lagrangian as the total energy',
      hint: 'The sum of the two energies is the conserved one. How does the Lagrangian combine them?',
    },
    'wrong-height': {
      title: 'Measuring the height from the wrong level',
      hint: '$\\ell\\cos\\theta$ is how far the bob hangs below the pivot. How far has it risen from its lowest point?',
    },
    'small-angle': {
      title: 'Using the small-angle form at a large angle',
      hint: 'Differentiate the potential energy exactly. Is this angle small enough to replace its sine?',
    },
    'underived-potential': {
      title: 'Not differentiating the potential',
      hint: 'The potential energy contains $\\cos\\theta$, but the equation of motion contains its derivative.',
    },
    'radius-not-squared': {
      title: 'Conserving speed, not angular momentum',
      hint: 'Work out $\\partial L/\\partial\\dot\\theta$. Which power of $r$ does the conserved quantity contain?',
    },
    'constant-velocity': {
      title: 'Holding a cyclic coordinate’s rate constant',
      hint: 'A coordinate missing from $L$ has a constant canonical momentum. That momentum can contain other coordinates that change.',
    },
    'angle-from-horizontal': {
      title: 'Measuring the angle from the horizontal',
      hint: 'With $\\theta$ measured from the bottom, the distance from the axis is $R\\sin\\theta$. Which function is left once $\\sin\\theta$ cancels?',
    },
    'massless-pulley': {
      title: 'Leaving out the pulley’s kinetic energy',
      hint: 'The pulley turns at $\\dot x/R$, so it has kinetic energy too. Add that term to $T$.',
    },
    'one-mass-moves': {
      title: 'Counting the inertia of only one mass',
      hint: 'The rope makes both masses move at the same speed. Both belong in the kinetic energy.',
    },
    'missing-half': {
      title: 'Dropping the half in an energy',
      hint: 'With $V = 0$, the Lagrangian is just the kinetic energy. Did you keep its numerical factor?',
    },
    'radial-only': {
      title: 'Leaving out the sideways motion',
      hint: 'The rod carries the bead around as well as letting it slide. What speed does the rotation give it?',
    },
    'added-speeds': {
      title: 'Adding perpendicular speeds directly',
      hint: 'The radial and tangential velocities are at right angles. How do such components combine?',
    },
    'difference-for-hamiltonian': {
      title: 'Subtracting the energies in the Hamiltonian',
      hint: 'Work out $H = p\\dot x - L$. What sign does the potential energy end up with?',
    },
    'ignored-potential': {
      title: 'Leaving out the potential energy',
      hint: 'The spring is stretched at this point, so it holds part of the energy.',
    },
    'ignored-constraints': {
      title: 'Not counting every constraint',
      hint: 'Each rigid rod fixes one distance, and so removes one independent coordinate.',
    },
    'linked-as-one': {
      title: 'Treating linked bodies as one coordinate',
      hint: 'Hold the upper rod still. Can anything still move?',
    },
    'wrong-symmetry': {
      title: 'Matching a symmetry to the wrong momentum',
      hint: 'The conserved momentum belongs to the coordinate that is missing from $L$. Which one is that?',
    },
    'first-order-action': {
      title: 'Expecting the action to change linearly',
      hint: 'The action is stationary on the true path. What does that say about the first term of its Taylor series?',
    },
    'stationary-as-constant': {
      title: 'Reading stationary as constant',
      hint: 'The floor of a valley is level, but the valley is not flat. Stationary refers only to the first order.',
    },
    'energy-sets-force': {
      title: 'Thinking more potential means more force',
      hint: 'The restoring force comes from the slope of $V$, not from its value. Has the slope changed?',
    },
    'absolute-potential': {
      title: 'Thinking the zero of potential matters',
      hint: 'The Euler–Lagrange equation contains only derivatives of $L$. What do they do to a constant?',
    },
  },
  templates: [
    {
      id: 'swing-lagrangian',
      prompt:
        'A {m} child on a swing with {ell} chains passes {theta} from the vertical at {theta_dot}. Treat her as a point mass, with $V = 0$ at the lowest point. What is the value of the Lagrangian?',
      parameters: {
        m: '22 to 38 step 2 kg',
        ell: '2.0 to 3.0 step 0.2 m',
        theta: '15 to 25 step 5 deg',
        theta_dot: '1.2 to 1.6 step 0.1 rad/s',
      },
      steps: [
        {
          text: 'Subtract the potential energy from the kinetic energy.',
          formulaId: 'pendulum-lagrangian',
          unknown: 'L',
        },
      ],
      hintRules: {
        'sum-of-energies': 'L + 2*m*g*ell*(1 - cos(theta))',
        'wrong-height': 'm*ell^2*theta_dot^2/2 - m*g*ell*cos(theta)',
      },
    },
    {
      id: 'impact-hammer',
      prompt:
        'An impact tester has a compact hammer on a light {ell} arm. It is released {theta} from the downward vertical. Taking that side as positive, what is its angular acceleration at release?',
      diagramId: 'lagrangian-mechanics/coordinate',
      parameters: { ell: '0.60 to 0.95 step 0.05 m', theta: '50 to 70 step 5 deg' },
      steps: [
        {
          text: 'The Euler–Lagrange equation for $\\theta$ holds at any angle.',
          formulaId: 'pendulum-equation-of-motion',
          unknown: 'theta_ddot',
        },
      ],
      hintRules: { 'small-angle': '-g*theta/ell', 'underived-potential': '-g*cos(theta)/ell' },
    },
    {
      id: 'puck-drawn-in',
      prompt:
        'A {m} puck circles on an air table at {omega_1}, held at a radius of {r_1} by a string through a hole. The string is drawn in until the radius is {r_2}. What is the new angular velocity?',
      parameters: {
        m: '0.12 to 0.20 step 0.02 kg',
        omega_1: '2.0 to 4.0 step 0.5 rad/s',
        r_1: '50 to 70 step 5 cm',
        r_2: '20 to 35 step 5 cm',
      },
      constraints: ['theta_dot < 20'],
      steps: [
        {
          text: '$L$ does not contain $\\theta$, so its canonical momentum is conserved.',
          formulaId: 'pendulum-canonical-momentum',
          unknown: 'p_theta',
          inputs: { r: 'r_1', theta_dot: 'omega_1' },
        },
        {
          text: 'The same momentum applies at the smaller radius.',
          formulaId: 'pendulum-canonical-momentum',
          unknown: 'theta_dot',
          inputs: { r: 'r_2' },
        },
      ],
      hintRules: { 'radius-not-squared': 'omega_1*r_1/r_2', 'constant-velocity': 'omega_1' },
    },
    {
      id: 'hoop-speed-switch',
      prompt:
        'In a speed switch, a bead slides freely on a hoop of radius {R} that spins about its vertical diameter. The bead touches a contact when it rides {theta} up from the bottom. At what angular speed does that happen?',
      parameters: { R: '4.0 to 9.0 step 0.5 cm', theta: '55 to 75 step 5 deg' },
      steps: [
        {
          text: 'The bead rides at the angle where $\\partial L/\\partial\\theta = 0$.',
          formulaId: 'rotating-hoop-equilibrium',
          unknown: 'omega',
        },
      ],
      hintRules: { 'angle-from-horizontal': 'sqrt(g/(R*sin(theta)))' },
    },
    {
      id: 'stage-counterweight',
      prompt:
        'A {m_1} counterweight lifts {m_2} of stage scenery by a light rope over a pulley of radius {R} and moment of inertia {I}. The rope does not slip. What is the size of the acceleration when the brake is released?',
      parameters: {
        m_1: '32 to 40 step 2 kg',
        m_2: '20 to 28 step 2 kg',
        R: '20 to 24 step 2 cm',
        I: '0.45 to 0.70 step 0.05 kg*m^2',
      },
      steps: [
        {
          text: 'One coordinate moves both masses and the pulley, so all three add to the inertia.',
          formulaId: 'massive-pulley-acceleration',
          unknown: 'a',
        },
      ],
      hintRules: {
        'massless-pulley': '(m_1 - m_2)*g/(m_1 + m_2)',
        'one-mass-moves': '(m_1 - m_2)*g/(m_1 + I/R^2)',
      },
    },
    {
      id: 'glider-action',
      prompt:
        'A {m} glider coasts along a level air track, covering the {d} between two light gates in {t}. Taking $V = 0$, what is the action of its path between the gates?',
      parameters: {
        m: '180 to 420 step 20 g',
        d: '1.2 to 1.8 step 0.1 m',
        t: '1.5 to 3.5 step 0.5 s',
      },
      steps: [
        {
          text: 'The true path has constant speed, so the action is the kinetic energy times the time.',
          formulaId: 'free-particle-action',
          unknown: 'S',
        },
      ],
      hintRules: { 'missing-half': '2*S' },
    },
    {
      id: 'bead-on-rod',
      prompt:
        'A horizontal rod turns about one end at {theta_dot}. A {m} bead is {r} from the axis and slides outward along the rod at {r_dot}. What kinetic energy goes into its Lagrangian?',
      parameters: {
        theta_dot: '4.0 to 7.0 step 0.5 rad/s',
        m: '20 to 60 step 5 g',
        r: '20 to 40 step 5 cm',
        r_dot: '0.60 to 0.95 step 0.05 m/s',
      },
      steps: [
        {
          text: 'The velocity has a radial part $\\dot r$ and a tangential part $r\\dot\\theta$.',
          formulaId: 'polar-kinetic-energy',
          unknown: 'T',
        },
      ],
      answerUnit: 'mJ',
      hintRules: { 'radial-only': 'm*r_dot^2/2', 'added-speeds': 'm*(r_dot + r*theta_dot)^2/2' },
    },
    {
      id: 'phase-space-momentum',
      prompt:
        'A {m} cart on a {k} spring follows the phase-space ellipse on which its Hamiltonian is {H}. What is the size of its momentum when the spring is stretched by {x}?',
      parameters: {
        m: '0.40 to 0.80 step 0.10 kg',
        k: '30 to 50 step 5 N/m',
        H: '0.60 to 0.90 step 0.05 J',
        x: '10 to 14 step 1 cm',
      },
      steps: [
        {
          text: 'The Hamiltonian is the kinetic energy, written with $p$, plus the spring energy.',
          formulaId: 'oscillator-hamiltonian',
          unknown: 'p',
          root: 'largest',
        },
      ],
      hintRules: {
        'difference-for-hamiltonian': 'sqrt(m*(2*H + k*x^2))',
        'ignored-potential': 'sqrt(2*m*H)',
      },
    },
    {
      id: 'double-pendulum-coordinates',
      prompt:
        'One pendulum hangs from the bob of another. Both rods are rigid, and both swing in one vertical plane. How many generalized coordinates does the system need?',
      answer: 'Two',
      wrongChoices: { 'ignored-constraints': 'Four', 'linked-as-one': 'One' },
      explanation:
        'Two bobs in a plane have four Cartesian coordinates, and each rod removes one. The angles of the two rods describe everything that is left.',
    },
    {
      id: 'cyclic-angle',
      prompt:
        'A comet has $L = \\tfrac12 m(\\dot r^2 + r^2\\dot\\theta^2) - V(r)$. Which quantity stays constant along its orbit?',
      answer: '$mr^2\\dot\\theta$',
      wrongChoices: {
        'constant-velocity': '$\\dot\\theta$',
        'wrong-symmetry': '$m\\dot r$',
        'radius-not-squared': '$mr\\dot\\theta$',
        'sum-of-energies': '$L$',
      },
      explanation:
        'The angle does not appear in $L$, so the Euler–Lagrange equation says that $\\partial L/\\partial\\dot\\theta = mr^2\\dot\\theta$ does not change with time. It is the angular momentum.',
    },
    {
      id: 'doubled-variation',
      prompt:
        'You add a small wiggle to the true path of a thrown ball, keeping the end points fixed, and the action rises by 0.01 J·s. By how much does it exceed the true action if you double the wiggle?',
      answer: '0.04 J·s',
      wrongChoices: {
        'first-order-action': '0.02 J·s',
        'stationary-as-constant': 'Still 0.01 J·s',
      },
      explanation:
        'The first-order change vanishes on the true path. What remains is quadratic in the wiggle, so doubling it multiplies the excess by four.',
    },
    {
      id: 'shifted-potential',
      prompt:
        'You rewrite a pendulum’s Lagrangian with heights measured from the floor instead of from the lowest point of the swing. What happens to the equation of motion?',
      answer: 'It stays exactly the same',
      wrongChoices: {
        'absolute-potential': 'It gains a constant torque',
        'energy-sets-force': 'Its frequency rises with the added energy',
      },
      explanation:
        'The new zero adds a constant to $V$. Both derivatives in the Euler–Lagrange equation remove that constant, so the motion cannot depend on it.',
    },
  ],
};
